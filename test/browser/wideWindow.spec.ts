import { buildPlayers, buildSquad } from '../builders';
import { expect, test } from './previewApp';

const squad = buildSquad({ starters: buildPlayers(11), bench: buildPlayers(5, 'substitute') });

// Android 16 ignores the portrait lock on a tablet.
test.use({ viewport: { width: 1280, height: 800 } });

test.beforeEach(async ({ app }) => {
  await app.open({ squads: [squad] });
  await app.tapControl(squad.name);
});

test('the editor shows the whole line-up, the bench and the toolbar', async ({ app }) => {
  for (const locator of [
    app.page.getByTestId('slot-GK'),
    app.page.getByTestId('slot-ST'),
    app.page.getByTestId('bench-substitute-1'),
    app.getControl('Badge'),
  ]) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
});

test('a drag drops on the slot at the touch point', async ({ app }) => {
  const rightBack = app.page.getByTestId('slot-RB');

  await app.dragTo(app.page.getByTestId('slot-LB'), rightBack);

  await expect(rightBack).toHaveAccessibleName('Right-back, player-2');
});

test('a tap beside a sheet closes it', async ({ app }) => {
  await app.page.getByTestId('slot-GK').tap();
  await app.page.getByRole('dialog').waitFor();
  await app.waitForTransitions();

  await app.page.touchscreen.tap(100, 780);

  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});
