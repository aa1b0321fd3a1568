import type { Player } from '../../types/player';

/** The optional fields of a player about whom nothing more is known. */
export const UNKNOWN_PLAYER_DETAILS = {
  localNames: {},
  localShortNames: {},
  searchAliases: [],
  secondNationalityCode: null,
  domesticNationCodes: [],
  isUnregistered: false,
  roles: [],
  heightCm: null,
  marketValue: null,
  clubId: null,
  clubName: null,
  clubLocalNames: {},
  originalPlayerId: null,
} as const satisfies Partial<Player>;
