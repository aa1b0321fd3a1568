import type { SqlDatabase } from '../../services/sqlDatabase';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import { PLANNING_SCHEMA } from './migrations/002-planning';

/** The migration at index n produces schema version n + 1. A released one never changes. */
export const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA, PLANNING_SCHEMA];

export const DATABASE_VERSION = MIGRATIONS.length;

/** The database file was written by a newer version of the app. */
export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`user_version must be at most ${DATABASE_VERSION}, found ${storedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

export async function selectSchemaVersion(database: SqlDatabase): Promise<number> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  if (row === undefined) {
    throw new Error('PRAGMA user_version returned no row');
  }
  return row.user_version;
}

/** Applies all pending migrations in one transaction. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const storedVersion = await selectSchemaVersion(database);
  if (storedVersion > DATABASE_VERSION) {
    throw new NewerDatabaseError(storedVersion);
  }
  if (storedVersion < DATABASE_VERSION) {
    const pendingSql = MIGRATIONS.slice(storedVersion).flat();
    await database.executeBatch(
      [...pendingSql, `PRAGMA user_version = ${DATABASE_VERSION}`].map((sql) => ({ sql })),
    );
  }
}
