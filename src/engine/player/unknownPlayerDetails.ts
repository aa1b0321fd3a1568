import type { Player } from '../../types/player';

/** The default values of the optional fields of Player. */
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
