import { useWaitingWork } from './useWaitingWork';

/** Returns how many listings, reports and tickets wait for a moderator; 0 for other users. */
export function useModerationCount(): number {
  const work = useWaitingWork().data;
  return work
    ? work.pendingListings.length +
        work.reportedListingIds.size +
        work.personReportCount +
        work.ticketCount
    : 0;
}
