import { ELEVEN_A_SIDE_FORMATIONS } from '../../src/data/elevenASideFormations';
import { buildPlayers, buildSquad } from '../builders';
import { buildNumberedSquads } from '../proFixtures';
import { expect, getCenter, test, type PreviewApp } from './previewApp';

async function swipeCard(app: PreviewApp, squadName: string) {
  const card = app.getControl(squadName);
  await app.dragTo(card, { x: 10, y: (await getCenter(card)).y });
}

test('swiping a card open closes the card that was open', async ({ app }) => {
  await app.open({ squads: buildNumberedSquads(2) });
  await swipeCard(app, 'Plan 1');
  await app.getControl('Delete').waitFor();

  await swipeCard(app, 'Plan 2');

  await expect(app.getControl('Plan 1')).toBeInViewport({ ratio: 1 });
  await expect(app.page.getByRole('button', { name: 'Delete' })).toHaveCount(1);
});

test('the Formation sheet opens on the current formation', async ({ app }) => {
  const squad = buildSquad({ formationId: ELEVEN_A_SIDE_FORMATIONS.slice(-1)[0].id });
  await app.open({ squads: [squad] });
  await app.tapControl(squad.name);

  await app.tapControl('Formation');

  await expect(app.getControl(squad.formationId, 'radio')).toBeInViewport({ ratio: 1 });
});

test.describe('Undo in Whole squad', () => {
  const squad = buildSquad({ bench: buildPlayers(30, 'substitute') });
  const FIRST_ROW_NAME = /substitute-1\b/;
  const LIST_POINT = { x: 150, y: 400 };
  const SCROLL_DISTANCE = 3000;

  test.beforeEach(async ({ app }) => {
    await app.open({ squads: [squad] });
    await app.tapControl(squad.name);
    await app.tapControl(app.t('wholeSquad.title'));
    await app.tapControl(FIRST_ROW_NAME);
    await app.tapControl('Remove');
    // The browser then focuses the removed row's recycled view, which can scroll the list.
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
    await app.waitForTransitions();
    await app.page.mouse.move(LIST_POINT.x, LIST_POINT.y);
  });

  test('shows a restored first row', async ({ app }) => {
    await app.page.mouse.wheel(0, -SCROLL_DISTANCE);
    await app.waitForTransitions();

    await app.tapControl('Undo');

    await expect(app.getControl(FIRST_ROW_NAME)).toBeInViewport({ ratio: 1 });
  });

  test('scrolls back to a restored row', async ({ app }) => {
    await app.page.mouse.wheel(0, SCROLL_DISTANCE);
    await app.waitForTransitions();

    await app.tapControl('Undo');

    await expect(app.getControl(FIRST_ROW_NAME)).toBeInViewport({ ratio: 1 });
  });
});
