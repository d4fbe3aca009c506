import type { ServerFeature } from '../core/feature';
import {
  deleteDeparture,
  getDepartureManager,
  saveDeparture,
} from './departures';
import { deleteAssignments } from './managers';
import { deleteStop, saveStop } from './stops';

export const schedulesFeature: ServerFeature = {
  callables: [
    saveStop,
    deleteStop,
    saveDeparture,
    deleteDeparture,
    getDepartureManager,
  ],
  // There is nothing to hide or restore: `readDepartureManagerId` skips an inactive account.
  accountHooks: { purge: deleteAssignments },
};
