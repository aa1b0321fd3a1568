import { isNationCode } from '../../data/nations';
import { type Position, POSITIONS } from '../../types/player';
import type { Snapshot, Team } from '../../types/snapshot';
import type { DownloadedPlayer } from './downloadedSchemas';

type DownloadedSnapshot = Omit<Snapshot, 'players'> & { players: readonly DownloadedPlayer[] };

function isSupportedPlayer(
  player: DownloadedPlayer,
): player is DownloadedPlayer & { position: Position } {
  return (
    isNationCode(player.nationalityCode) &&
    POSITIONS.some((position) => position === player.position)
  );
}

/**
 * Removes the players and national teams whose nation or position this app does not know. A removed
 * starter's entry is also removed from lastLineup.
 */
export function dropUnsupportedRows(snapshot: DownloadedSnapshot): Snapshot {
  const droppedIds = new Set(
    snapshot.players.filter((player) => !isSupportedPlayer(player)).map(({ id }) => id),
  );
  const isKept = ({ playerId }: { playerId: string }): boolean => !droppedIds.has(playerId);
  const filterLineup = (team: Team): Team['lastLineup'] => team.lastLineup.filter(isKept);
  return {
    ...snapshot,
    clubs: snapshot.clubs.map((club) => ({ ...club, lastLineup: filterLineup(club) })),
    nationalTeams: snapshot.nationalTeams
      .filter(({ countryCode }) => isNationCode(countryCode))
      .map((team) => ({
        ...team,
        lastLineup: filterLineup(team),
        members: team.members.filter(isKept),
      })),
    players: snapshot.players.filter(isSupportedPlayer),
  };
}
