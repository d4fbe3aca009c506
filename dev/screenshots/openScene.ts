import type { Browser, BrowserContext, Page } from 'playwright-core';
import type { Language } from '../../src/domain/text/language';
import { createLanguageFormatter } from '../../src/i18n/formatter';
import { ports } from '../emulators/environment';
import type { PreviewSetup } from '../preview/previewSetup';
import { PREVIEW_URL } from '../preview/server';
import { getSampleEmail, SAMPLE_PASSWORD } from '../sample/logins';
import type { Scene, SceneContext } from './scene';

const ACTION_TIMEOUT_MS = 45_000;
/** The screen counts as loaded once it has shown no progress indicator for this long. */
const SETTLE_TIME_MS = 250;

export interface Viewport {
  language: Language;
  width: number;
  /** The system text size: 1 is 100%. */
  textScale: number;
}

type CacheItems = Record<string, string>;

async function waitUntilLoaded(page: Page): Promise<void> {
  const indicator = page.locator('[role=progressbar]:visible').first();
  do {
    await indicator.waitFor({ state: 'detached' });
    await page.waitForTimeout(SETTLE_TIME_MS);
  } while (await indicator.isVisible());
}

/**
 * A browser has no system text size, so this scales the text styles. It ignores
 * `maxFontSizeMultiplier`, and so enlarges tab and tile labels more than a phone does.
 */
function scaleText(page: Page, textScale: number): Promise<void> {
  return page.evaluate(scale => {
    const rules = [...document.styleSheets].flatMap(sheet => [
      ...sheet.cssRules,
    ]);
    for (const { style } of rules.filter(
      rule => rule instanceof CSSStyleRule,
    )) {
      for (const property of ['fontSize', 'lineHeight'] as const) {
        if (style[property].endsWith('px')) {
          style[property] = `${parseFloat(style[property]) * scale}px`;
        }
      }
    }
  }, textScale);
}

function createSceneContext(page: Page, language: Language): SceneContext {
  /** The topmost sheet if one is open, else the page. */
  const activeLayer = page.locator('body, [aria-modal=true]').last();
  return {
    ...createLanguageFormatter(language),
    page,
    press: (name, role = 'button') =>
      activeLayer.getByRole(role, { name }).first().click(),
    fill: (label, text) =>
      activeLayer
        .getByLabel(label, { exact: true })
        .and(page.locator('input:visible, textarea:visible'))
        .fill(text),
    async scrollToEnd() {
      await page.mouse.move(8, 400);
      await page.mouse.wheel(0, 100_000);
    },
  };
}

async function prepareContext(
  context: BrowserContext,
  scene: Scene,
  language: Language,
  cacheItems: CacheItems,
) {
  const isFirstLaunch =
    scene.network === 'unreachable' || scene.network === 'stalled';
  const setup: PreviewSetup = {
    device: scene.device ?? {},
    login: scene.login && {
      email: getSampleEmail(scene.login),
      password: SAMPLE_PASSWORD,
    },
  };
  const storageItems = {
    ...(!isFirstLaunch && cacheItems),
    preferences: JSON.stringify({ version: 1, state: { language } }),
  };
  await context.addInitScript(
    state => {
      window.previewSetup = state.setup;
      Object.assign(localStorage, state.storageItems);
    },
    { setup, storageItems },
  );
  if (isFirstLaunch) {
    await context.route(
      url => [ports.firestore, ports.functions].includes(Number(url.port)),
      route => scene.network === 'unreachable' && route.abort(),
    );
  }
}

/** Opens `scene` in a new browser context. Closing the returned page's context ends it. */
export async function openScene(
  browser: Browser,
  scene: Scene,
  { language, width, textScale }: Viewport,
  cacheItems: CacheItems,
) {
  const context = await browser.newContext({
    viewport: { width, height: width < 360 ? 640 : 844 },
    timezoneId: 'Europe/London',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await prepareContext(context, scene, language, cacheItems);

  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  try {
    await page.goto(`${PREVIEW_URL}/${scene.path}`);
    await page.getByRole('button').first().waitFor();
    await scaleText(page, textScale);
    if (scene.network !== 'stalled') {
      await waitUntilLoaded(page);
    }
    if (scene.act || scene.network === 'offline') {
      await scene.act?.(createSceneContext(page, language));
      await context.setOffline(scene.network === 'offline');
      await (scene.network === 'stalled'
        ? page.waitForTimeout(SETTLE_TIME_MS)
        : waitUntilLoaded(page));
    }
  } catch (error) {
    errors.push(String(error));
  }
  return { page, errors };
}

/** Runs one first sync and returns the cache, so that scenes start like a phone in daily use. */
export async function downloadCacheItems(
  browser: Browser,
): Promise<CacheItems> {
  const page = await browser.newPage();
  await page.goto(PREVIEW_URL);
  await page.waitForFunction(
    () => localStorage.getItem('cache:listingIndex'),
    null,
    { timeout: 2 * ACTION_TIMEOUT_MS },
  );
  const cacheItems = await page.evaluate(() =>
    Object.fromEntries(
      Object.entries(localStorage).filter(([key]) => key.startsWith('cache:')),
    ),
  );
  await page.close();
  return cacheItems;
}
