import type { FeatureRoutes } from '../../navigation/types';
import { ClaimListingScreen } from './ClaimListingScreen';

export type ClaimsParamList = { ClaimListing: { listingId: string } };

export const claimsRoutes: FeatureRoutes<ClaimsParamList> = {
  ClaimListing: {
    component: ClaimListingScreen,
    link: 'listings/:listingId/claim',
  },
};
