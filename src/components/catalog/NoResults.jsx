/** The empty result of `criteria`, with the action that removes its cause. */
import { strings } from '../../i18n';
import { EMPTY_FILTERS, listSelectedFilters } from '../../utils/search';
import { EmptyState } from '../ui';
import { EmptyCatalog } from './EmptyCatalog';

export function NoResults({ criteria: { query, filters = EMPTY_FILTERS }, onChange }) {
  if (listSelectedFilters(filters).length > 0) {
    return (
      <EmptyState
        icon="options-outline"
        title={strings.catalog.noFilterMatches}
        action={{
          label: strings.catalog.clearFilters,
          onPress: () => onChange({ filters: EMPTY_FILTERS }),
        }}
      />
    );
  }
  if (!query) return <EmptyCatalog />;
  return (
    <EmptyState
      icon="search-outline"
      title={strings.catalog.noSearchMatches}
      hint={strings.catalog.noSearchMatchesHint}
      action={{ label: strings.catalog.cancelSearch, onPress: () => onChange({ query: '' }) }}
    />
  );
}
