/** `npm run test:jest`: runs Jest with the given arguments against new emulators. */
import { ports } from '../dev/emulators/environment';
import { launchEmulators } from '../dev/emulators/launch';
import { runCommand } from '../dev/processes/lifecycle';
import { assertPortsFree } from '../dev/processes/prerequisites';
import { runProcess } from '../dev/processes/runProcess';
import { findChromium } from '../dev/screenshots/browser';

runCommand(async () => {
  findChromium();
  await assertPortsFree({
    preview: ports.preview,
    smsGateway: ports.smsGateway,
  });
  await launchEmulators();
  return runProcess('jest', process.argv.slice(2));
});
