import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { findListingIds } from '../../domain/posting/findListingIds';
import { useListingIndex } from '../../hooks/useDirectory';
import { LISTING_QUERY_KEY } from '../../hooks/useListing';
import { useRuntime } from '../../hooks/useRuntime';
import { fetchListing } from '../../services/listings';

export const MAX_RESULT_COUNT = 20;

/** Matches `query` in the phone's listing index, and loads only the first matches. */
export function useListingLookup(query: string) {
  const { clients } = useRuntime();
  const listingIndex = useListingIndex();
  const matchingIds = useMemo(
    () => listingIndex.data && findListingIds(listingIndex.data, query),
    [listingIndex.data, query],
  );
  const listingIds = matchingIds?.slice(0, MAX_RESULT_COUNT);

  async function fetchListings(ids: string[]) {
    const listings = await Promise.all(
      ids.map(id => fetchListing(clients, id)),
    );
    return listings.filter(listing => listing !== null);
  }

  const { data, error, refetch } = useQuery({
    queryKey: [LISTING_QUERY_KEY, { listingIds }],
    queryFn: listingIds ? () => fetchListings(listingIds) : skipToken,
  });

  return matchingIds
    ? { data, error, refetch, matchCount: matchingIds.length }
    : { ...listingIndex, data: undefined, matchCount: 0 };
}
