/** Marks an alternative or optional line, and with `isCounted` what a selection did to a line. */
import { strings } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { Tag } from '../ui';

export function ChoiceTag({ line: { kind, baseLineId, isOptional }, isCounted }) {
  const { alternative, optional, replaced, selected } = strings.offerChoices;
  if (kind === 'unavailable') return null;
  if (!baseLineId && !isOptional)
    return isCounted === false && <Tag tone="muted" label={replaced} />;
  return (
    <Tag
      tone={isCounted ? 'success' : 'primary'}
      label={joinDetails([baseLineId ? alternative : optional, isCounted && selected])}
    />
  );
}
