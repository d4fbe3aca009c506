/** `npm run screenshots`: writes every scene to screenshots/. See docs/development.md for the options. */
import { ports } from '../emulators/environment';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { z } from 'zod';
import { readUser } from '../../functions/src/core/access';
import { LANGUAGES } from '../../src/domain/text/language';
import { launchEmulators } from '../emulators/launch';
import { resetEmulators } from '../emulators/reset';
import { startPreviewServer } from '../preview/server';
import { registerCleanup, runCommand } from '../processes/lifecycle';
import { assertPortsFree } from '../processes/prerequisites';
import { loadSampleDistrict } from '../sample';
import { startSmsGateway } from '../smsGateway';
import { findAccessibilityViolations } from './accessibility';
import { launchBrowser } from './browser';
import { loadScenes } from './loadScenes';
import type { Scene } from './scene';
import { createSceneRunner, type Viewport } from './sceneRunner';

const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', multiple: true, default: [...LANGUAGES] },
    width: { type: 'string', multiple: true, default: ['390'] },
    'text-scale': { type: 'string', default: '1' },
    'reuse-emulators': { type: 'boolean', default: false },
    axe: { type: 'boolean', default: false },
  },
});

const languages = z.array(z.enum(LANGUAGES)).parse(options.language);
const textScale = Number(options['text-scale']);

function getOutputDirectory({ language, width }: Viewport): string {
  return `screenshots/${language}-${width}${textScale === 1 ? '' : `-x${textScale}`}`;
}

async function ensureSampleDistrict(): Promise<void> {
  if (!(await readUser('sample-resident'))) {
    await resetEmulators();
    await loadSampleDistrict();
  }
}

/** Writes one screenshot per scene and resolves the number of errors and violations. */
async function captureScenes(
  browser: Browser,
  scenes: Scene[],
  viewport: Viewport,
): Promise<number> {
  const { page, openScene, waitForImages } = await createSceneRunner(
    browser,
    viewport,
  );
  let problemCount = 0;
  for (const scene of scenes) {
    const errors = await openScene(scene);
    const outputPath = `${getOutputDirectory(viewport)}/${scene.name}.png`;
    await waitForImages();
    await page.screenshot({ path: outputPath });
    const problems = [
      ...errors,
      ...(options.axe ? await findAccessibilityViolations(page) : []),
    ];
    console.log([outputPath, ...problems].join('\n  '));
    problemCount += problems.length;
  }
  await page.close();
  return problemCount;
}

runCommand(async () => {
  const scenes = loadScenes().filter(
    ({ name }) =>
      namePrefixes.length === 0 ||
      namePrefixes.some(prefix => name.startsWith(prefix)),
  );
  await assertPortsFree({
    preview: ports.preview,
    smsGateway: ports.smsGateway,
  });
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());
  if (!options['reuse-emulators']) {
    await launchEmulators();
  }
  await Promise.all([
    startSmsGateway(),
    ensureSampleDistrict(),
    startPreviewServer(),
  ]);

  let problemCount = 0;
  for (const width of options.width.map(Number)) {
    const problemCounts = await Promise.all(
      languages.map(language =>
        captureScenes(browser, scenes, { language, width, textScale }),
      ),
    );
    problemCount += problemCounts.reduce((sum, count) => sum + count);
  }
  return problemCount > 0 ? 1 : 0;
});
