import * as v from 'valibot';
import { competitionSchema, clubSchema } from '../../engine/snapshot/snapshotSchema';
import type { SqlDatabase } from '../../services/sqlDatabase';
import { createCatalogRepository } from './catalogRepository';
import { isCorruptionError } from './isCorruptionError';
import { recreateTable } from './recreateTable';
import { REBUILD_INDEX_STATEMENTS } from './search/searchIndex';
import { STAGING_TABLES } from './snapshotInstaller';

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

/**
 * Empties each corrupt table that a download can fill again, and with it db_meta, so that the next
 * download counts as the initial one. Resolves to the corrupt tables.
 */
export async function repairCatalog(database: SqlDatabase): Promise<string[]> {
  const catalog = createCatalogRepository(database);
  const checksByTable = {
    db_meta: () => catalog.getDbMeta(),
    exchange_rates: () => catalog.listRates(),
    competitions: async () => v.parse(v.array(competitionSchema), await catalog.listCompetitions()),
    clubs: async () => v.parse(v.array(clubSchema), await catalog.listAllClubs()),
    national_teams: () => catalog.listNationalTeams(),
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
export function isSearchIndexComplete(database: SqlDatabase): Promise<boolean> {
  return isIntact(async () => {
    const [row] = await database.selectRows<{ isComplete: number }>(
      `SELECT (SELECT count(*) FROM players) =
        (SELECT count(*) FROM player_search WHERE nation MATCH '§*')
        AND (EXISTS (SELECT 1 FROM search_words) OR NOT EXISTS (SELECT 1 FROM players)) AS isComplete`,
    );
    return row?.isComplete === 1;
  });
}

export async function rebuildSearchIndex(database: SqlDatabase): Promise<void> {
  await recreateTable(database, 'player_search');
  await recreateTable(database, 'search_words');
  await database.executeBatch(REBUILD_INDEX_STATEMENTS);
}
