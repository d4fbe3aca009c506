import { useState } from 'react';
import { useSubscription } from '../../hooks/useSubscription';
import { subscribeToListingsByOwner } from '../../services/posting';

const PAGE_SIZE = 20;

/** Returns the live listings of `ownerId`, newest first. Null selects the unclaimed ones. */
export function useListingsByOwner(ownerId: string | null) {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const listings = useSubscription(
    subscribeToListingsByOwner,
    { ownerId, maxCount },
    { keepPreviousData: true },
  );

  function loadNextPage() {
    if (listings.data?.length === maxCount) {
      setMaxCount(maxCount + PAGE_SIZE);
    }
  }

  return { ...listings, loadNextPage };
}
