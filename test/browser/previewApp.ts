import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import {
  FREE_ENTITLEMENT,
  PRO_ENTITLEMENT,
  type FakeBillingSwitches,
} from '../../dev/fakes/createFakeBilling';
import type { DeviceSwitches } from '../../dev/fakes/deviceSwitches';
import { createI18n } from '../../src/i18n/createI18n';
import type { LanguageCode } from '../../src/types/settings';
import { seedDatabase, type SeedOptions } from '../seedDatabase';
import { launchPreview } from './launchPreview';
import { test as pageTest } from './pageFixture';
import { waitForStableDom } from './waitForStableDom';

const DRAG_STEP_COUNT = 8;
/**
 * Chromium starts a fling when touchEnd directly follows a touchMove, and discards the tap that
 * ends the fling. The events before touchEnd are backdated by this interval.
 */
const RELEASE_INTERVAL_MS = 200;

export interface OpenOptions extends SeedOptions {
  isPro?: boolean;
  device?: Partial<DeviceSwitches>;
  billing?: Partial<FakeBillingSwitches>;
  /** Replaces the seeded database file. */
  databaseBytes?: Uint8Array;
}

export async function getCenter(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`locator must be visible: ${locator}`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Also used outside the test runner, by the benchmarks. */
export function createPreviewApp(page: Page, language: LanguageCode, textScale: number) {
  function getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
    return page.getByRole(role, { name, exact: true }).last();
  }

  /** Resolves once the app accepts touches again after a sheet or screen has opened or closed. */
  async function waitForTapBlocker() {
    await page.waitForFunction(() => !document.querySelector('[data-testid="tap-blocker"]'));
  }

  async function tapControl(...query: Parameters<typeof getControl>) {
    await waitForTapBlocker();
    await getControl(...query).tap();
  }

  return {
    page,
    language,
    /** Translates into the app's language, so that one test can run in all of them. */
    t: createI18n(language).t,
    /** The control with this label on the top screen or sheet. */
    getControl,
    tapControl,
    /** Needed only before raw mouse or touch input, since a locator's tap() waits by itself. */
    waitForTapBlocker,

    /** Resolves once sheets, screens and markers have stopped moving. */
    async waitForTransitions() {
      await page.evaluate(waitForStableDom);
      await waitForTapBlocker();
      await page.evaluate(waitForStableDom);
    },

    /** Launches the app on seeded storage. */
    async open({ isPro, device, billing, databaseBytes, ...seedOptions }: OpenOptions = {}) {
      const bytes = databaseBytes ?? (await seedDatabase(seedOptions)).exportBytes();
      await launchPreview(page, bytes, {
        settings: { locale: language },
        'preview.device': { textScale, ...device },
        'preview.billing': { entitlement: isPro ? PRO_ENTITLEMENT : FREE_ENTITLEMENT, ...billing },
      });
      await page.getByRole('heading').first().waitFor();
    },

    setDeviceSwitches: (changes: Partial<DeviceSwitches>) =>
      page.evaluate((state) => window.previewSwitches?.device.setState(state), changes),
    setBillingSwitches: (changes: Partial<FakeBillingSwitches>) =>
      page.evaluate((state) => window.previewSwitches?.billing.setState(state), changes),

    /** Drags with touch input. beforeMove runs after touchStart, and beforeRelease before touchEnd. */
    async dragTo(
      source: Locator,
      target: Locator | { x: number; y: number },
      beforeRelease?: () => Promise<void>,
      beforeMove?: () => Promise<void>,
    ) {
      await source.waitFor();
      await waitForTapBlocker();
      const start = await getCenter(source);
      const end = 'x' in target ? target : await getCenter(target);
      const session = await page.context().newCDPSession(page);
      function dispatchBackdatedTouch(type: 'touchStart' | 'touchMove', point: typeof start) {
        const timestamp = (Date.now() - RELEASE_INTERVAL_MS) / 1000;
        return session.send('Input.dispatchTouchEvent', { type, touchPoints: [point], timestamp });
      }
      await dispatchBackdatedTouch('touchStart', start);
      await beforeMove?.();
      for (let stepIndex = 1; stepIndex <= DRAG_STEP_COUNT; stepIndex++) {
        const fraction = stepIndex / DRAG_STEP_COUNT;
        await dispatchBackdatedTouch('touchMove', {
          x: start.x + (end.x - start.x) * fraction,
          y: start.y + (end.y - start.y) * fraction,
        });
      }
      await page.evaluate(waitForStableDom);
      await beforeRelease?.();
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await session.detach();
    },

    /** Taps a button that saves or shares, and returns the image that the preview downloads. */
    async exportImage(buttonName: string) {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        getControl(buttonName).tap(),
      ]);
      const bytes = await readFile(await download.path());
      return { bytes, png: PNG.sync.read(bytes) };
    },
  };
}

export type PreviewApp = ReturnType<typeof createPreviewApp>;

/** `test.use({ language, textScale })` configures the app. Any uncaught error fails the test. */
export const test = pageTest.extend<{ app: PreviewApp; language: LanguageCode; textScale: number }>(
  {
    language: ['en', { option: true }],
    textScale: [1, { option: true }],
    app: async ({ page, language, textScale }, use) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      await use(createPreviewApp(page, language, textScale));
      expect(errors).toEqual([]);
    },
  },
);

export { expect };
