import type { FeatureRoutes } from '../../navigation/types';

export type ClaimsParamList = { ClaimListing: { listingId: string } };

export const claimsRoutes: FeatureRoutes<ClaimsParamList> = {};
