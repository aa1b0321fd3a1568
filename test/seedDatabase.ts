import { DEFAULT_INPUT_DIRECTORY } from '../server/directories';
import { buildSnapshot } from '../server/publisher/buildSnapshot';
import { migrateDatabase } from '../src/api/database/migrateDatabase';
import { createPlayerRepository } from '../src/api/database/playerRepository';
import { createSquadRepository } from '../src/api/database/squadRepository';
import { getMembers } from '../src/engine/squad/selectors';
import type { Player } from '../src/types/player';
import type { Snapshot } from '../src/types/snapshot';
import type { Squad } from '../src/types/squad';
import { autoFill } from '../src/engine/squad/autoFill';
import { buildSquad, type SquadOptions } from './builders';
import { createTestDatabase, type TestDatabase } from './createTestDatabase';
import { installSnapshot } from './fixtures/installSnapshot';

export interface SeedOptions {
  /** A member who is not in the installed snapshot is stored as a custom player. */
  squads?: readonly Squad[];
  /** False leaves the first download to the app. */
  hasDatabase?: boolean;
}

let realSnapshot: Snapshot | undefined;
let installedBytes: Uint8Array | undefined;

/** The snapshot of server/data. */
export function getRealSnapshot(): Snapshot {
  realSnapshot ??= buildSnapshot(DEFAULT_INPUT_DIRECTORY);
  return realSnapshot;
}

/** A squad auto-filled from a club of server/data. */
export function buildClubSquad(clubId: string, options: SquadOptions = {}): Squad {
  const { clubs, players } = getRealSnapshot();
  const club = clubs.find(({ id }) => id === clubId);
  if (!club) {
    throw new RangeError(`clubId must be in server/data, received "${clubId}"`);
  }
  const clubPlayers = players
    .filter((player) => player.clubId === clubId)
    .map((player): Player => ({
      ...player,
      source: 'db',
      clubName: club.name,
      originalPlayerId: null,
    }));
  return autoFill(buildSquad(options), club, clubPlayers);
}

async function createMigratedDatabase(hasDatabase: boolean): Promise<TestDatabase> {
  const database = await createTestDatabase(hasDatabase ? installedBytes : undefined);
  await migrateDatabase(database.sqlDatabase);
  if (hasDatabase && !installedBytes) {
    await installSnapshot(database.sqlDatabase, getRealSnapshot());
    installedBytes = database.exportBytes();
  }
  return database;
}

export async function seedDatabase({
  squads = [],
  hasDatabase = true,
}: SeedOptions = {}): Promise<TestDatabase> {
  const database = await createMigratedDatabase(hasDatabase);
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
