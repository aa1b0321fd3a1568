import { findNationPhrases, getSearchWords } from '../../engine/search/parseSearchText';
import type { NationPhrase } from '../../engine/search/parseSearchText';
import type { PlayerFilters, PlayerQuery } from '../../engine/search/playerQuery';
import type { SqlValue } from '../../services/sqlDatabase';
import { CLUB_JOIN, PLAYER_COLUMNS } from './playerRows';

/** Precedes the nation code in the player_search_content view. */
const NATION_TOKEN_PREFIX = '§';

interface SqlFragment {
  sql: string;
  parameters: readonly SqlValue[];
}

interface RankSource {
  tables: string;
  /** The column by which `tables` is scanned, so that ordering by it needs no sort. */
  rankColumn: string;
}

const ALL_PLAYERS: RankSource = { tables: 'players', rankColumn: 'search_rank' };

const INDEXED_PLAYERS: RankSource = {
  tables: 'player_search CROSS JOIN players ON search_rank = docid',
  rankColumn: 'docid',
};

function createFragment(sql: string, ...parameters: SqlValue[]): SqlFragment {
  return { sql, parameters };
}

function joinFragments(fragments: readonly SqlFragment[], separator: string): SqlFragment {
  return {
    sql: fragments.map(({ sql }) => sql).join(separator),
    parameters: fragments.flatMap(({ parameters }) => parameters),
  };
}

// Normalized words are lower case and free of punctuation, so none is an FTS operator.
function formatPrefixTerms(words: readonly string[], columnFilter = ''): string {
  return words.map((word) => `${columnFilter}${word}*`).join(' ');
}

// Both FTS syntaxes read this alike: the enhanced one honors the parentheses, and the standard
// one (Android) ignores them but binds OR more tightly than AND.
function formatNationTerms({ nationCodes, remainingWords }: NationPhrase): string {
  const nationTokens = nationCodes.map((code) => NATION_TOKEN_PREFIX + code);
  return `${formatPrefixTerms(remainingWords)} (${nationTokens.join(' OR ')})`;
}

function createMatchCondition(terms: string, excludedTerms: readonly string[]): SqlFragment {
  const exclusion =
    ' AND docid NOT IN (SELECT docid FROM player_search WHERE player_search MATCH ?)';
  return createFragment(
    `player_search MATCH ?${exclusion.repeat(excludedTerms.length)}`,
    terms,
    ...excludedTerms,
  );
}

/** Mutually exclusive conditions, best first: by name, by name and club, then by nation. */
function getMatchConditions(words: readonly string[], query: PlayerQuery): SqlFragment[] {
  const nameTerms = formatPrefixTerms(words, 'name:');
  const textTerms = formatPrefixTerms(words);
  const nationTerms = findNationPhrases(words, query.findNationCodes).map(formatNationTerms);
  return [
    createMatchCondition(nameTerms, []),
    createMatchCondition(textTerms, [nameTerms]),
    ...nationTerms.map((terms, index) =>
      createMatchCondition(terms, [textTerms, ...nationTerms.slice(0, index)]),
    ),
  ];
}

/** Mutually exclusive conditions, best first. */
function getPositionConditions({ preferredPosition, filters }: PlayerQuery): SqlFragment[] {
  if (filters?.position !== undefined) {
    return [createFragment('position = ?', filters.position)];
  }
  if (preferredPosition !== undefined) {
    return [
      createFragment('position = ?', preferredPosition),
      createFragment('position <> ?', preferredPosition),
    ];
  }
  return [createFragment('1')];
}

function getFilterConditions(filters: PlayerFilters, rankColumn: string): SqlFragment[] {
  const conditions: SqlFragment[] = [];
  if (filters.isCustomOnly) {
    conditions.push(createFragment(`${rankColumn} < 0`));
  }
  if (filters.domesticNation !== undefined) {
    conditions.push(createFragment('nationality_code = ?', filters.domesticNation));
  }
  if (filters.youngForeign !== undefined) {
    const { homeNation, threshold } = filters.youngForeign;
    conditions.push(
      createFragment('nationality_code <> ? AND birth_date >= ?', homeNation, threshold),
    );
  }
  return conditions;
}

/**
 * SQLite evaluates the tiers of a UNION ALL in order and stops at the LIMIT. Each tier is read
 * in rank order, so at most `offset + limit` rows are sorted, however many players match.
 */
function buildPageStatement(
  { tables, rankColumn }: RankSource,
  tierConditions: readonly SqlFragment[],
  { filters = {}, limit, offset }: PlayerQuery,
): SqlFragment {
  const filterConditions = getFilterConditions(filters, rankColumn);
  const tiers = tierConditions.map((tierCondition, tierIndex) => {
    const condition = joinFragments([tierCondition, ...filterConditions], ' AND ');
    return createFragment(
      `SELECT * FROM (SELECT ${tierIndex} AS tier, ${rankColumn} AS tier_rank FROM ${tables}
        WHERE ${condition.sql} ORDER BY ${rankColumn} LIMIT ?)`,
      ...condition.parameters,
      offset + limit,
    );
  });
  const union = joinFragments(tiers, ' UNION ALL ');
  // OFFSET is on the outer query, because SQLite 3.9 misapplies it to a union of limited queries.
  return createFragment(
    `SELECT ${PLAYER_COLUMNS} FROM (${union.sql} LIMIT ?)
      CROSS JOIN players ON search_rank = tier_rank ${CLUB_JOIN}
      ORDER BY tier, tier_rank LIMIT ? OFFSET ?`,
    ...union.parameters,
    offset + limit,
    limit,
    offset,
  );
}

/** Returns the SELECT for one page of results, or null when the text is only punctuation. */
export function buildPlayerSearch(query: PlayerQuery): SqlFragment | null {
  const positionConditions = getPositionConditions(query);
  if (query.text.trim() === '') {
    return buildPageStatement(ALL_PLAYERS, positionConditions, query);
  }
  const words = getSearchWords(query.text);
  if (words.length === 0) {
    return null;
  }
  const tierConditions = getMatchConditions(words, query).flatMap((match) =>
    positionConditions.map((position) => joinFragments([match, position], ' AND ')),
  );
  return buildPageStatement(INDEXED_PLAYERS, tierConditions, query);
}
