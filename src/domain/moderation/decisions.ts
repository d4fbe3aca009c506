import { getModerationHold, type ListingState } from '../listings/listing';

/** Each value is the name of a callable. */
export type ListingDecision =
  | 'approveListing'
  | 'rejectListing'
  | 'pauseListing'
  | 'restoreListing'
  | 'dismissReports';

/** Returns what a moderator may decide about `listing`, which is null once withdrawn or deleted. */
export function getAvailableDecisions(
  listing: Pick<ListingState, 'status' | 'pausedBy'> | null,
  hasOpenReports: boolean,
): ListingDecision[] {
  const dismissal: ListingDecision[] = hasOpenReports ? ['dismissReports'] : [];
  if (listing?.status === 'pending') {
    return ['rejectListing', 'approveListing'];
  }
  if (listing?.status === 'paused' && getModerationHold(listing)) {
    return listing.pausedBy === 'reports'
      ? ['pauseListing', 'restoreListing']
      : ['restoreListing'];
  }
  if (listing?.status === 'approved' || listing?.status === 'paused') {
    return ['pauseListing', ...dismissal];
  }
  return dismissal;
}
