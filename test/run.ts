/** `npm run test:jest`: runs Jest with the given arguments against new emulators. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { launchEmulators } from '../dev/emulators/launch';
import { registerCleanup, runCommand } from '../dev/processes/lifecycle';

runCommand(async () => {
  await launchEmulators();
  const jestProcess = spawn('jest', process.argv.slice(2), {
    stdio: 'inherit',
  });
  registerCleanup(() => jestProcess.kill());
  await once(jestProcess, 'exit');
  return jestProcess.exitCode ?? 1;
});
