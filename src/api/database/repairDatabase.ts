import * as v from 'valibot';
import { competitionSchema, downloadedClubSchema } from '../../engine/snapshot/snapshotSchema';
import type { SqlDatabase } from '../../services/sqlDatabase';
import { REBUILD_SEARCH_INDEX_SQL } from './activationSql';
import { createCatalogRepository } from './catalogRepository';
import { isDamageError } from './isDamageError';
import { recreateTable } from './recreateTable';

const STAGING_TABLES = [
  'staged_exchange_rates',
  'staged_competitions',
  'staged_clubs',
  'staged_national_teams',
  'staged_players',
];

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

/** Resolves to the tables whose check failed, after replacing each with an empty one. */
async function recreateDamagedTables(
  database: SqlDatabase,
  checksByTable: Record<string, () => Promise<unknown>>,
): Promise<string[]> {
  const damagedTables: string[] = [];
  for (const [table, runCheck] of Object.entries(checksByTable)) {
    if (!(await isIntact(runCheck))) {
      await recreateTable(database, table);
      damagedTables.push(table);
    }
  }
  return damagedTables;
}

/**
 * Empties each damaged table that a download can fill again. It then clears db_meta, which makes
 * the next download a first one. Resolves to the emptied tables.
 */
export async function repairCatalog(database: SqlDatabase): Promise<string[]> {
  const catalog = createCatalogRepository(database);
  const damagedTables = await recreateDamagedTables(database, {
    db_meta: () => catalog.getDbMeta(),
    exchange_rates: () => catalog.listRates(),
    clubs: async () => v.parse(v.array(downloadedClubSchema), await catalog.listAllClubs()),
    competitions: async () => v.parse(v.array(competitionSchema), await catalog.listCompetitions()),
    national_teams: () => catalog.listNationalTeams(),
  });
  if (damagedTables.length > 0) {
    await database.executeBatch([{ sql: 'DELETE FROM db_meta' }]);
  }
  const stagingChecks = STAGING_TABLES.map(
    (table) => [table, () => database.selectRows(`SELECT count(*) FROM ${table}`)] as const,
  );
  await recreateDamagedTables(database, Object.fromEntries(stagingChecks));
  return damagedTables;
}

/** A quick check that the index can be read and holds every player's nation token. */
export function isSearchIndexComplete(database: SqlDatabase): Promise<boolean> {
  return isIntact(async () => {
    const [row] = await database.selectRows<{ isComplete: number }>(
      `SELECT (SELECT count(*) FROM players) =
        (SELECT count(*) FROM player_search WHERE nation MATCH '§*') AS isComplete`,
    );
    return row?.isComplete === 1;
  });
}

export async function rebuildSearchIndex(database: SqlDatabase): Promise<void> {
  await recreateTable(database, 'player_search');
  await database.executeBatch([{ sql: REBUILD_SEARCH_INDEX_SQL }]);
}
