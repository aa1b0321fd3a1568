import { CellError } from './cellError';

/** Letters of any script, and the separators that names have in Latin, Japanese and Chinese. */
const PERSON_NAME_CHARACTER = /[\p{L}\p{M} .,'\-·・＝゠]/u;
const TEAM_NAME_CHARACTER = /[\p{Nd}&()/+]/u;
/** Unicode classes these as letters, but no name has them. */
const EXCLUDED_LETTER = /[ªºµŸ]/;

function checkCharacters(name: string, isAllowed: (character: string) => boolean): string {
  const invalidCharacter = [...name].find(
    (character) => !isAllowed(character) || EXCLUDED_LETTER.test(character),
  );
  if (invalidCharacter !== undefined) {
    throw new CellError(
      `must not contain "${invalidCharacter}"; if the text is garbled, restore the file and save it as "CSV UTF-8"`,
    );
  }
  if (name !== '' && !/[\p{L}\p{Nd}]/u.test(name)) {
    throw new CellError('must contain a letter or a digit');
  }
  return name;
}

export function parsePersonName(cell: string): string {
  return checkCharacters(cell, (character) => PERSON_NAME_CHARACTER.test(character));
}

/** For teams, competitions and nicknames, which may also have digits: Bodø/Glimt, Mainz 05, CR7. */
export function parseName(cell: string): string {
  return checkCharacters(
    cell,
    (character) => PERSON_NAME_CHARACTER.test(character) || TEAM_NAME_CHARACTER.test(character),
  );
}
