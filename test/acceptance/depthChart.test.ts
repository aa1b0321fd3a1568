import { autoFill } from '../../src/engine/squad/autoFill';
import { getUncoveredSlotCount, suggestBackups } from '../../src/engine/squad/depth';
import { buildSquad } from '../builders';
import { getRealSnapshot } from '../seedDatabase';

it('suggests a backup for every slot of every national team', () => {
  const { nationalTeams, players } = getRealSnapshot();

  const coveredTeams = nationalTeams.filter((team) => {
    const memberIds = new Set(team.members.map(({ playerId }) => playerId));
    const teamPlayers = players.filter(({ id }) => memberIds.has(id));
    const squad = autoFill(buildSquad(), { team, competition: null, players: teamPlayers });
    return getUncoveredSlotCount(suggestBackups(squad)) === 0;
  });

  expect(coveredTeams.map(({ id }) => id)).toEqual(nationalTeams.map(({ id }) => id));
});
