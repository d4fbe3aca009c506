import type { ServerFeature } from '../core/feature';
import { claimListing, requestClaimCode } from './claimListing';

export const claimsFeature: ServerFeature = {
  callables: [requestClaimCode, claimListing],
};
