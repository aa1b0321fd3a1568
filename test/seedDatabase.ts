import { DEFAULT_INPUT_DIRECTORY } from '../server/directories';
import { buildSnapshot } from '../server/publisher/buildSnapshot';
import { migrateDatabase } from '../src/api/database/migrateDatabase';
import { createPlayerRepository } from '../src/api/database/playerRepository';
import { createSquadRepository } from '../src/api/database/squadRepository';
import { getClubRoster } from '../src/engine/snapshot/getClubRoster';
import { getMembers } from '../src/engine/squad/selectors';
import type { Snapshot } from '../src/types/snapshot';
import type { Squad } from '../src/types/squad';
import { autoFill } from '../src/engine/squad/autoFill';
import { buildSquad, type SquadOptions } from './builders';
import { createTestDatabase, type TestDatabase } from './createTestDatabase';
import { readCachedFile, writeCachedFile } from './fileCache';
import { installSnapshot } from './fixtures/installSnapshot';

export interface SeedOptions {
  /** A member who is not in the installed snapshot is stored as a custom player. */
  squads?: readonly Squad[];
  /** When false, no snapshot is installed, so the app downloads one at launch. */
  hasDatabase?: boolean;
  /** Installed instead of the snapshot of server/data. */
  snapshot?: Snapshot;
}

const SNAPSHOT_FILE_NAME = 'snapshot.json';
const DATABASE_FILE_NAME = 'installed.sqlite';

let realSnapshot: Snapshot | undefined;
let realDatabaseBytes: Uint8Array | undefined;

function loadRealSnapshot(): Snapshot {
  const cachedJson = readCachedFile(SNAPSHOT_FILE_NAME);
  if (cachedJson) {
    return JSON.parse(cachedJson.toString());
  }
  const snapshot = buildSnapshot(DEFAULT_INPUT_DIRECTORY);
  writeCachedFile(SNAPSHOT_FILE_NAME, JSON.stringify(snapshot));
  return snapshot;
}

/** The snapshot of server/data. */
export function getRealSnapshot(): Snapshot {
  realSnapshot ??= loadRealSnapshot();
  return realSnapshot;
}

/** A squad auto-filled from a club of server/data. */
export function buildClubSquad(clubId: string, options: SquadOptions = {}): Squad {
  return autoFill(buildSquad(options), getClubRoster(getRealSnapshot(), clubId));
}

async function createMigratedDatabase(): Promise<TestDatabase> {
  const database = await createTestDatabase();
  await migrateDatabase(database.sqlDatabase);
  return database;
}

async function createInstalledDatabase(snapshot: Snapshot): Promise<TestDatabase> {
  const database = await createMigratedDatabase();
  await installSnapshot(database.sqlDatabase, snapshot);
  return database;
}

async function loadRealDatabaseBytes(): Promise<Uint8Array> {
  const cachedBytes = readCachedFile(DATABASE_FILE_NAME);
  if (cachedBytes) {
    return cachedBytes;
  }
  const database = await createInstalledDatabase(getRealSnapshot());
  // Drops the pages of the staging tables, since each test copies the file.
  await database.sqlDatabase.selectRows('VACUUM');
  const bytes = database.exportBytes();
  writeCachedFile(DATABASE_FILE_NAME, bytes);
  return bytes;
}

async function createRealDatabase(): Promise<TestDatabase> {
  realDatabaseBytes ??= await loadRealDatabaseBytes();
  return createTestDatabase(realDatabaseBytes);
}

function createPlayerDatabase({
  hasDatabase = true,
  snapshot,
}: SeedOptions): Promise<TestDatabase> {
  if (!hasDatabase) {
    return createMigratedDatabase();
  }
  return snapshot ? createInstalledDatabase(snapshot) : createRealDatabase();
}

export async function seedDatabase({
  squads = [],
  ...options
}: SeedOptions = {}): Promise<TestDatabase> {
  const database = await createPlayerDatabase(options);
  const playerRepository = createPlayerRepository(database.sqlDatabase);
  for (const squad of squads) {
    for (const { player } of getMembers(squad)) {
      if (!(await playerRepository.findPlayer(player.id))) {
        await playerRepository.saveCustomPlayer({ ...player, source: 'custom', clubId: null });
      }
    }
    await createSquadRepository(database.sqlDatabase).saveSquad(squad);
  }
  return database;
}
