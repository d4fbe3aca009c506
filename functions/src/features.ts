import { dataFeatures } from './dataFeatures';
import { deletionFeature } from './deletion/feature';
import { suspensionFeature } from './suspension/feature';

/** Deletion and suspension run the account hooks of `dataFeatures`, so they are listed apart. */
const features = [...dataFeatures, suspensionFeature, deletionFeature];

export const callables = features.flatMap(feature => feature.callables ?? []);

export const maintenanceSteps = Object.fromEntries(
  features.flatMap(feature => Object.entries(feature.maintenanceSteps ?? {})),
);
