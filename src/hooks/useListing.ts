import { useQuery } from '@tanstack/react-query';
import { fetchListing } from '../services/listings';
import { useRuntime } from './useRuntime';

/** Loads a full listing. `data` is null when the listing is not available to this user. */
export function useListing(listingId: string) {
  const { clients } = useRuntime();
  return useQuery({
    queryKey: ['listing', listingId],
    queryFn: () => fetchListing(clients, listingId),
  });
}
