import { seedDatabase } from '../../../../test/seedDatabase';
import type { SqlDatabase } from '../../../services/sqlDatabase';
import { createPlayerRepository } from '../playerRepository';

const LIMIT = 12;
const MISSPELT_NAMES = [
  'Lucas Torriera',
  'Erling Haland',
  'Osimehn',
  'Bukyao Saka',
  'Virgil van Djik',
  'ardaxguler',
  'Lewandw',
  'Kevin de Bryune',
  'محمد صلاخ',
];

let database: SqlDatabase;

beforeAll(async () => {
  database = (await seedDatabase()).sqlDatabase;
});

it.each([
  ['misspelt names', MISSPELT_NAMES],
  ['misspelt names of three or more letters a word', MISSPELT_NAMES.slice(0, 7)],
  ['mixed names', ['Silva', 'Osimehn', 'Jordan', 'zq', '!!', 'Nobody Qwxz']],
])('gives %s the matches of separate searches', async (_, names) => {
  const repository = createPlayerRepository(database);
  const pages = await Promise.all(
    names.map((text) =>
      repository.searchPlayers({ text, findNationCodes: () => [], limit: LIMIT }),
    ),
  );

  const matchLists = await repository.searchPlayerNames(names, LIMIT);

  expect(matchLists).toEqual(pages.map(({ matches }) => matches));
});

it('selects the corrections of all names in one statement', async () => {
  const selectRows = jest.fn(database.selectRows.bind(database));

  await createPlayerRepository({ ...database, selectRows }).searchPlayerNames(
    MISSPELT_NAMES,
    LIMIT,
  );

  expect(selectRows.mock.calls.filter(([sql]) => sql.includes('AS terms'))).toHaveLength(1);
});
