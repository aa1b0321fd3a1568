import initSqlJs from 'sql.js';
import { createSqlJsDatabase, exportDatabase } from '../createSqlJsDatabase';

async function openDatabase() {
  const { Database } = await initSqlJs();
  const database = new Database();
  const onCommit = jest.fn(() => {
    exportDatabase(database);
    return Promise.resolve();
  });
  const sqlDatabase = createSqlJsDatabase(database, onCommit);
  await sqlDatabase.executeBatch([
    { sql: 'CREATE TABLE nodes (id INTEGER PRIMARY KEY, parent_id REFERENCES nodes (id))' },
  ]);
  return { sqlDatabase, onCommit };
}

const INSERT_ROOT = { sql: 'INSERT INTO nodes VALUES (1, NULL)' };
const INSERT_ORPHAN = { sql: 'INSERT INTO nodes VALUES (2, 99)' };

it('enforces foreign keys after onCommit has exported the database', async () => {
  const { sqlDatabase } = await openDatabase();

  await expect(sqlDatabase.executeBatch([INSERT_ORPHAN])).rejects.toThrow('FOREIGN KEY');
});

it('neither keeps nor persists a batch that fails', async () => {
  const { sqlDatabase, onCommit } = await openDatabase();
  onCommit.mockClear();

  await expect(sqlDatabase.executeBatch([INSERT_ROOT, INSERT_ORPHAN])).rejects.toThrow(
    'FOREIGN KEY constraint failed',
  );

  expect(await sqlDatabase.selectRows('SELECT * FROM nodes')).toEqual([]);
  expect(onCommit).not.toHaveBeenCalled();
});

it('rejects the first query of a file that is not a database', async () => {
  const { Database } = await initSqlJs();
  const sqlDatabase = createSqlJsDatabase(new Database(Buffer.from('Not SQLite. '.repeat(100))));

  await expect(sqlDatabase.selectRows('SELECT 1')).rejects.toThrow('file is not a database');
});
