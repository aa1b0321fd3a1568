import { findFormation, FULL_TEAM_SIZE } from '../../data/formations';
import { splitWords } from '../formatting/text';

/** The number of lines of a line-up, with the goalkeeper's. */
const LINE_COUNTS = [4, 5];
/** A lower-case word, as in "Virgil van Dijk", is part of a longer name. */
const SEPARATOR_OR_DETAIL = /[\d,;:/()\t]|(?:^| )(?:[-–—&]|[a-z]+)(?: |$)/;

function isFormation([goalkeeperCount, ...outfieldCounts]: readonly number[]): boolean {
  return (
    goalkeeperCount === 1 &&
    findFormation(outfieldCounts.join('-'))?.slots.length === FULL_TEAM_SIZE
  );
}

/**
 * Puts commas between surnames that only spaces separate, where the word counts of consecutive lines
 * are those of a formation, such as 1, 4, 3 and 3. The goalkeeper may be first or last.
 */
export function separateFormationLines(lines: readonly string[]): readonly string[] {
  const wordCounts = lines.map((line) =>
    SEPARATOR_OR_DETAIL.test(line) ? 0 : splitWords(line).length,
  );
  const range = lines
    .flatMap((_, start) => LINE_COUNTS.map((count) => ({ start, end: start + count })))
    .find(({ start, end }) => {
      const counts = wordCounts.slice(start, end);
      return isFormation(counts) || isFormation([...counts].reverse());
    });
  return lines.map((line, index) =>
    range && index >= range.start && index < range.end ? splitWords(line).join(', ') : line,
  );
}
