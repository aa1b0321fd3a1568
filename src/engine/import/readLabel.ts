import { getRolePosition } from '../../data/roles';
import {
  CAPTAIN_INITIALS,
  CAPTAIN_TERMS,
  CHAT_TERMS,
  POSITION_CODES,
  POSITION_INITIALS,
  POSITION_TERMS,
  ROLE_TERMS,
  SECTION_TERMS,
  VERSUS_TERMS,
} from '../../data/teamListTerms';
import type { EntryDetails } from '../../types/teamList';
import { createTermFinder } from './createTermFinder';

export const findSection = createTermFinder(SECTION_TERMS);
export const findMarker = createTermFinder({
  captain: CAPTAIN_TERMS,
  captainInitial: CAPTAIN_INITIALS,
  chat: CHAT_TERMS,
  versus: VERSUS_TERMS,
});
const findRole = createTermFinder(ROLE_TERMS);
const findPosition = createTermFinder(POSITION_TERMS);
const findPositionCode = createTermFinder(POSITION_CODES);
const findPositionInitial = createTermFinder(POSITION_INITIALS);

/** CAM is a role, and Cam a given name. */
const NAME_SPELLED_AS_ROLE = /\b[Cc]am\b/;

/** Reads a text that is only a role, a position or the word for a captain. */
export function readLabel(text: string): Partial<EntryDetails> | null {
  const role = NAME_SPELLED_AS_ROLE.test(text) ? undefined : findRole(text);
  if (role) {
    return { role, position: getRolePosition(role) };
  }
  const position =
    findPosition(text) ?? (text === text.toUpperCase() ? findPositionCode(text) : undefined);
  if (position) {
    return { position };
  }
  return findMarker(text) === 'captain' ? { isCaptain: true } : null;
}

/** For text that cannot be a name, such as a note in brackets. Also reads "G" and "gol". */
export function readLabelOrInitial(text: string): Partial<EntryDetails> | null {
  const position = findPositionInitial(text) ?? findPositionCode(text);
  return readLabel(text) ?? (position ? { position } : null);
}

/** Without a colon or brackets, Tor and Kale are given names rather than words for the goal. */
export function isShortName(text: string): boolean {
  return /^[\d\s.)-]*\p{Lu}\p{Ll}{1,3}$/u.test(text.trim());
}
