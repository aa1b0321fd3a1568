import type { Player } from '../../types/player';
import type { Snapshot, TeamRoster } from '../../types/snapshot';

/** Returns the roster as the app reads it once the snapshot is installed. */
export function getClubRoster(
  { clubs, competitions, players }: Snapshot,
  clubId: string,
): TeamRoster {
  const club = clubs.find(({ id }) => id === clubId);
  const competition = competitions.find(({ id }) => id === club?.competitionId);
  if (!club || !competition) {
    throw new RangeError(`clubId must identify a club of the snapshot, received "${clubId}"`);
  }
  const clubPlayers = players
    .filter((player) => player.clubId === clubId)
    .map((player): Player => ({
      ...player,
      source: 'db',
      clubName: club.name,
      clubLocalNames: club.localNames,
      originalPlayerId: null,
    }));
  return { team: club, competition, players: clubPlayers };
}
