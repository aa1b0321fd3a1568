import type { SqlDatabase } from '../../services/sqlDatabase';
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import { PLANNING_SCHEMA } from './migrations/002-planning';

/** The migration at index n produces schema version n + 1. A released one never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA, PLANNING_SCHEMA];

export const DATABASE_VERSION = MIGRATIONS.length;

/** The database file was written by a newer version of the app. */
export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`user_version must be at most ${DATABASE_VERSION}, found ${storedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies all pending migrations in one transaction. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  if (row === undefined) {
    throw new Error('PRAGMA user_version returned no row');
  }
  if (row.user_version > DATABASE_VERSION) {
    throw new NewerDatabaseError(row.user_version);
  }
  if (row.user_version < DATABASE_VERSION) {
    const pendingSql = MIGRATIONS.slice(row.user_version).flat();
    await database.executeBatch(
      [...pendingSql, `PRAGMA user_version = ${DATABASE_VERSION}`].map((sql) => ({ sql })),
    );
  }
}
