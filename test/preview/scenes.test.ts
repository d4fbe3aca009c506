import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Browser } from 'playwright-core';
import { resetEmulators } from '../../dev/emulators/reset';
import { loadSampleDistrict } from '../../dev/sample';
import { findAccessibilityViolations } from '../../dev/screenshots/accessibility';
import { launchBrowser } from '../../dev/screenshots/browser';
import { loadScenes } from '../../dev/screenshots/loadScenes';
import {
  createSceneRunner,
  type SceneRunner,
} from '../../dev/screenshots/sceneRunner';
import { startSmsGateway, type SmsGateway } from '../../dev/smsGateway';
import { db } from '../../functions/src/core/admin';

/** Covers building the preview and loading the sample district. */
const SETUP_TIMEOUT_MS = 240_000;

/** The first scene of each deep link. `npm run check:scenes` opens all scenes, in Bangla. */
const scenes = loadScenes().filter(
  (scene, _index, allScenes) =>
    scene === allScenes.find(({ path }) => path === scene.path),
);

let previewProcess: ChildProcess;
let browser: Browser;
let smsGateway: SmsGateway;
let runner: SceneRunner;

beforeAll(async () => {
  previewProcess = fork(require.resolve('./previewProcess'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, NODE_ENV: 'production' },
  });
  await once(previewProcess, 'message');
  await resetEmulators();
  smsGateway = await startSmsGateway();
  await loadSampleDistrict();
  browser = await launchBrowser();
  runner = await createSceneRunner(browser, {
    language: 'en',
    width: 390,
    textScale: 1,
  });
}, SETUP_TIMEOUT_MS);

afterAll(() => {
  previewProcess.kill();
  return Promise.all([browser.close(), smsGateway.stop(), db.terminate()]);
});

it.each(scenes)(
  'opens $name without errors or accessibility violations',
  async scene => {
    const errors = await runner.openScene(scene);
    const violations = await findAccessibilityViolations(runner.page);

    expect({ errors, violations }).toEqual({ errors: [], violations: [] });
  },
);
