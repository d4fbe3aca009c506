import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { useListingIndex } from '../../hooks/useDirectory';
import { useOrdering } from '../../hooks/useLocation';
import type { ScreenProps } from '../../navigation/types';
import { OfflineBanner } from '../common/OfflineBanner';
import { useSearchPlaceholder } from '../common/useSearchPlaceholder';
import { SearchFilters } from './SearchFilters';
import { SearchResults } from './SearchResults';
import { SearchSuggestions } from './SearchSuggestions';
import { useListingSearch } from './useListingSearch';
import { useRecentSearches } from './useRecentSearches';
import { NO_FILTER } from './useSearchResults';

const DEBOUNCE_DELAY_MS = 200;

export function SearchScreen({ route }: ScreenProps<'Search'>) {
  const placeholder = useSearchPlaceholder();
  const { cachedAt } = useListingIndex();
  const listingSearch = useListingSearch();
  const { saveSearch } = useRecentSearches();
  // Called here, so that the location prompt cannot interrupt typing.
  const ordering = useOrdering();
  const [inputText, setInputText] = useState('');
  const [queryText] = useDebounce(inputText.trim(), DEBOUNCE_DELAY_MS);
  const [filter, setFilter] = useState({
    ...NO_FILTER,
    categoryId: route.params?.categoryId ?? null,
  });

  return (
    <Screen
      headerContent={
        <SearchInput
          value={inputText}
          onChange={setInputText}
          onSubmit={() => saveSearch(inputText)}
          placeholder={placeholder}
          autoFocus
        />
      }
      toolbar={<SearchFilters filter={filter} onChange={setFilter} />}
      banner={<OfflineBanner cachedAt={cachedAt} />}
    >
      {queryText === '' ? (
        <SearchSuggestions onSelect={setInputText} />
      ) : (
        <SearchResults
          listingSearch={listingSearch}
          text={queryText}
          filter={filter}
          ordering={ordering}
          onFilterChange={setFilter}
        />
      )}
    </Screen>
  );
}
