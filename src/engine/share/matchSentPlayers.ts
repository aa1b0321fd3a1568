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

type PlayerFacts = Omit<SentPlayer, 'databaseId'>;

/** Custom players with the same key are the same person, on any installation. */
function getPersonKey({ name, birthDate, nationalityCode }: PlayerFacts): string {
  return ['received', name, birthDate, nationalityCode].join(':');
}

function createPlayer(id: string, facts: PlayerFacts): Player {
  return { ...UNKNOWN_PLAYER_DETAILS, ...facts, id, source: 'custom' };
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
  function matchDatabasePlayer(databaseId: string, facts: PlayerFacts): Player {
    return (
      storedPlayers.find(
        (player) => getPersonId(player) === databaseId && !ownPlayers.includes(player),
      ) ?? createCustomCopy(createPlayer(databaseId, facts), [...storedIds])
    );
  }

  /** A new id contains the key, so the player is found again after the receiver has edited it. */
  function matchCustomPlayer(facts: PlayerFacts): Player {
    const key = getPersonKey(facts);
    const ownPlayer = ownPlayers.find(
      (player) =>
        (player.id.startsWith(`${key}:`) || getPersonKey(player) === key) &&
        !usedIds.has(player.id),
    );
    let ordinal = 1;
    while (usedIds.has(`${key}:${ordinal}`)) {
      ordinal += 1;
    }
    return ownPlayer ?? createPlayer(`${key}:${ordinal}`, facts);
  }

  const players = sentPlayers.map(({ databaseId: sentId, ...facts }) => {
    const databaseId = expandDatabaseId({ databaseId: sentId, name: facts.name });
    const player =
      databaseId === null ? matchCustomPlayer(facts) : matchDatabasePlayer(databaseId, facts);
    usedIds.add(player.id);
    return player;
  });
  return { players, newPlayerIds: [...usedIds].filter((id) => !storedIds.has(id)) };
}
