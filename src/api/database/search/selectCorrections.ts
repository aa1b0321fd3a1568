import { findCorrections, getCandidatePattern } from '../../../engine/search/corrections';
import type { SqlDatabase } from '../../../services/sqlDatabase';
import { formatLiteral } from '../statements';

function formatCandidateCondition(word: string): string {
  const { head, tail, minLength, maxLength, allowsLongerTerms } = getCandidatePattern(word);
  const hasHead = `term GLOB ${formatLiteral(`${head}*`)}`;
  const hasTail = `term GLOB ${formatLiteral(`*${tail}`)}`;
  const hasLength = `length(term) BETWEEN ${minLength} AND ${maxLength}`;
  return allowsLongerTerms
    ? `(${hasHead} OR (${hasLength} AND ${hasTail}))`
    : `(${hasLength} AND (${hasHead} OR ${hasTail}))`;
}

/** Maps each word of two or more characters to the indexed words that it may stand for. */
export async function selectCorrections(
  database: SqlDatabase,
  words: readonly string[],
): Promise<Map<string, string[]>> {
  const correctedWords = words.filter((word) => word.length > 1);
  if (correctedWords.length === 0) {
    return new Map();
  }
  // One joined value crosses the native bridge much faster than a row for each term.
  const [row] = await database.selectRows<{ terms: string | null }>(
    `SELECT group_concat(term, ' ') AS terms FROM search_words
      WHERE ${correctedWords.map(formatCandidateCondition).join(' OR ')}`,
  );
  const terms = row?.terms?.split(' ') ?? [];
  return new Map(correctedWords.map((word) => [word, findCorrections(word, terms)]));
}
