import { defineConfig } from '@playwright/test';
import which from 'which';

import { FAKE_SERVER_PORT } from './dev/fakes/fakeServerSwitches';

const BUILT_PREVIEW_PORT = 4173;
const VITE_CONFIG = '--config dev/preview/vite.config.mts';

/** Set it to test against the preview of a running `npm run dev` instead of a fresh build. */
const previewUrl = process.env.PREVIEW_URL;

// The headless shell starts no browser interface, so each test costs less CPU time.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium');

export default defineConfig({
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${BUILT_PREVIEW_PORT}`,
    viewport: { width: 390, height: 780 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    // Phones do not hint fonts, and hinting changes the width of text.
    launchOptions: { executablePath: chromiumPath, args: ['--font-render-hinting=none'] },
  },
  projects: [
    // Without a GPU, drawing four times the pixels is slow.
    { name: 'browser', testDir: 'test/browser', use: { deviceScaleFactor: 1 } },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  webServer: previewUrl
    ? []
    : [
        {
          command: 'tsx dev/fakeServer/index.ts',
          port: FAKE_SERVER_PORT,
          env: { HOST: '127.0.0.1' },
          reuseExistingServer: true,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 2000 },
        },
        {
          command: `vite build ${VITE_CONFIG} --logLevel error && vite preview ${VITE_CONFIG} --host 127.0.0.1 --port ${BUILT_PREVIEW_PORT} --strictPort`,
          port: BUILT_PREVIEW_PORT,
          timeout: 300_000,
        },
      ],
});
