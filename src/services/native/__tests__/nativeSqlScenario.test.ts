import initSqlJs from 'sql.js';

import { createSqlJsDatabase } from '../../../../dev/sqlJs/createSqlJsDatabase';
import { runScenario } from '../../../../scripts/checkSqlite/runScenario';
import { createNativeSqlDatabase } from '../createNativeSqlDatabase';
import { installFakeSqliteModule } from './fakeSqliteModule';
import { PLATFORMS } from './setPlatform';

async function openEmptyDatabase() {
  return new (await initSqlJs()).Database();
}

async function openNativeDatabase(platform) {
  installFakeSqliteModule(platform, await openEmptyDatabase());
  return createNativeSqlDatabase();
}

it.each([
  ['ios', { count: 'real', missing: 'null' }],
  ['android', { count: 'text', missing: 'text' }],
])('binds the parameters of a SELECT as %s does', async (platform, expectedTypes) => {
  const sqlDatabase = await openNativeDatabase(platform);

  const rows = await sqlDatabase.selectRows('SELECT typeof(?) AS count, typeof(?) AS missing', [
    7,
    null,
  ]);

  expect(rows).toEqual([expectedTypes]);
});

it.each(PLATFORMS)('reads the same rows on %s as on sql.js for every query', async (platform) => {
  const nativeDatabase = await openNativeDatabase(platform);
  const referenceDatabase = createSqlJsDatabase(await openEmptyDatabase());
  const differingQueries = new Set();

  await runScenario({
    async executeBatch(statements) {
      await referenceDatabase.executeBatch(statements);
      await nativeDatabase.executeBatch(statements);
    },
    async selectRows(sql, parameters) {
      const expectedRows = await referenceDatabase.selectRows(sql, parameters);
      const rows = await nativeDatabase.selectRows(sql, parameters);
      if (JSON.stringify(rows) !== JSON.stringify(expectedRows)) {
        differingQueries.add(sql);
      }
      return rows;
    },
  });

  expect([...differingQueries]).toEqual([]);
});
