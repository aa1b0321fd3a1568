import type { EntryDetails } from '../../types/teamList';

/** True when the numbers run 1, 2, 3, which makes them list ordinals rather than kit numbers. */
export function isNumberedInSequence(entries: readonly EntryDetails[]): boolean {
  const numbers = entries
    .filter(({ isSubstitute }) => !isSubstitute)
    .flatMap(({ kitNumber }) => kitNumber ?? []);
  return numbers.length > 1 && numbers.every((number, index) => number === index + 1);
}
