/** Serves the preview for scenes.test.ts, in its own process because Vite cannot run inside Jest. */
import { startPreviewServer } from '../../dev/preview/server';
import { runCommand, waitForInterrupt } from '../../dev/processes/lifecycle';

runCommand(async () => {
  await startPreviewServer();
  process.send!('ready');
  return waitForInterrupt();
});
