import { createSnapshot } from '../../server/publisher/createSnapshot';
import type { Club, NationalTeam, Snapshot, SnapshotPlayer } from '../../src/types/snapshot';

const CHANGED_CLUB_ID = 'galatasaray';
const REMOVED_STARTER_COUNT = 3;
const TRANSFER_COUNT = 5;

function listReserves(club: Club, players: readonly SnapshotPlayer[]): SnapshotPlayer[] {
  const starterIds = new Set(club.lastLineup.map(({ playerId }) => playerId));
  return players.filter(
    ({ id, clubId, position }) => clubId === club.id && position !== 'GK' && !starterIds.has(id),
  );
}

/** Also clears formationId and lastLineup when a starter is removed. */
function removeMembers(team: NationalTeam, isRemoved: (playerId: string) => boolean): NationalTeam {
  const members = team.members.filter(({ playerId }) => !isRemoved(playerId));
  return team.lastLineup.some(({ playerId }) => isRemoved(playerId))
    ? { ...team, members, formationId: null, lastLineup: [] }
    : { ...team, members };
}

/** Deletes the last starters of the line-up, and assigns their roles to reserves. */
function removeStarters(snapshot: Snapshot): Snapshot {
  const club = snapshot.clubs.find(({ id }) => id === CHANGED_CLUB_ID);
  if (!club) {
    throw new RangeError(`snapshot.clubs must contain ${CHANGED_CLUB_ID}`);
  }
  const reserves = listReserves(club, snapshot.players);
  const replacementIds = new Map(
    club.lastLineup
      .slice(-REMOVED_STARTER_COUNT)
      .map(({ playerId }, index) => [playerId, reserves[index]?.id]),
  );
  const lastLineup = club.lastLineup.map((entry) => ({
    ...entry,
    playerId: replacementIds.get(entry.playerId) ?? entry.playerId,
  }));
  const isRemoved = (playerId: string): boolean => replacementIds.get(playerId) !== undefined;
  return {
    ...snapshot,
    clubs: snapshot.clubs.map((other) => (other === club ? { ...club, lastLineup } : other)),
    nationalTeams: snapshot.nationalTeams.map((team) => removeMembers(team, isRemoved)),
    players: snapshot.players.filter(({ id }) => !isRemoved(id)),
  };
}

/** The most valuable reserve of each of the first clubs moves to the next club. */
function transferReserves(snapshot: Snapshot): Snapshot {
  const newClubIdsByPlayerId = new Map(
    snapshot.clubs
      .slice(0, TRANSFER_COUNT)
      .map((club, index) => [
        listReserves(club, snapshot.players)[0]?.id,
        snapshot.clubs[index + 1]?.id,
      ]),
  );
  const players = snapshot.players.map((player) => {
    const clubId = newClubIdsByPlayerId.get(player.id);
    return clubId === undefined ? player : { ...player, clubId, kitNumber: null };
  });
  return { ...snapshot, players };
}

/** The same data after an invented transfer window, for testing a refresh. */
export function createSecondSnapshot(snapshot: Snapshot): Snapshot {
  return createSnapshot(transferReserves(removeStarters(snapshot)));
}
