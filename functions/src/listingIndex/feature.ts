import type { ServerFeature } from '../core/feature';
import { repairListingIndex } from './maintenance';

export const listingIndexFeature: ServerFeature = {
  maintenanceSteps: { repairListingIndex },
};
