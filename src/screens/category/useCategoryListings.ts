import { useMemo } from 'react';
import { getSubtreeIds } from '../../domain/categories/categoryTree';
import { sortByLocation } from '../../domain/geo/ranking';
import {
  filterListings,
  isJobClosed,
  sortByPrice,
  type ListingFilter,
  type PriceOrder,
} from '../../domain/listingIndex/filters';
import { useListingIndex, useReferenceData } from '../../hooks/useDirectory';
import { useOrdering } from '../../hooks/useLocation';
import { useNow } from '../../hooks/useNow';

export interface CategoryQuery extends Omit<ListingFilter, 'categoryIds'> {
  isNearestFirst: boolean;
  priceOrder?: PriceOrder | null;
}

export const DEFAULT_QUERY: CategoryQuery = { isNearestFirst: true };

/** Returns the listings of a category and its children, from the cache. Closed jobs come last. */
export function useCategoryListings(categoryId: string, query: CategoryQuery) {
  const listingIndex = useListingIndex();
  const categories = useReferenceData('categories').data;
  const ordering = useOrdering(query.isNearestFirst);
  const now = useNow();

  const data = useMemo(() => {
    if (!listingIndex.data) {
      return undefined;
    }
    const categoryIds = getSubtreeIds(categories ?? [], categoryId);
    const matches = sortByLocation(
      filterListings(listingIndex.data, { ...query, categoryIds }, now),
      ordering,
    );
    const summaries = query.priceOrder
      ? sortByPrice(matches, query.priceOrder)
      : matches;
    return [
      ...summaries.filter(summary => !isJobClosed(summary, now)),
      ...summaries.filter(summary => isJobClosed(summary, now)),
    ];
  }, [listingIndex.data, categories, categoryId, query, ordering, now]);

  return { ...listingIndex, data };
}
