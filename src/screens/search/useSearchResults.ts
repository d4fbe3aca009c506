import { useMemo } from 'react';
import { getSubtreeIds } from '../../domain/categories/categoryTree';
import type { AreaId } from '../../domain/geo/areas';
import {
  sortByLocation,
  type Locatable,
  type Ordering,
} from '../../domain/geo/ranking';
import { createListingPredicate } from '../../domain/listingIndex/filters';
import type { ListingSearch } from '../../domain/search/listingSearch';
import type { Query } from '../../domain/search/query';
import { createShortcutSearch } from '../../domain/search/shortcutSearch';
import { useListingIndex, useReferenceData } from '../../hooks/useDirectory';
import { useNow } from '../../hooks/useNow';

export interface SearchFilter {
  categoryId: string | null;
  areaId: AreaId | null;
  isOpenNow: boolean;
}

export const NO_FILTER: SearchFilter = {
  categoryId: null,
  areaId: null,
  isOpenNow: false,
};

export function useListingResults(
  listingSearch: ListingSearch | undefined,
  query: Query,
  { categoryId, areaId, isOpenNow }: SearchFilter,
  ordering: Ordering,
) {
  const listingIndex = useListingIndex();
  const categories = useReferenceData('categories').data;
  const now = useNow();
  // Only the open-now filter repeats the search when the clock ticks.
  const filterTime = isOpenNow ? now : 0;

  const data = useMemo(() => {
    const isIncluded = createListingPredicate(
      {
        areaId,
        categoryIds: categoryId
          ? getSubtreeIds(categories ?? [], categoryId)
          : null,
        opening: isOpenNow ? 'now' : null,
      },
      filterTime,
    );
    return listingSearch?.findListings(query, ordering, isIncluded);
  }, [
    listingSearch,
    query,
    ordering,
    categories,
    categoryId,
    areaId,
    isOpenNow,
    filterTime,
  ]);

  return { ...listingIndex, data };
}

/** Contacts and places follow the area filter, and belong to no category. */
export function useShortcuts(
  query: Query,
  { categoryId, areaId }: SearchFilter,
  ordering: Ordering,
) {
  const categories = useReferenceData('categories').data;
  const contacts = useReferenceData('emergencyContacts').data;
  const places = useReferenceData('places').data;

  const searchShortcuts = useMemo(() => {
    const isIncluded = ({ area }: Locatable) =>
      !categoryId && (!areaId || !area || area === areaId);
    return createShortcutSearch({
      categories: categories ?? [],
      contacts: sortByLocation(contacts?.filter(isIncluded) ?? [], ordering),
      places: sortByLocation(places?.filter(isIncluded) ?? [], ordering),
    });
  }, [categories, contacts, places, ordering, categoryId, areaId]);

  return useMemo(() => searchShortcuts(query), [searchShortcuts, query]);
}
