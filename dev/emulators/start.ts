/** `npm run emulators`: empty emulators for repeated `npx jest <path>` runs. */
import { runCommand, waitForInterrupt } from '../processes/lifecycle';
import { launchEmulators } from './launch';
import { watchFunctions } from './watchFunctions';

runCommand(async () => {
  await launchEmulators();
  watchFunctions();
  console.log('The emulators are ready. Press Ctrl-C to stop them.');
  return waitForInterrupt();
});
