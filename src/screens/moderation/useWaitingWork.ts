import { useSubscription } from '../../hooks/useSubscription';
import {
  subscribeToOpenPersonReports,
  subscribeToOpenReports,
  subscribeToPendingListings,
} from '../../services/moderation';
import { useTicketQueueCount } from '../bookings/useTicketQueueCount';
import { useIsModerator } from '../editors/ModeratorGate';

/** The most documents that are read to count one queue. */
export const MAX_COUNTED_DOCUMENTS = 100;

/** Returns the counts of the moderators' queues. For any other user it reads nothing. */
export function useWaitingWork() {
  const params = useIsModerator() ? { maxCount: MAX_COUNTED_DOCUMENTS } : null;
  const listings = useSubscription(subscribeToPendingListings, params);
  const reports = useSubscription(subscribeToOpenReports, params);
  const personReports = useSubscription(subscribeToOpenPersonReports, params);
  const ticketCount = useTicketQueueCount();

  return {
    data: listings.data &&
      reports.data &&
      personReports.data && {
        pendingListings: listings.data,
        reportedListingIds: new Set(
          reports.data.map(report => report.listingId),
        ),
        personReportCount: personReports.data.length,
        ticketCount,
      },
    error: listings.error ?? reports.error ?? personReports.error,
    refetch: () =>
      [listings, reports, personReports].forEach(queue => queue.refetch()),
  };
}

export type WaitingWork = NonNullable<
  ReturnType<typeof useWaitingWork>['data']
>;
