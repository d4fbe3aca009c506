import type { Browser, Page } from 'playwright-core';
import { sizes, spacing } from '../../src/config/theme';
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
      // The pointer goes to the gutter, where no nested view takes the wheel event.
      const margin = (page.viewportSize()!.width - sizes.maxContentWidth) / 2;
      await page.mouse.move(Math.max(0, margin) + spacing.sm, 400);
      await page.mouse.wheel(0, 100_000);
    },
  };
}

/** Runs one first sync and returns the cache, so that scenes start like a phone in daily use. */
async function downloadCacheItems(page: Page): Promise<CacheItems> {
  await page.goto(PREVIEW_URL);
  await page.waitForFunction(
    () => localStorage.getItem('cache:listingIndex'),
    null,
    { timeout: 2 * ACTION_TIMEOUT_MS },
  );
  return page.evaluate(() =>
    Object.fromEntries(
      Object.entries(localStorage).filter(([key]) => key.startsWith('cache:')),
    ),
  );
}

async function playScene(
  page: Page,
  scene: Scene,
  language: Language,
  cacheItems: CacheItems,
): Promise<void> {
  const context = page.context();
  const { path, device = {}, login, network } = scene;
  const isFirstLaunch = network === 'unreachable' || network === 'stalled';
  const waitForScreen = () =>
    network === 'stalled'
      ? page.waitForTimeout(SETTLE_TIME_MS)
      : waitUntilLoaded(page);

  await Promise.all([
    context.setOffline(false),
    context.unrouteAll({ behavior: 'ignoreErrors' }),
    page.unrouteAll({ behavior: 'ignoreErrors' }),
  ]);
  if (isFirstLaunch) {
    await context.route(
      url => [ports.firestore, ports.functions].includes(Number(url.port)),
      route => network === 'unreachable' && route.abort(),
    );
  }
  await page.evaluate(setup => window.restartPreview(setup), {
    path,
    device,
    login: login && { email: getSampleEmail(login), password: SAMPLE_PASSWORD },
    storageItems: {
      ...(!isFirstLaunch && cacheItems),
      ...scene.storageItems,
      storedValues: JSON.stringify({
        version: 1,
        state: { account: scene.storedValues },
      }),
      preferences: JSON.stringify({ version: 1, state: { language } }),
    },
  } satisfies PreviewSetup);
  await page
    .locator('[role=button]:visible, [role=tab]:visible')
    .first()
    .waitFor();
  await waitForScreen();

  if (scene.act || network === 'offline') {
    await scene.act?.(createSceneContext(page, language));
    if (network === 'offline') {
      await context.setOffline(true);
    }
    if (!scene.endsInProgress) {
      await waitForScreen();
    }
  }
}

/** Otherwise a scene whose data fails to load would pass. */
async function assertNoLoadError(
  page: Page,
  scene: Scene,
  language: Language,
): Promise<void> {
  const isErrorExpected = scene.network || scene.name.endsWith('error');
  const title = createLanguageFormatter(language).t('common.loadFailed');
  if (!isErrorExpected && (await page.getByText(title).last().isVisible())) {
    throw new Error(`scene ${scene.name} shows the load error state`);
  }
}

/** Opens a page that shows one scene after another. `openScene` resolves the scene's errors. */
export async function createSceneRunner(
  browser: Browser,
  { language, width, textScale }: Viewport,
) {
  const page = await browser.newPage({
    viewport: { width, height: width < 360 ? 640 : 844 },
    timezoneId: 'Europe/London',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  const imageResponses: Promise<unknown>[] = [];
  page.on('request', request => {
    if (request.resourceType() === 'image') {
      imageResponses.push(request.response().catch(() => null));
    }
  });
  const cacheItems = await downloadCacheItems(page);
  if (textScale !== 1) {
    await page.evaluate(scale => window.emulateTextScale(scale), textScale);
  }

  async function openScene(scene: Scene): Promise<string[]> {
    await playScene(page, scene, language, cacheItems)
      .then(() => assertNoLoadError(page, scene, language))
      .catch(error => errors.push(String(error)));
    return errors.splice(0);
  }

  async function waitForImages(): Promise<void> {
    if (imageResponses.length > 0) {
      await Promise.all(imageResponses.splice(0));
      await page.waitForTimeout(SETTLE_TIME_MS);
    }
  }

  return { page, openScene, waitForImages };
}

export type SceneRunner = Awaited<ReturnType<typeof createSceneRunner>>;
