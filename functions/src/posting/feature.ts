import type { ServerFeature } from '../core/feature';
import { accountHooks } from './accountHooks';
import { deleteListing } from './deleteListing';
import { saveListingDraft } from './saveListingDraft';
import { submitListing } from './submitListing';
import {
  deleteUnclaimedListing,
  saveUnclaimedListing,
} from './unclaimedListings';

export const postingFeature: ServerFeature = {
  callables: [
    saveListingDraft,
    submitListing,
    deleteListing,
    saveUnclaimedListing,
    deleteUnclaimedListing,
  ],
  accountHooks,
};
