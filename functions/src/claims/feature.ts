import type { ServerFeature } from '../core/feature';

export const claimsFeature: ServerFeature = {};
