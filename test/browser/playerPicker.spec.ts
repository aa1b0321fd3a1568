import { buildSquad } from '../builders';
import { getRealSnapshot } from '../seedDatabase';
import { expect, test, type PreviewApp } from './previewApp';

/** An index beyond the first pages of search results. */
const DISTANT_PLAYER_INDEX = 100;

async function scrollToDistantPlayer(app: PreviewApp) {
  const squad = buildSquad();
  await app.open({ squads: [squad] });
  await app.tapControl(squad.name);
  await app.tapControl(app.t('editor.bench.add'));
  await app.getControl(/^Erling Haaland,/).hover();
  const row = app.getControl(
    new RegExp(`^${getRealSnapshot().players[DISTANT_PLAYER_INDEX].name},`),
  );
  await expect
    .poll(
      async () => {
        await app.page.mouse.wheel(0, 600);
        return row.count();
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBe(1);
}

test('a search after a long scroll shows its best match at the top', async ({ app }) => {
  await scrollToDistantPlayer(app);

  await app.getControl(app.t('players.picker.search'), 'searchbox').fill('h');

  await expect(app.getControl(/^Erling Haaland,/)).toBeInViewport();
});
