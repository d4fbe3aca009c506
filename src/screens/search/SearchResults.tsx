import { memo, useEffect, useMemo } from 'react';
import { AppText } from '../../components/AppText';
import { AsyncContent } from '../../components/AsyncContent';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import type { Ordering } from '../../domain/geo/ranking';
import type { ListingSearch } from '../../domain/search/listingSearch';
import { parseQuery } from '../../domain/search/query';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListingRow } from '../common/ListingRow';
import { NoResults } from './NoResults';
import { ShortcutList } from './ShortcutList';
import { useRecentSearches } from './useRecentSearches';
import {
  NO_FILTER,
  useListingResults,
  useShortcuts,
  type SearchFilter,
} from './useSearchResults';

/** Saves a search that found something when the user opens a result or goes back. */
function useSaveOnLeave(text: string, hasResults: boolean): void {
  const navigation = useAppNavigation();
  const { saveSearch } = useRecentSearches();
  useEffect(() => {
    if (!hasResults) {
      return undefined;
    }
    const subscriptions = (['blur', 'beforeRemove'] as const).map(event =>
      navigation.addListener(event, () => saveSearch(text)),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [navigation, saveSearch, text, hasResults]);
}

interface SearchResultsProps {
  listingSearch: ListingSearch | undefined;
  text: string;
  filter: SearchFilter;
  ordering: Ordering;
  onFilterChange(filter: SearchFilter): void;
}

export const SearchResults = memo(function SearchResultsContent({
  listingSearch,
  text,
  filter,
  ordering,
  onFilterChange,
}: SearchResultsProps) {
  const { t } = useFormatter();
  const query = useMemo(() => parseQuery(text), [text]);
  const listings = useListingResults(listingSearch, query, filter, ordering);
  const shortcuts = useShortcuts(query, filter, ordering);
  const hasShortcuts = Object.values(shortcuts).some(items => items.length > 0);
  const summaries = listings.data?.summaries ?? [];
  const hasResults = hasShortcuts || summaries.length > 0;
  useSaveOnLeave(text, hasResults);

  return (
    <CardList
      scrollResetKey={JSON.stringify([text, filter])}
      items={summaries}
      getKey={summary => summary.id}
      renderItem={summary => <ListingRow summary={summary} isCompact />}
      header={
        hasResults && (
          <>
            {hasShortcuts && <ShortcutList shortcuts={shortcuts} />}
            {summaries.length > 0 && (
              <AppText aria-live="polite" variant="caption" color="textCaption">
                {listings.data?.isPartial
                  ? t('search.closestResults')
                  : t('category.resultCount', { count: summaries.length })}
              </AppText>
            )}
          </>
        )
      }
      empty={
        <AsyncContent state={listings}>
          {({ excludedCount }) =>
            excludedCount > 0 ? (
              <EmptyState
                icon="funnel"
                title={t('category.noMatches')}
                message={t('search.excludedCount', { count: excludedCount })}
                action={{
                  label: t('category.clearFilters'),
                  onPress: () => onFilterChange(NO_FILTER),
                }}
              />
            ) : (
              !hasShortcuts && <NoResults text={text} />
            )
          }
        </AsyncContent>
      }
      onRefresh={listings.refetch}
    />
  );
});
