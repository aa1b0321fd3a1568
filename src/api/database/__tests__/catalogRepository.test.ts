import { buildDbMeta } from '../../../../test/fixtures/installSnapshot';
import { buildSampleSnapshot } from '../../../../test/fixtures/sampleData';
import type { CatalogRepository } from '../catalogRepository';
import { openSampleStorage, openStorage } from './openStorage';

const SNAPSHOT = buildSampleSnapshot();

let catalog: CatalogRepository;

beforeAll(async () => {
  ({ catalog } = await openSampleStorage());
});

it('has no metadata before the first install', async () => {
  const storage = await openStorage();

  expect(await storage.catalog.getDbMeta()).toBeNull();
});

it('returns the metadata of the installed snapshot', async () => {
  expect(await catalog.getDbMeta()).toEqual(buildDbMeta(SNAPSHOT));
});

it('lists the exchange rates', async () => {
  expect(await catalog.listRates()).toEqual(SNAPSHOT.rates);
});

it('lists competitions in snapshot order with their club counts', async () => {
  expect(await catalog.listCompetitions()).toEqual([
    { ...SNAPSHOT.competitions[0], clubCount: 1 },
    { ...SNAPSHOT.competitions[1], clubCount: 2 },
  ]);
});

it('finds a competition', async () => {
  expect(await catalog.findCompetition('premier')).toEqual(SNAPSHOT.competitions[1]);
});

it('finds a club with its line-up and aliases', async () => {
  expect(await catalog.findClub('arsenal')).toEqual(SNAPSHOT.clubs[1]);
});

it.each(['findClub', 'findCompetition'] as const)(
  '%s is null for an unknown id',
  async (method) => {
    expect(await catalog[method]('unknown')).toBeNull();
  },
);

it("lists a competition's clubs alphabetically", async () => {
  expect((await catalog.listClubs('premier')).map(({ id }) => id)).toEqual([
    'arsenal',
    'marseille',
  ]);
});
