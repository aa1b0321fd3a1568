import * as v from 'valibot';
import { competitionSchema, clubSchema } from '../../engine/snapshot/snapshotSchema';
import type { SqlDatabase } from '../../services/sqlDatabase';
import { KIT_PATTERNS } from '../../types/badge';
import { createCatalogRepository } from './catalogRepository';
import { isCorruptionError } from './isCorruptionError';
import { recreateTable } from './recreateTable';
import { REBUILD_INDEX_STATEMENTS } from './search/searchIndex';
import { STAGING_TABLES } from './snapshotInstaller';
import { formatLiteralList } from './statements';

/** 'quick' tests clubs and national teams in SQL. 'full' reads and parses each of them. */
export type CheckDepth = 'quick' | 'full';

/** 'withoutWords' is the state in which the migration from schema version 1 leaves the index. */
type SearchIndexStatus = 'complete' | 'withoutWords' | 'corrupt';

const COLOR_GLOB = `'#${'[0-9A-F]'.repeat(6)}'`;
const JSON_ARRAY_GLOB = "'[[]*]'";
const JSON_OBJECT_GLOB = "'{*}'";

// SQLite 3.9 cannot parse JSON, so only the delimiters of a JSON column are tested.
const IS_VALID_TEAM = `last_lineup_json GLOB ${JSON_ARRAY_GLOB}
  AND search_aliases_json GLOB ${JSON_ARRAY_GLOB}
  AND primary_color GLOB ${COLOR_GLOB} AND secondary_color GLOB ${COLOR_GLOB}
  AND kit_pattern IN ${formatLiteralList(KIT_PATTERNS)}`;
const IS_VALID_CLUB = `${IS_VALID_TEAM} AND local_names_json GLOB ${JSON_OBJECT_GLOB}`;
const IS_VALID_NATIONAL_TEAM = `${IS_VALID_TEAM} AND members_json GLOB ${JSON_ARRAY_GLOB}`;

/** Resolves to false when runCheck finds corruption, and rejects on any other failure. */
async function isIntact(runCheck: () => Promise<unknown>): Promise<boolean> {
  try {
    return (await runCheck()) !== false;
  } catch (error) {
    if (isCorruptionError(error)) {
      return false;
    }
    throw error;
  }
}

/** Reads every page of the table, but passes no row to JavaScript. */
async function areAllRowsValid(
  database: SqlDatabase,
  table: string,
  condition: string,
): Promise<boolean> {
  const sql = `SELECT 1 FROM ${table} WHERE (${condition}) IS NOT 1 LIMIT 1`;
  return (await database.selectRows(sql)).length === 0;
}

/**
 * Empties each corrupt table that a download can fill again, and with it db_meta, so that the next
 * download counts as the initial one. Resolves to the corrupt tables.
 */
export async function repairCatalog(database: SqlDatabase, depth: CheckDepth): Promise<string[]> {
  const catalog = createCatalogRepository(database);
  const checksByTable = {
    db_meta: () => catalog.getDbMeta(),
    exchange_rates: () => catalog.listRates(),
    competitions: async () => v.parse(v.array(competitionSchema), await catalog.listCompetitions()),
    clubs: async () =>
      depth === 'quick'
        ? areAllRowsValid(database, 'clubs', IS_VALID_CLUB)
        : v.parse(v.array(clubSchema), await catalog.listAllClubs()),
    national_teams: () =>
      depth === 'quick'
        ? areAllRowsValid(database, 'national_teams', IS_VALID_NATIONAL_TEAM)
        : catalog.listNationalTeams(),
  };
  const corruptTables: string[] = [];
  for (const [table, runCheck] of Object.entries(checksByTable)) {
    if (!(await isIntact(runCheck))) {
      corruptTables.push(table);
    }
  }
  if (corruptTables.length > 0) {
    // db_meta is first, so that an interrupted repair still leads to a download.
    for (const table of new Set(['db_meta', ...corruptTables])) {
      await recreateTable(database, table);
    }
  }
  for (const table of STAGING_TABLES) {
    if (!(await isIntact(() => database.selectRows(`SELECT * FROM ${table} LIMIT 1`)))) {
      await recreateTable(database, table);
    }
  }
  return corruptTables;
}

/** A quick check that the index can be read, holds every player's nation token and has words. */
export async function checkSearchIndex(database: SqlDatabase): Promise<SearchIndexStatus> {
  try {
    const [row] = await database.selectRows<{ status: SearchIndexStatus }>(
      `SELECT CASE
        WHEN (SELECT count(*) FROM players) <>
          (SELECT count(*) FROM player_search WHERE nation MATCH '§*') THEN 'corrupt'
        WHEN EXISTS (SELECT 1 FROM players) AND NOT EXISTS (SELECT 1 FROM search_words)
          THEN 'withoutWords'
        ELSE 'complete' END AS status`,
    );
    return row?.status ?? 'corrupt';
  } catch (error) {
    if (isCorruptionError(error)) {
      return 'corrupt';
    }
    throw error;
  }
}

export async function rebuildSearchIndex(database: SqlDatabase): Promise<void> {
  await recreateTable(database, 'player_search');
  await recreateTable(database, 'search_words');
  await database.executeBatch(REBUILD_INDEX_STATEMENTS);
}
