import type { Browser } from 'playwright-core';
import { resetEmulators } from '../../dev/emulators/reset';
import { loadSampleDistrict } from '../../dev/sample';
import { findAccessibilityViolations } from '../../dev/screenshots/accessibility';
import { launchBrowser } from '../../dev/screenshots/browser';
import { loadScenes } from '../../dev/screenshots/loadScenes';
import { downloadCacheItems, openScene } from '../../dev/screenshots/openScene';
import { startSmsGateway, type SmsGateway } from '../../dev/smsGateway';
import { db } from '../../functions/src/core/admin';

let browser: Browser;
let smsGateway: SmsGateway;
let cacheItems: Record<string, string>;

beforeAll(async () => {
  await resetEmulators();
  smsGateway = await startSmsGateway();
  await loadSampleDistrict();
  browser = await launchBrowser();
  cacheItems = await downloadCacheItems(browser);
});

afterAll(() =>
  Promise.all([browser.close(), smsGateway.stop(), db.terminate()]),
);

it.each(loadScenes())(
  'opens $name without errors or accessibility violations',
  async scene => {
    const { page, errors } = await openScene(
      browser,
      scene,
      { language: 'bn', width: 390, textScale: 1 },
      cacheItems,
    );
    const violations = await findAccessibilityViolations(page);
    await page.context().close();

    expect({ errors, violations }).toEqual({ errors: [], violations: [] });
  },
);
