import * as v from 'valibot';
import { competitionSchema, clubSchema } from '../../engine/snapshot/snapshotSchema';
import type { SqlDatabase } from '../../services/sqlDatabase';
import { createCatalogRepository } from './catalogRepository';
import { isDamageError } from './isDamageError';
import { recreateTable } from './recreateTable';
import { REBUILD_INDEX_STATEMENTS } from './search/searchIndex';
import { STAGING_TABLES } from './snapshotInstaller';

/** Resolves to false when runCheck finds damage, and rejects on any other failure. */
async function isIntact(runCheck: () => Promise<unknown>): Promise<boolean> {
  try {
    return (await runCheck()) !== false;
  } catch (error) {
    if (isDamageError(error)) {
      return false;
    }
    throw error;
  }
}

/**
 * Empties each damaged table that a download can fill again, and with it db_meta, which makes the
 * next download a first one. Resolves to the damaged tables.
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
  const damagedTables: string[] = [];
  for (const [table, runCheck] of Object.entries(checksByTable)) {
    if (!(await isIntact(runCheck))) {
      damagedTables.push(table);
    }
  }
  // db_meta is first, so that an interrupted repair still leads to a download.
  for (const table of damagedTables.length > 0 ? new Set(['db_meta', ...damagedTables]) : []) {
    await recreateTable(database, table);
  }
  for (const table of STAGING_TABLES) {
    if (!(await isIntact(() => database.selectRows(`SELECT * FROM ${table} LIMIT 1`)))) {
      await recreateTable(database, table);
    }
  }
  return damagedTables;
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
