import { readFileSync } from 'node:fs';
import { createTestDatabase } from '../../../../test/createTestDatabase';
import {
  DATABASE_VERSION,
  migrateDatabase,
  MIGRATIONS,
  NewerDatabaseError,
} from '../migrateDatabase';

it('sets user_version on a new database', async () => {
  const { sqlDatabase } = await createTestDatabase();

  await migrateDatabase(sqlDatabase);

  expect(await sqlDatabase.selectRows('PRAGMA user_version')).toEqual([
    { user_version: DATABASE_VERSION },
  ]);
});

it('leaves a current database unchanged', async () => {
  const { sqlDatabase, exportBytes } = await createTestDatabase();
  await migrateDatabase(sqlDatabase);
  const expectedBytes = exportBytes();

  await migrateDatabase(sqlDatabase);

  expect(Buffer.compare(exportBytes(), expectedBytes)).toBe(0);
});

it('rejects a newer database and leaves it unchanged', async () => {
  const { sqlDatabase, exportBytes } = await createTestDatabase();
  await sqlDatabase.executeBatch([{ sql: `PRAGMA user_version = ${DATABASE_VERSION + 1}` }]);
  const expectedBytes = exportBytes();

  await expect(migrateDatabase(sqlDatabase)).rejects.toThrow(NewerDatabaseError);

  expect(Buffer.compare(exportBytes(), expectedBytes)).toBe(0);
});

it('rolls back a migration that fails', async () => {
  const { sqlDatabase } = await createTestDatabase();
  await sqlDatabase.executeBatch([{ sql: 'CREATE TABLE badges (id)' }]);

  await expect(migrateDatabase(sqlDatabase)).rejects.toThrow('badges already exists');

  expect(await sqlDatabase.selectRows('SELECT name FROM sqlite_master')).toEqual([
    { name: 'badges' },
  ]);
});

it('leaves a version 1 database unchanged when interrupted at any statement', async () => {
  const expectedBytes = readFileSync('test/fixtures/database-v1.sqlite');

  for (let count = 1; count <= MIGRATIONS.slice(1).flat().length + 1; count += 1) {
    const { sqlDatabase, exportBytes } = await createTestDatabase(expectedBytes);
    const result = migrateDatabase({
      ...sqlDatabase,
      executeBatch: (statements) =>
        sqlDatabase.executeBatch([
          ...statements.slice(0, count),
          { sql: 'DELETE FROM interruption' },
        ]),
    });

    await expect(result).rejects.toThrow('no such table: interruption');
    expect(Buffer.compare(exportBytes(), expectedBytes)).toBe(0);
  }
});

it('indexes every foreign key', async () => {
  const { sqlDatabase } = await createTestDatabase();
  await migrateDatabase(sqlDatabase);

  const unindexedColumns = await sqlDatabase.selectRows(
    `SELECT tables.name, keys."from"
    FROM sqlite_master AS tables, pragma_foreign_key_list(tables.name) AS keys
    WHERE tables.type = 'table' AND NOT EXISTS (
      SELECT 1 FROM pragma_index_list(tables.name) AS indexes,
        pragma_index_info(indexes.name) AS columns
      WHERE columns.name = keys."from" AND columns.seqno = keys.seq)`,
  );

  expect(unindexedColumns).toEqual([]);
});

it('rejects a file that is not a database', async () => {
  const { sqlDatabase } = await createTestDatabase(Buffer.from('not SQLite '.repeat(100)));

  await expect(migrateDatabase(sqlDatabase)).rejects.toThrow('not a database');
});
