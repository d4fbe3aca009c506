import type { FeatureRoutes } from '../../navigation/types';

export type PostingParamList = {
  ListingEditor: { listingId?: string; categoryId?: string } | undefined;
  MyListings: undefined;
  UnclaimedListings: undefined;
};

export const postingRoutes: FeatureRoutes<PostingParamList> = {};
