import { findCorrections, getCandidatePattern } from '../../../engine/search/corrections';
import type { SqlDatabase } from '../../../services/sqlDatabase';
import { formatLiteral } from '../statements';

/** From this many words, a lookup for each head and tail length is cheaper than a GLOB for each. */
const MIN_PREFILTERED_WORD_COUNT = 8;

/** Tests whether a term starts (direction 'start') or ends with one of affixes. */
function formatAffixConditions(affixes: readonly string[], direction: 'start' | 'end'): string[] {
  const getLength = (affix: string): number => [...affix].length;
  return [...new Set(affixes.map(getLength))].map((length) => {
    const literals = affixes
      .filter((affix) => getLength(affix) === length)
      .map((affix) => formatLiteral(affix));
    return `substr(term, ${direction === 'start' ? 1 : -length}, ${length}) IN (${literals.join()})`;
  });
}

/** Every candidate passes it. */
function formatPrefilter(words: readonly string[]): string {
  if (words.length < MIN_PREFILTERED_WORD_COUNT) {
    return '1';
  }
  const patterns = words.map(getCandidatePattern);
  return [
    ...formatAffixConditions(
      patterns.map(({ head }) => head),
      'start',
    ),
    ...formatAffixConditions(
      patterns.map(({ tail }) => tail),
      'end',
    ),
  ].join(' OR ');
}

function filterCandidates(word: string, terms: readonly string[]): string[] {
  const { head, tail } = getCandidatePattern(word);
  return terms.filter((term) => term.startsWith(head) || term.endsWith(tail));
}

function formatCandidateCondition(word: string): string {
  const { head, tail, minLength, maxLength, allowsLongerTerms } = getCandidatePattern(word);
  const hasHead = `term GLOB ${formatLiteral(`${head}*`)}`;
  const hasTail = `term GLOB ${formatLiteral(`*${tail}`)}`;
  const hasLength = `length(term) BETWEEN ${minLength} AND ${maxLength}`;
  return allowsLongerTerms
    ? `(${hasHead} OR (${hasLength} AND ${hasTail}))`
    : `(${hasLength} AND (${hasHead} OR ${hasTail}))`;
}

/** Maps each word of two or more characters to the indexed words that it may misspell. */
export async function selectCorrections(
  database: SqlDatabase,
  words: readonly string[],
): Promise<Map<string, string[]>> {
  const correctedWords = [...new Set(words)].filter((word) => word.length > 1);
  if (correctedWords.length === 0) {
    return new Map();
  }
  // One joined value crosses the native bridge much faster than a row for each term.
  const [row] = await database.selectRows<{ terms: string | null }>(
    `SELECT group_concat(term, ' ') AS terms FROM search_words
      WHERE (${formatPrefilter(correctedWords)})
        AND (${correctedWords.map(formatCandidateCondition).join(' OR ')})`,
  );
  const terms = row?.terms?.split(' ') ?? [];
  return new Map(
    correctedWords.map((word) => [word, findCorrections(word, filterCandidates(word, terms))]),
  );
}
