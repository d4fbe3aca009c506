import type { ServerFeature } from '../core/feature';
import { purgeDeletedAccounts } from './purgeAccounts';
import { deleteAccount } from './requestDeletion';

export const deletionFeature: ServerFeature = {
  callables: [deleteAccount],
  maintenanceSteps: { purgeDeletedAccounts },
};
