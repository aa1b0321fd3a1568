import type { Player } from '../../types/player';
import { createCustomCopy } from '../player/createCustomCopy';
import { UNKNOWN_PLAYER_DETAILS } from '../player/unknownPlayerDetails';
import { getPersonId } from '../squad/selectors';
import { expandDatabaseId } from './databaseId';
import type { SentPlayer } from './squadDocument';

export interface MatchedPlayers {
  /** One for each sent player, at the same index. */
  players: Player[];
  /** Those of players that the receiver has not stored. */
  newPlayerIds: string[];
}

type SentPlayerFields = Omit<SentPlayer, 'databaseId'>;

/** Custom players with the same key are the same person, on any installation. */
function getPersonKey({ name, birthDate, nationalityCode }: SentPlayerFields): string {
  return ['received', name, birthDate, nationalityCode].join(':');
}

function createPlayer(id: string, fields: SentPlayerFields): Player {
  return { ...UNKNOWN_PLAYER_DETAILS, ...fields, id, source: 'custom' };
}

/**
 * Prefers the receiver's own records, and never changes one. storedPlayers must hold the database
 * players that sentPlayers name, followed by every custom player.
 */
export function matchSentPlayers(
  sentPlayers: readonly SentPlayer[],
  storedPlayers: readonly Player[],
): MatchedPlayers {
  const storedIds = new Set(storedPlayers.map(({ id }) => id));
  const usedIds = new Set<string>();
  const ownPlayers = storedPlayers.filter(
    ({ source, originalPlayerId }) => source === 'custom' && originalPlayerId === null,
  );

  /** A later download replaces an unedited copy with its original. */
  function matchDatabasePlayer(databaseId: string, fields: SentPlayerFields): Player {
    return (
      storedPlayers.find(
        (player) => getPersonId(player) === databaseId && !ownPlayers.includes(player),
      ) ?? createCustomCopy(createPlayer(databaseId, fields), [...storedIds])
    );
  }

  /** A new id contains the key, so the player is found again after the receiver has edited it. */
  function matchCustomPlayer(fields: SentPlayerFields): Player {
    const key = getPersonKey(fields);
    const ownPlayer = ownPlayers.find(
      (player) =>
        (player.id.startsWith(`${key}:`) || getPersonKey(player) === key) &&
        !usedIds.has(player.id),
    );
    let ordinal = 1;
    while (usedIds.has(`${key}:${ordinal}`)) {
      ordinal += 1;
    }
    return ownPlayer ?? createPlayer(`${key}:${ordinal}`, fields);
  }

  const players = sentPlayers.map(({ databaseId: sentId, ...fields }) => {
    const databaseId = expandDatabaseId({ databaseId: sentId, name: fields.name });
    const player =
      databaseId === null ? matchCustomPlayer(fields) : matchDatabasePlayer(databaseId, fields);
    usedIds.add(player.id);
    return player;
  });
  return { players, newPlayerIds: [...usedIds].filter((id) => !storedIds.has(id)) };
}
