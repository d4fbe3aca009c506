import type { ServerFeature } from './core/feature';
import { listingIndexFeature } from './listingIndex/feature';
import { photosFeature } from './photos/feature';

/** In the order in which their maintenance steps run. */
const features: ServerFeature[] = [photosFeature, listingIndexFeature];

export const callables = features.flatMap(feature => feature.callables ?? []);

export const maintenanceSteps = Object.fromEntries(
  features.flatMap(feature => Object.entries(feature.maintenanceSteps ?? {})),
);
