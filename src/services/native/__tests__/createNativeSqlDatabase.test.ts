import initSqlJs, { type Database } from 'sql.js';

import { isStorageFullError } from '../../fileStorage';
import { createNativeSqlDatabase, OPEN_TIMEOUT_MS } from '../createNativeSqlDatabase';
import { installFakeSqliteModule } from './fakeSqliteModule';
import { PLATFORMS } from './setPlatform';

let database: Database;
let open: jest.Mock;

// The library's own JavaScript runs in these tests, over a native module backed by sql.js.
describe.each(PLATFORMS)('createNativeSqlDatabase on %s', (platform) => {
  beforeEach(async () => {
    database = new (await initSqlJs()).Database();
    database.run('CREATE TABLE club (id TEXT PRIMARY KEY)');
    database.run('CREATE TABLE player (name TEXT, club_id TEXT REFERENCES club (id))');
    ({ open } = installFakeSqliteModule(platform, database));
  });

  afterEach(() => {
    jest.useRealTimers();
    database.close();
  });

  it('reads the rows that a batch wrote', async () => {
    const sqlDatabase = createNativeSqlDatabase();

    await sqlDatabase.executeBatch([
      { sql: 'INSERT INTO club VALUES (?)', parameters: ['göztepe'] },
      { sql: "INSERT INTO club VALUES ('ajax')" },
    ]);

    const rows = await sqlDatabase.selectRows('SELECT id FROM club WHERE id <> ?', ['ajax']);
    expect(rows).toEqual([{ id: 'göztepe' }]);
  });

  it('opens one connection for concurrent calls', async () => {
    const sqlDatabase = createNativeSqlDatabase();

    await Promise.all([sqlDatabase.selectRows('SELECT 1'), sqlDatabase.selectRows('SELECT 2')]);

    expect(open).toHaveBeenCalledTimes(1);
  });

  it('opens the database in the directory that iOS backs up', async () => {
    await createNativeSqlDatabase().selectRows('SELECT 1');

    expect(open.mock.calls[0]?.[0]).toMatchObject({ name: 'squadsheet.db', dblocation: 'libs' });
  });

  it('enforces foreign keys', async () => {
    const batch = createNativeSqlDatabase().executeBatch([
      { sql: "INSERT INTO player VALUES ('Saka', 'missing')" },
    ]);

    await expect(batch).rejects.toThrow('FOREIGN KEY');
  });

  it('rolls the whole batch back when a statement fails', async () => {
    const sqlDatabase = createNativeSqlDatabase();
    const insert = { sql: "INSERT INTO club VALUES ('ajax')" };

    await expect(sqlDatabase.executeBatch([insert, insert])).rejects.toThrow('UNIQUE');

    expect(await sqlDatabase.selectRows('SELECT id FROM club')).toEqual([]);
  });

  it('reports a full disk although SQLite has already rolled back', async () => {
    database.run('PRAGMA max_page_count = 8');

    const error = await createNativeSqlDatabase()
      .executeBatch([{ sql: 'INSERT INTO club VALUES (?)', parameters: ['x'.repeat(100_000)] }])
      .catch((batchError: unknown) => batchError);

    expect(isStorageFullError(error)).toBe(true);
  });

  it('rejects a failed query with an Error', async () => {
    await expect(createNativeSqlDatabase().selectRows('SELECT missing')).rejects.toBeInstanceOf(
      Error,
    );
  });

  it('rejects when the open fails', async () => {
    open.mockImplementation((_options, _onSuccess, onError) => onError('Unable to open DB'));

    await expect(createNativeSqlDatabase().selectRows('SELECT 1')).rejects.toThrow(
      'Could not open database',
    );
  });

  it('rejects when the open calls neither callback', async () => {
    jest.useFakeTimers();
    open.mockImplementation(() => undefined);

    const rows = createNativeSqlDatabase().selectRows('SELECT 1');
    jest.advanceTimersByTime(OPEN_TIMEOUT_MS);

    await expect(rows).rejects.toThrow('openDatabase did not settle');
  });

  it('opens again after a failed open', async () => {
    open.mockImplementationOnce((_options, _onSuccess, onError) => onError('Unable to open DB'));
    const sqlDatabase = createNativeSqlDatabase();
    const firstError = await sqlDatabase.selectRows('SELECT 1').catch((error: unknown) => error);

    const rows = await sqlDatabase.selectRows('SELECT 1 AS value');

    expect(String(firstError)).toContain('Could not open database');
    expect(rows).toEqual([{ value: 1 }]);
  });
});
