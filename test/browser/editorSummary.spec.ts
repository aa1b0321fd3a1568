import { setMemberStatus } from '../../src/engine/squad/memberEdits';
import { buildClubSquad } from '../seedDatabase';
import { expect, test } from './previewApp';

/** One row of 44 pt controls with its padding, and the height of a two-line chip. */
const MAX_BAR_HEIGHT = 56;

test.use({ viewport: { width: 320, height: 568 } });

// Al-Hilal's league has the longest quota chip, with a limit on starters.
for (const clubId of ['galatasaray', 'al-hilal']) {
  test(`the summary of a transfer plan for ${clubId} is one row at 320 pt`, async ({ app }) => {
    const clubSquad = buildClubSquad(clubId);
    const squad = setMemberStatus(clubSquad, clubSquad.benchPlayerIds[1], 'outgoing');
    await app.open({ squads: [squad] });

    await app.tapControl(squad.name);

    const box = await app.page.getByTestId('summary-bar').boundingBox();
    expect(box?.height).toBeLessThanOrEqual(MAX_BAR_HEIGHT);
  });
}
