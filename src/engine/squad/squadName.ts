import type { Squad } from '../../types/squad';
import {
  collapseWhitespace,
  countCodePoints,
  truncateCodePoints,
  validateRequiredText,
} from '../formatting/text';

export const SQUAD_NAME_MAX_LENGTH = 40;

type SquadNameError = 'required' | 'tooLong';

/** Returns null for a valid name. Lengths are in code points. */
export function validateSquadName(name: string): SquadNameError | null {
  return validateRequiredText(name, SQUAD_NAME_MAX_LENGTH);
}

/** Returns the normalized name, and throws if it is invalid. */
export function parseSquadName(name: string): string {
  if (validateSquadName(name) !== null) {
    throw new RangeError(`name must be 1-${SQUAD_NAME_MAX_LENGTH} code points, received "${name}"`);
  }
  return collapseWhitespace(name);
}

export function renameSquad(squad: Squad, name: string): Squad {
  return { ...squad, name: parseSquadName(name), isNameUserEdited: true };
}

/** Keeps a name that the user typed. */
export function setDefaultName(squad: Squad, name: string): Squad {
  return squad.isNameUserEdited || squad.name === name
    ? squad
    : { ...squad, name: parseSquadName(name) };
}

/**
 * Returns the name of the lowest copyNumber, from 1, that is not in existingNames. Shortens the
 * original name, never the localized text that formatCopyName puts around it.
 */
export function createDuplicateName(
  name: string,
  existingNames: readonly string[],
  formatCopyName: (name: string, copyNumber: number) => string,
): string {
  for (let copyNumber = 1; ; copyNumber++) {
    const availableLength = SQUAD_NAME_MAX_LENGTH - countCodePoints(formatCopyName('', copyNumber));
    const copyName = formatCopyName(
      truncateCodePoints(name, availableLength).trimEnd(),
      copyNumber,
    );
    if (!existingNames.includes(copyName)) {
      return copyName;
    }
  }
}
