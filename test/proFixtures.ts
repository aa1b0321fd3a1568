import type { Snapshot } from '../src/types/snapshot';
import { buildPlayers, buildSquad } from './builders';
import { getRealSnapshot } from './seedDatabase';

export const NEXT_VERSION = 'next-version';

/** Squads named "Plan 1", "Plan 2"…, each with one player in goal. */
export function buildNumberedSquads(squadCount: number) {
  return Array.from({ length: squadCount }, (_, index) =>
    buildSquad({ id: `squad-${index + 1}`, name: `Plan ${index + 1}`, starters: buildPlayers(1) }),
  );
}

/** The snapshot of server/data under NEXT_VERSION, without removedPlayerId and their national team. */
export function buildNextSnapshot(removedPlayerId?: string): Snapshot {
  const snapshot = getRealSnapshot();
  return {
    ...snapshot,
    dbMeta: { ...snapshot.dbMeta, version: NEXT_VERSION },
    nationalTeams: snapshot.nationalTeams.filter(({ members }) =>
      members.every(({ playerId }) => playerId !== removedPlayerId),
    ),
    players: snapshot.players.filter(({ id }) => id !== removedPlayerId),
  };
}
