import { isNationCode } from '../../data/nations';
import { isRoleAllowed } from '../../data/roles';
import type { RoleLabel } from '../../types/formation';
import type { CalendarDate, NationCode, Player, Position } from '../../types/player';
import { isCalendarDate } from '../formatting/calendarDate';
import { collapseWhitespace, countCodePoints, validateRequiredText } from '../formatting/text';
import { parseKitNumber } from './kitNumber';
import { getDefaultShortName, SHORT_NAME_MAX_LENGTH } from './shortName';
import { UNKNOWN_PLAYER_DETAILS } from './unknownPlayerDetails';

export const PLAYER_NAME_MAX_LENGTH = 60;
export const MIN_BIRTH_DATE: CalendarDate = '1900-01-01';

/** The values of the custom player form. */
export interface CustomPlayerFields {
  name: string;
  /** Blank text selects the default short name. */
  shortName: string;
  birthDate: CalendarDate | null;
  nationalityCode: NationCode | null;
  secondNationalityCode: NationCode | null;
  domesticNationCodes: readonly NationCode[];
  position: Position;
  /** Best first. */
  roles: readonly RoleLabel[];
  /** Euro cents. */
  marketValue: number | null;
  /** As typed. Blank text means no number. */
  kitNumber: string;
}

// Each validator returns an error code, or null for a valid value. Lengths are in code points.

export function validatePlayerName(name: string): 'required' | 'tooLong' | null {
  return validateRequiredText(name, PLAYER_NAME_MAX_LENGTH);
}

export function validateShortName(shortName: string): 'tooLong' | null {
  return countCodePoints(collapseWhitespace(shortName)) > SHORT_NAME_MAX_LENGTH ? 'tooLong' : null;
}

export function validateBirthDate(
  birthDate: CalendarDate | null,
  today: CalendarDate,
): 'invalid' | 'future' | null {
  if (birthDate === null) {
    return null;
  }
  if (!isCalendarDate(birthDate) || birthDate < MIN_BIRTH_DATE) {
    return 'invalid';
  }
  return birthDate > today ? 'future' : null;
}

/** An unknown nationality is valid, so that a pasted player can be edited without one. */
export function validateNationality(nationalityCode: string | null): 'required' | null {
  return nationalityCode === null || isNationCode(nationalityCode) ? null : 'required';
}

export function getCustomPlayerFields(player: Player): CustomPlayerFields {
  const { name, shortName, birthDate, nationalityCode, position, kitNumber } = player;
  return {
    name,
    shortName,
    birthDate,
    nationalityCode,
    secondNationalityCode: player.secondNationalityCode,
    domesticNationCodes: player.domesticNationCodes,
    position,
    roles: player.roles,
    marketValue: player.marketValue,
    kitNumber: String(kitNumber ?? ''),
  };
}

function parseFields(fields: CustomPlayerFields): Pick<Player, keyof CustomPlayerFields> {
  return {
    name: collapseWhitespace(fields.name),
    shortName: collapseWhitespace(fields.shortName) || getDefaultShortName(fields.name),
    birthDate: fields.birthDate,
    nationalityCode: fields.nationalityCode,
    secondNationalityCode: fields.secondNationalityCode,
    domesticNationCodes: fields.domesticNationCodes,
    position: fields.position,
    // After a change of position, fields.roles may hold roles that it does not allow.
    roles: fields.roles.filter((role) => isRoleAllowed(fields.position, role)),
    marketValue: fields.marketValue,
    kitNumber: parseKitNumber(fields.kitNumber),
  };
}

/** fields must have passed validation. */
export function createCustomPlayer(id: string, fields: CustomPlayerFields): Player {
  return { ...UNKNOWN_PLAYER_DETAILS, id, source: 'custom', ...parseFields(fields) };
}

/** Keeps what the form does not show. A renamed copy loses its originalPlayerId. */
export function updateCustomPlayer(player: Player, fields: CustomPlayerFields): Player {
  const values = parseFields(fields);
  const hasSameNames = values.name === player.name && values.shortName === player.shortName;
  // Local names would hide the typed ones in their languages.
  const namesToClear = hasSameNames ? {} : { localNames: {}, localShortNames: {} };
  const updatedPlayer = { ...player, ...values, ...namesToClear };
  return updatedPlayer.name === player.name
    ? updatedPlayer
    : { ...updatedPlayer, originalPlayerId: null, clubName: null, searchAliases: [] };
}
