import { seedDatabase } from '../../../../test/seedDatabase';
import { repairCatalog } from '../repairDatabase';

describe('the quick catalog check', () => {
  it('accepts the real database', async () => {
    const { sqlDatabase } = await seedDatabase();

    expect(await repairCatalog(sqlDatabase, 'quick')).toEqual([]);
  });

  it('passes no team to JavaScript', async () => {
    const { sqlDatabase } = await seedDatabase();
    const selectRows = jest.fn(sqlDatabase.selectRows.bind(sqlDatabase));

    await repairCatalog({ ...sqlDatabase, selectRows }, 'quick');

    const rowLists = await Promise.all(selectRows.mock.results.map(({ value }) => value));
    expect(rowLists.flat().filter((row) => 'lastLineup' in row)).toEqual([]);
  });

  it.each([
    ['clubs', "last_lineup_json = '[{'"],
    ['clubs', "search_aliases_json = ''"],
    ['clubs', "local_names_json = '[]'"],
    ['clubs', "primary_color = 'red'"],
    ['clubs', "secondary_color = '#FFF'"],
    ['clubs', "kit_pattern = 'tartan'"],
    ['national_teams', "members_json = '{'"],
  ])('reports %s after its last row is set to %s', async (table, assignment) => {
    const { sqlDatabase } = await seedDatabase();
    await sqlDatabase.executeBatch([
      { sql: `UPDATE ${table} SET ${assignment} WHERE rowid = (SELECT max(rowid) FROM ${table})` },
    ]);

    expect(await repairCatalog(sqlDatabase, 'quick')).toEqual([table]);
  });
});
