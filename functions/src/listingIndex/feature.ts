import type { ServerFeature } from '../core/feature';

export const listingIndexFeature: ServerFeature = {};
