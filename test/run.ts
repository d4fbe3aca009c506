/** `npm run test:jest`: runs Jest with the given arguments against new emulators. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ports } from '../dev/emulators/environment';
import { launchEmulators } from '../dev/emulators/launch';
import { startPreviewServer } from '../dev/preview/server';
import { registerCleanup, runCommand } from '../dev/processes/lifecycle';
import { assertPortsFree } from '../dev/processes/prerequisites';
import { findChromium } from '../dev/screenshots/browser';

runCommand(async () => {
  findChromium();
  await assertPortsFree({
    preview: ports.preview,
    smsGateway: ports.smsGateway,
  });
  await Promise.all([launchEmulators(), startPreviewServer()]);
  const jestProcess = spawn('jest', process.argv.slice(2), {
    stdio: 'inherit',
  });
  registerCleanup(() => jestProcess.kill());
  await once(jestProcess, 'exit');
  return jestProcess.exitCode ?? 1;
});
