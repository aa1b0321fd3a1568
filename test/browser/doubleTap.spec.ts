import type { Locator } from '@playwright/test';

import { buildSquad } from '../builders';
import { buildNumberedSquads } from '../proFixtures';
import { buildClubSquad } from '../seedDatabase';
import { expect, getCenter, test, type PreviewApp } from './previewApp';

test.use({ isPageShared: false });

/** Long enough for an opening sheet to cover the tap position. */
const TAP_INTERVAL_MS = 300;
const PAUSE_OFFSET_MS = 60_000;

/**
 * The second tap targets openedControl, as on a screen size that puts it at the first tap's point.
 * The page's clock is paused, so the interval between the taps does not depend on CPU load.
 */
async function doubleTap({ page }: PreviewApp, control: Locator, openedControl: Locator) {
  await control.tap({ trial: true });
  const firstPoint = await getCenter(control);
  await page.clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
  await page.touchscreen.tap(firstPoint.x, firstPoint.y);
  await page.clock.runFor(TAP_INTERVAL_MS);
  const secondPoint = await getCenter(openedControl);
  await page.touchscreen.tap(secondPoint.x, secondPoint.y);
  await page.clock.resume();
}

async function openEditor(app: PreviewApp) {
  await app.open({ squads: [buildClubSquad('arsenal', { name: 'Arsenal' })] });
  await app.tapControl('Arsenal');
}

async function expectNoEdit(app: PreviewApp) {
  await app.waitForTapBlocker();
  await expect(app.page.getByRole('dialog')).toHaveCount(1);
  await app.tapControl('Close');
  await expect(app.getControl('Undo')).toBeDisabled();
}

test.use({ viewport: { width: 375, height: 667 } });
test.beforeEach(({ page }) => page.clock.install());

test('a double tap on a starter does not remove them', async ({ app }) => {
  await openEditor(app);

  await doubleTap(app, app.page.getByTestId('slot-RB'), app.getControl('Remove'));

  await expectNoEdit(app);
});

test('a double tap on a substitute sets no status', async ({ app }) => {
  await openEditor(app);
  const substitute = app.page.getByRole('button', { name: /^Substitute,/ }).first();

  await doubleTap(app, substitute, app.page.getByRole('dialog').getByLabel('Outgoing'));

  await expectNoEdit(app);
});

test('a double tap on Formation keeps the formation', async ({ app }) => {
  await openEditor(app);

  await doubleTap(
    app,
    app.getControl('Formation'),
    app.page.getByRole('radio', { checked: false }).first(),
  );

  await expectNoEdit(app);
});

test('a double tap on a picker row fills one slot', async ({ app }) => {
  const squad = buildSquad();
  await app.open({ squads: [squad] });
  await app.tapControl(squad.name);
  await app.tapControl('Left-back, Empty');
  const rows = app.page.getByRole('button', { name: /, Defender, / });

  await doubleTap(app, rows.nth(0), rows.nth(1));

  await app.tapControl('Close');
  await expect(app.page.getByRole('button', { name: /, Empty$/ })).toHaveCount(10);
});

test('a double tap on a swiped Delete stops at the confirmation', async ({ app }) => {
  await app.open({ squads: buildNumberedSquads(2) });
  const card = app.page.getByRole('button', { name: /^Plan \d$/ }).nth(1);
  await app.dragTo(card, { x: 10, y: (await getCenter(card)).y });

  await doubleTap(
    app,
    app.getControl('Delete'),
    app.page.getByRole('dialog').getByLabel('Delete', { exact: true }),
  );

  await app.tapControl('Cancel');
  await expect(app.page.getByRole('button', { name: /^Plan \d$/ })).toHaveCount(2);
});

test('a double tap on New squad at the free limit starts no purchase', async ({ app }) => {
  await app.open({ squads: buildNumberedSquads(3) });

  await doubleTap(app, app.getControl('New squad'), app.getControl('Purchase'));

  await app.waitForTapBlocker();
  await expect(app.getControl('Purchase')).toBeEnabled();
});
