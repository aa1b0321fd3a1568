import type { Locator } from '@playwright/test';

import { buildNumberedSquads } from '../proFixtures';
import { buildClubSquad } from '../seedDatabase';
import { expect, getCenter, test, type PreviewApp } from './previewApp';

/** Late enough for a sheet to have arrived under the finger. */
const TAP_INTERVAL_MS = 300;
const PAUSE_OFFSET_MS = 60_000;

/** The page's clock is paused, so the interval between the taps does not depend on CPU load. */
async function doubleTap({ page }: PreviewApp, control: Locator) {
  await control.tap({ trial: true });
  const { x, y } = await getCenter(control);
  await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
}

test.use({ viewport: { width: 375, height: 667 } });
test.beforeEach(({ page }) => page.clock.install());

for (const [controlName, getControl] of Object.entries({
  'the right-back': (app: PreviewApp) => app.page.getByTestId('slot-RB'),
  'a substitute': (app: PreviewApp) => app.page.getByTestId(/^bench-(?!list)/).first(),
  Formation: (app: PreviewApp) => app.getControl('Formation'),
})) {
  test(`a double tap on ${controlName} opens its sheet and edits nothing`, async ({ app }) => {
    await app.open({ squads: [buildClubSquad('arsenal', { name: 'Arsenal' })] });
    await app.tapControl('Arsenal');

    await doubleTap(app, getControl(app));

    await app.tapControl('Close');
    await expect(app.getControl('Undo')).toBeDisabled();
  });
}

test('a double tap on a swiped Delete stops at the confirmation', async ({ app }) => {
  await app.open({ squads: buildNumberedSquads(2) });
  const card = app.page.getByRole('button', { name: /^Plan \d$/ }).nth(1);
  await app.dragTo(card, { x: 10, y: (await getCenter(card)).y });

  await doubleTap(app, app.getControl('Delete'));

  await app.tapControl('Cancel');
  await expect(app.page.getByRole('button', { name: /^Plan \d$/ })).toHaveCount(2);
});

test('a double tap on New squad at the free limit starts no purchase', async ({ app }) => {
  await app.open({ squads: buildNumberedSquads(3) });

  await doubleTap(app, app.getControl('New squad'));

  await app.waitForTapShield();
  await expect(app.getControl('Purchase')).toBeEnabled();
});
