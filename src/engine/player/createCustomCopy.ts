import type { Player } from '../../types/player';

/** A copy's id is this prefix and the original's id, so a player has at most one copy. */
export const CUSTOM_COPY_ID_PREFIX = 'copy:';

export function getCustomCopyId(originalPlayerId: string): string {
  return CUSTOM_COPY_ID_PREFIX + originalPlayerId;
}

/** The custom player who replaces a database player that a refresh removed. It has no club. */
export function createCustomCopy(player: Player): Player {
  return {
    ...player,
    id: getCustomCopyId(player.id),
    source: 'custom',
    clubId: null,
    clubName: null,
    clubLocalNames: {},
    originalPlayerId: player.id,
  };
}
