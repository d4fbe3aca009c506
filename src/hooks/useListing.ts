import { useQuery } from '@tanstack/react-query';
import { fetchListing } from '../services/listings';
import { useRuntime } from './useRuntime';

/** The first element of the key of every query that caches full listings. */
export const LISTING_QUERY_KEY = 'listing';

/** Loads a full listing. `data` is null when the listing is not available to this user. */
export function useListing(listingId: string) {
  const { clients } = useRuntime();
  return useQuery({
    queryKey: [LISTING_QUERY_KEY, listingId],
    queryFn: () => fetchListing(clients, listingId),
  });
}
