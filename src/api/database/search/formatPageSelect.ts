import { getRolePosition, listInterchangeableRoles } from '../../../data/roles';
import type { PlayerQuery, PlayerSort } from '../../../engine/search/playerQuery';
import type { RoleLabel } from '../../../types/formation';
import { CLUB_JOIN, PLAYER_COLUMNS } from '../playerRows';
import { formatLiteral } from '../statements';
import { getFilterConditions } from './filterConditions';
import type { Tier } from './searchTiers';

/** Ascending, with search_rank between equals. Text sorts after every number. */
const SORT_KEYS: Readonly<Record<PlayerSort, string | null>> = {
  highestValue: null,
  lowestValue: "ifnull(market_value, 'unknown')",
  youngest: "ifnull(-julianday(birth_date), 'unknown')",
  oldest: "ifnull(julianday(birth_date), 'unknown')",
};

/** One SELECT of the union: a tier, or a part of one. */
interface Branch {
  tier: Tier;
  conditions: string[];
  /** The keys that precede the rank. Without any, SQLite reads in rank order and stops early. */
  orderKeys: string[];
}

/**
 * 0 for a first role that suits the slot, 1 for another role, 2 for its position only, 3 for the
 * rest and 4 for a custom copy. A player without roles is judged by position alone.
 */
function formatPenalty(role: RoleLabel | undefined): string {
  if (role === undefined) {
    return '4 * (original_player_id IS NOT NULL)';
  }
  const formatRoleTest = (prefix: string, comparison: string): string =>
    listInterchangeableRoles(role)
      .map((label) => `instr(roles_json, '${prefix}"${label}"') ${comparison}`)
      .join(' OR ');
  return `CASE WHEN original_player_id IS NOT NULL THEN 4
    WHEN ${formatRoleTest('[', '= 1')} THEN 0 WHEN ${formatRoleTest(',', '> 0')} THEN 1
    WHEN position <> '${getRolePosition(role)}' THEN 3 WHEN roles_json = '[]' THEN 0 ELSE 2 END`;
}

function getRankColumn({ terms }: Tier): string {
  return terms === null ? 'search_rank' : 'docid';
}

/** A large tier is split, so that it is sorted only when too few players have no penalty. */
function splitTier(tier: Tier, { preferredRole, sort = 'highestValue' }: PlayerQuery): Branch[] {
  if (!tier.isLarge || SORT_KEYS[sort] !== null) {
    return [{ tier, conditions: [], orderKeys: ['quality', 'penalty', 'sort_key'] }];
  }
  // Without a role, only custom copies have a penalty.
  const penalizedRanks = preferredRole === undefined ? [`${getRankColumn(tier)} < 0`] : [];
  return [
    { tier, conditions: ['penalty = 0'], orderKeys: [] },
    { tier, conditions: [...penalizedRanks, 'penalty > 0'], orderKeys: ['penalty'] },
  ];
}

function formatMatchCondition(terms: string): string {
  return `player_search MATCH ${formatLiteral(terms)}`;
}

function formatBranchSelect(
  { tier, conditions, orderKeys }: Branch,
  tierIndex: number,
  earlierTiers: readonly Tier[],
  { preferredRole, filters = {}, sort = 'highestValue' }: PlayerQuery,
): string {
  const rankColumn = getRankColumn(tier);
  const tables =
    tier.terms === null ? 'players' : 'player_search CROSS JOIN players ON search_rank = docid';
  const allConditions = [
    tier.terms === null ? '1' : formatMatchCondition(tier.terms),
    ...earlierTiers
      .flatMap(({ terms }) => terms ?? [])
      .map(
        (terms) =>
          `docid NOT IN (SELECT docid FROM player_search WHERE ${formatMatchCondition(terms)})`,
      ),
    ...conditions,
    ...getFilterConditions(filters, rankColumn),
  ];
  return `SELECT ${tierIndex} AS tier, ${tier.quality} AS quality,
      ${formatPenalty(preferredRole)} AS penalty, ${SORT_KEYS[sort] ?? 0} AS sort_key,
      ${rankColumn} AS tier_rank
    FROM ${tables} WHERE ${allConditions.join(' AND ')}
    ORDER BY ${[...orderKeys, rankColumn].join(', ')}`;
}

/**
 * Selects PLAYER_COLUMNS and `quality` for one page of tiers, without the players of
 * excludedTiers. SQLite evaluates a UNION ALL in order and stops at the LIMIT, so a short prefix
 * reads only the first `offset + limit` of its many matches.
 */
export function formatPageSelect(
  tiers: readonly Tier[],
  excludedTiers: readonly Tier[],
  query: PlayerQuery,
  offset: number,
): string {
  const rowCount = offset + query.limit;
  const selects = tiers.flatMap((tier, tierIndex) => {
    const earlierTiers = [...excludedTiers, ...tiers.slice(0, tierIndex)];
    return splitTier(tier, query).map(
      (branch) =>
        `SELECT * FROM (${formatBranchSelect(branch, tierIndex, earlierTiers, query)} LIMIT ${rowCount})`,
    );
  });
  // OFFSET is on the outer query, because SQLite 3.9 misapplies it to a union of limited queries.
  return `SELECT ${PLAYER_COLUMNS}, quality FROM (${selects.join(' UNION ALL ')} LIMIT ${rowCount})
      CROSS JOIN players ON search_rank = tier_rank ${CLUB_JOIN}
      ORDER BY tier, quality, penalty, sort_key, tier_rank LIMIT ${query.limit} OFFSET ${offset}`;
}
