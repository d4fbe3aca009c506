import * as logger from 'firebase-functions/logger';
import { maintenanceSteps } from '../features';

/** Runs every step at time `now`. A failing step does not stop the others; the run then rejects. */
export async function runMaintenance(
  now: number,
  steps = maintenanceSteps,
): Promise<void> {
  const failedStepNames: string[] = [];
  for (const [stepName, runStep] of Object.entries(steps)) {
    try {
      await runStep(now);
    } catch (error) {
      logger.error(`maintenance step ${stepName} failed`, error);
      failedStepNames.push(stepName);
    }
  }
  if (failedStepNames.length > 0) {
    throw new Error(`maintenance steps failed: ${failedStepNames.join(', ')}`);
  }
}
