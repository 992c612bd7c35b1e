import { useBrowsingLists } from '../../context/BrowsingListsContext';
import { useStoreSelector } from '../../state/useStoreSelector';
import { addRecentSearch } from '../../utils/search';

export function useRecentSearches() {
  const store = useBrowsingLists().recentSearches;
  return {
    queries: useStoreSelector(store, (state) => state.value),
    recordQuery: (query) => store.update((queries) => addRecentSearch(queries, query)),
    clearQueries: () => store.update(() => []),
  };
}
