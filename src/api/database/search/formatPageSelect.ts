import { getRolePosition, listInterchangeableRoles } from '../../../data/roles';
import type { PlayerQuery, PlayerSort } from '../../../engine/search/playerQuery';
import type { RoleLabel } from '../../../types/formation';
import { CLUB_JOIN, PLAYER_COLUMNS } from '../playerRows';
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
  /** The expressions that precede the rank. Without any, SQLite reads in rank order and stops early. */
  orderKeys: string[];
}

/** Orders the players of one match quality, after those with the best fit, whose penalty is 0. */
const PENALTIES = { furtherRole: 1, samePosition: 2, otherPosition: 3, customCopy: 4 };

const IS_COPY = 'original_player_id IS NOT NULL';

/** Tests the first role, or the position of a player without roles. */
function formatBestFitCondition(role: RoleLabel): string {
  const firstRoleTests = listInterchangeableRoles(role).map(
    (label) => `roles_json GLOB '?"${label}"*'`,
  );
  return `(${firstRoleTests.join(' OR ')} OR (roles_json = '[]' AND position = '${getRolePosition(role)}'))`;
}

/** For a player who lacks the best fit or is a custom copy. */
function formatNonzeroPenalty(role: RoleLabel | undefined): string {
  if (role === undefined) {
    return String(PENALTIES.customCopy);
  }
  const roleTests = listInterchangeableRoles(role).map(
    (label) => `instr(roles_json, '"${label}"')`,
  );
  return `CASE WHEN ${IS_COPY} THEN ${PENALTIES.customCopy}
    WHEN ${roleTests.join(' OR ')} THEN ${PENALTIES.furtherRole}
    WHEN position = '${getRolePosition(role)}' THEN ${PENALTIES.samePosition}
    ELSE ${PENALTIES.otherPosition} END`;
}

function getRankColumn({ terms }: Tier): string {
  return terms === null ? 'search_rank' : 'docid';
}

/** A large tier is split, so that it is sorted only when too few players have no penalty. */
function splitTier(tier: Tier, { preferredRole, sort = 'highestValue' }: PlayerQuery): Branch[] {
  const nonzeroPenalty = formatNonzeroPenalty(preferredRole);
  const isUnpenalized = preferredRole
    ? `${formatBestFitCondition(preferredRole)} AND NOT ${IS_COPY}`
    : `NOT ${IS_COPY}`;
  const sortKey = SORT_KEYS[sort];
  if (!tier.isLarge || sortKey !== null) {
    const penalty = `CASE WHEN ${isUnpenalized} THEN 0 ELSE ${nonzeroPenalty} END`;
    return [
      { tier, conditions: [], orderKeys: ['quality', penalty, ...(sortKey ? [sortKey] : [])] },
    ];
  }
  // Copies have negative ranks, so the scan for them alone ends early.
  const isPenalized = preferredRole
    ? `NOT (${isUnpenalized})`
    : `${getRankColumn(tier)} < 0 AND ${IS_COPY}`;
  return [
    { tier, conditions: [isUnpenalized], orderKeys: [] },
    { tier, conditions: [isPenalized], orderKeys: preferredRole ? [nonzeroPenalty] : [] },
  ];
}

function formatMatchCondition({ terms }: Tier): string {
  return terms === null ? '1' : `player_search MATCH ${terms}`;
}

function formatExclusion(tier: Tier): string {
  return tier.rowCondition === undefined
    ? `docid NOT IN (SELECT docid FROM player_search WHERE ${formatMatchCondition(tier)})`
    : `NOT (${tier.rowCondition})`;
}

/** Omits the exclusions that a later one implies, since each costs time to compile and to run. */
function formatExclusions(tiers: readonly Tier[]): string[] {
  const coveringIndex = tiers.findIndex((tier) => tier.coversEarlierTiers);
  return tiers.slice(Math.max(coveringIndex, 0)).map(formatExclusion);
}

function formatBranchSelect(
  { tier, conditions, orderKeys }: Branch,
  earlierTiers: readonly Tier[],
  { filters = {} }: PlayerQuery,
): string {
  const rankColumn = getRankColumn(tier);
  const tables =
    tier.terms === null ? 'players' : 'player_search CROSS JOIN players ON search_rank = docid';
  const allConditions = [
    formatMatchCondition(tier),
    ...conditions,
    ...formatExclusions(earlierTiers),
    ...getFilterConditions(filters, rankColumn),
  ];
  return `SELECT ${tier.quality} AS quality, ${rankColumn} AS tier_rank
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
        `SELECT * FROM (${formatBranchSelect(branch, earlierTiers, query)} LIMIT ${rowCount})`,
    );
  });
  // CROSS JOIN keeps the union as the outer loop, and so keeps its order.
  // OFFSET is on the outer query, because SQLite 3.9 misapplies it to a union of limited queries.
  return `SELECT ${PLAYER_COLUMNS}, quality FROM (${selects.join(' UNION ALL ')} LIMIT ${rowCount})
      CROSS JOIN players ON search_rank = tier_rank ${CLUB_JOIN}
      LIMIT ${query.limit} OFFSET ${offset}`;
}
