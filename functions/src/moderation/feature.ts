import type { ServerFeature } from '../core/feature';
import { deleteCategory, saveCategory } from './categories';
import { listModerationHistory } from './history';
import {
  approveListing,
  dismissReports,
  pauseListing,
  rejectListing,
  restoreListing,
} from './listingDecisions';
import { reportListing } from './listingReports';
import { getListingReview } from './listingReview';
import { reconcileOpenReports } from './maintenance';
import { dismissPersonReport } from './personReports';
import { purgeModerationData } from './purge';

export const moderationFeature: ServerFeature = {
  callables: [
    reportListing,
    getListingReview,
    approveListing,
    rejectListing,
    pauseListing,
    restoreListing,
    dismissReports,
    dismissPersonReport,
    saveCategory,
    deleteCategory,
    listModerationHistory,
  ],
  maintenanceSteps: { reconcileOpenReports },
  // Nothing here is public, so there is nothing to hide or restore.
  accountHooks: { purge: purgeModerationData },
};
