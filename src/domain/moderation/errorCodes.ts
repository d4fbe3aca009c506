export type ModerationErrorCode =
  | 'moderation.ownListing'
  | 'moderation.alreadyReported'
  | 'moderation.listingChanged'
  | 'moderation.unseenReports'
  | 'moderation.ownerInactive'
  | 'moderation.staffAccount'
  | 'moderation.accountUpdating'
  | 'moderation.categoryHasListings'
  | 'moderation.categoryHasChildren'
  | 'moderation.categoryHasGuides'
  | 'moderation.invalidParent'
  | 'moderation.duplicateCategory';
