import { createTestDatabase } from '../../../../test/createTestDatabase';
import { installSnapshot } from '../../../../test/fixtures/installSnapshot';
import {
  buildSampleSnapshot,
  buildSampleSquad,
  CUSTOM_PLAYER,
} from '../../../../test/fixtures/sampleData';
import type { PlayerMatch, PlayerQuery } from '../../../engine/search/playerQuery';
import type { SqlDatabase, SqlStatement } from '../../../services/sqlDatabase';
import { createCatalogRepository } from '../catalogRepository';
import { migrateDatabase } from '../migrateDatabase';
import { createPlayerRepository } from '../playerRepository';
import { createSquadRepository } from '../squadRepository';
import { MAX_PARAMETER_COUNT } from '../statements';

/** Applies the native modules' coercions: read parameters become strings, and '' becomes null. */
function coerceNativeParameters({ sql, parameters = [] }: SqlStatement): SqlStatement {
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new RangeError(`too many SQL variables: ${parameters.length}`);
  }
  const isWrite = /^\s*(INSERT|UPDATE|DELETE)\s/.test(sql);
  return {
    sql,
    parameters: parameters
      .map((value) => (isWrite ? value : String(value ?? '')))
      .map((value) => (value === '' ? null : value)),
  };
}

/** Opens and migrates a database, and records the queries and batches that follow. */
export async function openStorage(bytes?: Uint8Array) {
  const { sqlDatabase, exportBytes } = await createTestDatabase(bytes);
  await migrateDatabase(sqlDatabase);
  const queries: SqlStatement[] = [];
  const batches: (readonly SqlStatement[])[] = [];
  const database: SqlDatabase = {
    selectRows(sql, parameters) {
      queries.push({ sql, parameters });
      return sqlDatabase.selectRows(sql, coerceNativeParameters({ sql, parameters }).parameters);
    },
    executeBatch(statements) {
      batches.push(statements);
      return sqlDatabase.executeBatch(statements.map(coerceNativeParameters));
    },
  };
  const players = createPlayerRepository(database);

  async function searchIds(text: string, options: Partial<PlayerQuery> = {}) {
    const query = { text, findNationCodes: () => [], limit: 50, ...options };
    return (await players.searchPlayers(query)).matches.map(({ player }) => player.id);
  }

  /** Follows the cursor through every page. */
  async function listMatches(
    text: string,
    options: Partial<PlayerQuery> = {},
  ): Promise<PlayerMatch[]> {
    const query = { text, findNationCodes: () => [], limit: 50, ...options };
    const { matches, nextCursor: cursor } = await players.searchPlayers(query);
    return cursor ? [...matches, ...(await listMatches(text, { ...options, cursor }))] : matches;
  }

  return {
    database,
    exportBytes,
    queries,
    batches,
    players,
    searchIds,
    listMatches,
    squads: createSquadRepository(database),
    catalog: createCatalogRepository(database),
  };
}

export type Storage = Awaited<ReturnType<typeof openStorage>>;

/** Holds the sample snapshot, the custom player and the sample squad. */
export async function openSampleStorage() {
  const storage = await openStorage();
  await installSnapshot(storage.database, buildSampleSnapshot());
  await storage.players.saveCustomPlayer(CUSTOM_PLAYER);
  await storage.squads.saveSquad(buildSampleSquad());
  storage.queries.length = 0;
  storage.batches.length = 0;
  return storage;
}
