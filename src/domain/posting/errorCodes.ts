export type PostingErrorCode =
  | 'posting.categoryChanged'
  | 'posting.photoExpired'
  | 'posting.alreadyReviewed'
  | 'posting.draftTooLong'
  | 'posting.listingClaimed';
