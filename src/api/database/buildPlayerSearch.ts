import { findNationPhrases, getSearchWords } from '../../engine/search/parseSearchText';
import type { NationPhrase } from '../../engine/search/parseSearchText';
import type { PlayerFilters, PlayerQuery } from '../../engine/search/playerQuery';
import type { SqlValue } from '../../services/sqlDatabase';
import { CLUB_JOIN, PLAYER_COLUMNS } from './playerRows';
import { formatWordPrefixCondition } from './statements';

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

/** A set of players that precedes all later tiers. The tiers of a search do not overlap. */
interface Tier {
  condition: SqlFragment;
  /** Orders the tier before the rank does, which costs a sort of all its rows. */
  penalty?: SqlFragment;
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
function formatPrefixTerms(words: readonly string[]): string {
  return words.map((word) => `${word}*`).join(' ');
}

// Both FTS syntaxes match the same rows: the enhanced one parses the parentheses, and the standard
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

function splitByPosition(condition: SqlFragment, query: PlayerQuery): Tier[] {
  const { preferredPosition, filters } = query;
  if (preferredPosition === undefined || filters?.position !== undefined) {
    return [{ condition }];
  }
  return ['position = ?', 'position <> ?'].map((sql) => ({
    condition: joinFragments([condition, createFragment(sql, preferredPosition)], ' AND '),
  }));
}

/** Orders name matches before club matches, and within each the preferred position first. */
function getTextTiers(words: readonly string[], query: PlayerQuery): Tier[] {
  const textTerms = formatPrefixTerms(words);
  if (words.length === 1) {
    const nameTerms = `name:${textTerms}`;
    return [
      ...splitByPosition(createMatchCondition(nameTerms, []), query),
      ...splitByPosition(createMatchCondition(textTerms, [nameTerms]), query),
    ];
  }
  // Several words match few players, so one sort is cheaper than an intersection for each tier.
  const isNameMatch = formatWordPrefixCondition(words);
  const penalty = createFragment(
    `2 * (NOT (${isNameMatch})) + (position <> ?)`,
    ...words,
    query.preferredPosition ?? 'none',
  );
  return [{ condition: createMatchCondition(textTerms, []), penalty }];
}

function getNationTiers(words: readonly string[], query: PlayerQuery): Tier[] {
  const nationTerms = findNationPhrases(words, query.findNationCodes).map(formatNationTerms);
  return nationTerms.flatMap((terms, index) => {
    const earlierTerms = [formatPrefixTerms(words), ...nationTerms.slice(0, index)];
    return splitByPosition(createMatchCondition(terms, earlierTerms), query);
  });
}

function getFilterConditions(filters: PlayerFilters, rankColumn: string): SqlFragment[] {
  const conditions: SqlFragment[] = [];
  if (filters.position !== undefined) {
    conditions.push(createFragment('position = ?', filters.position));
  }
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
 * SQLite evaluates the tiers of a UNION ALL in order and stops at the LIMIT, so a short prefix
 * reads only the first `offset + limit` of its many matches.
 */
function buildPageStatement(
  { tables, rankColumn }: RankSource,
  tiers: readonly Tier[],
  { filters = {}, limit, offset }: PlayerQuery,
): SqlFragment {
  const filterConditions = getFilterConditions(filters, rankColumn);
  const tierSelects = tiers.map(({ condition, penalty }, tierIndex) => {
    const where = joinFragments([condition, ...filterConditions], ' AND ');
    const order = penalty ? `penalty, ${rankColumn}` : rankColumn;
    return createFragment(
      `SELECT * FROM (
        SELECT ${tierIndex} AS tier, ${penalty?.sql ?? 0} AS penalty, ${rankColumn} AS tier_rank
        FROM ${tables} WHERE ${where.sql} ORDER BY ${order} LIMIT ?)`,
      ...(penalty?.parameters ?? []),
      ...where.parameters,
      offset + limit,
    );
  });
  const union = joinFragments(tierSelects, ' UNION ALL ');
  // OFFSET is on the outer query, because SQLite 3.9 misapplies it to a union of limited queries.
  return createFragment(
    `SELECT ${PLAYER_COLUMNS} FROM (${union.sql} LIMIT ?)
      CROSS JOIN players ON search_rank = tier_rank ${CLUB_JOIN}
      ORDER BY tier, penalty, tier_rank LIMIT ? OFFSET ?`,
    ...union.parameters,
    offset + limit,
    limit,
    offset,
  );
}

/** Returns the SELECT for one page of results, or null when the text is only punctuation. */
export function buildPlayerSearch(query: PlayerQuery): SqlFragment | null {
  if (query.text.trim() === '') {
    return buildPageStatement(ALL_PLAYERS, splitByPosition(createFragment('1'), query), query);
  }
  const words = getSearchWords(query.text);
  if (words.length === 0) {
    return null;
  }
  const tiers = [...getTextTiers(words, query), ...getNationTiers(words, query)];
  return buildPageStatement(INDEXED_PLAYERS, tiers, query);
}
