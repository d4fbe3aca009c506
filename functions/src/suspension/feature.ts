import type { ServerFeature } from '../core/feature';
import { restoreAccount, suspendAccount } from './callables';
import { finishInterruptedSuspensions } from './pendingHooks';

export const suspensionFeature: ServerFeature = {
  callables: [suspendAccount, restoreAccount],
  maintenanceSteps: { finishInterruptedSuspensions },
};
