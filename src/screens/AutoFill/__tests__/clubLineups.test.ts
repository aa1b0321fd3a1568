import { buildSquad } from '../../../../test/builders';
import { getRealSnapshot, seedDatabase } from '../../../../test/seedDatabase';
import { createCatalogRepository } from '../../../api/database/catalogRepository';
import { createPlayerRepository } from '../../../api/database/playerRepository';
import { getClubRoster } from '../../../engine/snapshot/getClubRoster';
import { autoFill, hasTeamLineup } from '../../../engine/squad/autoFill';
import { getStarters } from '../../../engine/squad/selectors';

it('auto-fills 11 slots from SQLite for every club of server/data that has a line-up', async () => {
  const { sqlDatabase } = await seedDatabase();
  const clubIds = getRealSnapshot()
    .clubs.filter(hasTeamLineup)
    .map(({ id }) => id);
  const starterCountsByClubId: Record<string, number | null> = {};

  for (const clubId of clubIds) {
    const club = await createCatalogRepository(sqlDatabase).findClub(clubId);
    const { competition } = getClubRoster(getRealSnapshot(), clubId);
    const clubPlayers = await createPlayerRepository(sqlDatabase).listClubPlayers(clubId);
    starterCountsByClubId[clubId] =
      club &&
      getStarters(autoFill(buildSquad(), { team: club, competition, players: clubPlayers })).length;
  }

  expect(clubIds).not.toHaveLength(0);
  expect(starterCountsByClubId).toEqual(Object.fromEntries(clubIds.map((id) => [id, 11])));
});
