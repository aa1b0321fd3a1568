import type { Player } from '../../types/player';

/** A copy's id is "copy:" and the original's id, then ":2" or higher if that id is in use. */
export const CUSTOM_COPY_ID_PREFIX = 'copy:';

/** Returns the database player's id that a copy's id contains, and any other id unchanged. */
export function getOriginalId(playerId: string): string {
  return playerId.startsWith(CUSTOM_COPY_ID_PREFIX)
    ? (playerId.split(':')[1] ?? playerId)
    : playerId;
}

/** The custom player who replaces a database player that a refresh removed. */
export function createCustomCopy(player: Player, usedIds: readonly string[] = []): Player {
  const baseId = CUSTOM_COPY_ID_PREFIX + player.id;
  let id = baseId;
  for (let suffix = 2; usedIds.includes(id); suffix += 1) {
    id = `${baseId}:${suffix}`;
  }
  return {
    ...player,
    id,
    source: 'custom',
    clubId: null,
    clubLocalNames: {},
    originalPlayerId: player.id,
  };
}
