import { test as baseTest, type Page } from '@playwright/test';

interface PageOptions {
  /** Set it to false for a test that navigates, or that changes the clock or the time zone. */
  isPageShared: boolean;
}

interface WorkerFixtures {
  /** The key holds the options that cannot change once a page exists. */
  sharedPagesByKey: Map<string, Page>;
}

/**
 * A worker's tests share a page, because loading and optimizing the app's code takes longer than
 * most tests. Each test starts a new instance of the app, and a failed test restarts the worker.
 */
export const test = baseTest.extend<PageOptions, WorkerFixtures>({
  isPageShared: [true, { option: true }],
  sharedPagesByKey: [new Map(), { scope: 'worker' }],
  page: async (
    {
      browser,
      sharedPagesByKey,
      isPageShared,
      viewport,
      deviceScaleFactor,
      colorScheme,
      contextOptions,
    },
    use,
  ) => {
    if (!isPageShared) {
      const page = await browser.newPage();
      await use(page);
      await page.close();
      return;
    }
    const key = JSON.stringify([deviceScaleFactor, colorScheme, contextOptions]);
    const page = sharedPagesByKey.get(key) ?? (await browser.newPage());
    sharedPagesByKey.set(key, page);
    if (viewport) {
      await page.setViewportSize(viewport);
    }
    await use(page);
    await page.evaluate(() => window.appLifecycle?.stop());
    await page.unrouteAll();
    page.removeAllListeners('pageerror');
  },
});
