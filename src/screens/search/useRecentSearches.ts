import { z } from 'zod';
import { addRecentSearch } from '../../domain/search/recentSearches';
import { useStoredValue, type StoredValue } from '../../hooks/useStoredValue';

const RECENT_SEARCHES: StoredValue<string[]> = {
  scope: 'device',
  key: 'recentSearches',
  schema: z.array(z.string()),
};

export function useRecentSearches() {
  const [recentSearches = [], setRecentSearches] =
    useStoredValue(RECENT_SEARCHES);
  return {
    recentSearches,
    saveSearch: (text: string) =>
      setRecentSearches(addRecentSearch(recentSearches, text)),
    clearSearches: () => setRecentSearches(undefined),
  };
}
