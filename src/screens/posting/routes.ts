import type { FeatureRoutes } from '../../navigation/types';
import {
  ListingEditorScreen,
  NewUnclaimedListingScreen,
} from './ListingEditorScreen';
import { MyListingsScreen } from './MyListingsScreen';
import { UnclaimedListingsScreen } from './UnclaimedListingsScreen';

export type PostingParamList = {
  ListingEditor: { listingId?: string; categoryId?: string } | undefined;
  MyListings: undefined;
  UnclaimedListings: undefined;
  NewUnclaimedListing: undefined;
};

export const postingRoutes: FeatureRoutes<PostingParamList> = {
  ListingEditor: { component: ListingEditorScreen, link: 'post/:listingId?' },
  MyListings: { component: MyListingsScreen, link: 'my-listings' },
  UnclaimedListings: {
    component: UnclaimedListingsScreen,
    link: 'unclaimed-listings',
  },
  NewUnclaimedListing: {
    component: NewUnclaimedListingScreen,
    link: 'unclaimed-listings/new',
  },
};
