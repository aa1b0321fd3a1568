import { readFileSync } from 'node:fs';

import { waitFor } from '@testing-library/react-native';

import { corruptTable } from '../../../test/corruptTable';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { createTestServices } from '../../../test/createTestServices';
import { buildSampleSnapshot, ODEGAARD, SAKA } from '../../../test/fixtures/sampleData';
import { createAppStores } from '../createAppStores';
import { launchApp } from '../launchApp';

const SEARCH_QUERY = { text: 'saka', findNationCodes: () => [], limit: 5 };

/** The server holds the version that the fixtures have installed. */
async function createStores(bytes: Uint8Array, corruptionSql?: string) {
  const { sqlDatabase } = await createTestDatabase(bytes);
  if (corruptionSql) {
    await sqlDatabase.executeBatch([{ sql: corruptionSql }]);
  }
  const snapshot = { ...buildSampleSnapshot([SAKA, ODEGAARD], 'version-2') };
  snapshot.clubs = snapshot.clubs.map((club) => ({ ...club, formationId: null, lastLineup: [] }));
  return createAppStores(createTestServices(sqlDatabase, snapshot).services);
}

function readFixture(version: number) {
  return readFileSync(`test/fixtures/database-v${version}.sqlite`);
}

async function expectCompleteDatabase(stores) {
  expect(stores.squadsStore.getState().squadsById['squad-1'].benchPlayerIds).toHaveLength(3);
  await waitFor(async () => {
    expect(stores.playerDatabaseStore.getState().dbMeta).toMatchObject({ playerCount: 2 });
    expect(await stores.catalogRepository.listRates()).toHaveLength(1);
    expect(await stores.catalogRepository.listCompetitions()).toHaveLength(2);
    expect(await stores.catalogRepository.listAllClubs()).toHaveLength(3);
    expect(await stores.playerRepository.searchPlayers(SEARCH_QUERY)).toMatchObject({
      matches: [{ player: SAKA }],
    });
  });
}

describe.each([1, 2])('a free user with a corrupt database of version %i', (version) => {
  it.each([
    'DROP TABLE exchange_rates',
    'DROP TABLE db_meta',
    'DROP TABLE clubs',
    'DROP TABLE staged_players',
    'DROP TABLE player_search',
    'DELETE FROM player_search_segdir',
    "UPDATE exchange_rates SET units_per_euro = 'x'",
    "UPDATE db_meta SET downloaded_at = 'x'",
    "UPDATE clubs SET last_lineup_json = '{'",
  ])('restores squads and players after %s', async (corruptionSql) => {
    const stores = await createStores(readFixture(version), corruptionSql);

    await launchApp(stores);

    await expectCompleteDatabase(stores);
  });

  it.each(['exchange_rates', 'db_meta', 'competitions', 'clubs', 'player_search_segdir'])(
    'restores squads and players after a page of %s is overwritten',
    async (table) => {
      const stores = await createStores(await corruptTable(readFixture(version), table));

      await launchApp(stores);

      await expectCompleteDatabase(stores);
    },
  );
});

it('restores the snapshot fields that version 1 discarded', async () => {
  const stores = await createStores(readFixture(1));

  await launchApp(stores);

  await waitFor(async () =>
    expect(await stores.playerRepository.findPlayer(SAKA.id)).toEqual(SAKA),
  );
});

it('logs no error at the first launch after an upgrade from version 1', async () => {
  const stores = await createStores(readFixture(1));

  await launchApp(stores);

  await waitFor(async () => expect(await stores.catalogRepository.needsReinstall()).toBe(false));
  expect(stores.services.logger.logError).not.toHaveBeenCalled();
});

it('logs the rebuild of a corrupt index', async () => {
  const stores = await createStores(readFixture(2), 'DELETE FROM player_search_segdir');

  await stores.databaseRepair.checkDatabase();

  expect(stores.services.logger.logError).toHaveBeenCalledWith(
    'checkDatabase',
    'Recreated the tables player_search',
  );
});

it('finds a misspelt name after an upgrade from version 1, before the reinstall', async () => {
  const stores = await createStores(readFixture(1));
  stores.playerDatabaseStore.setState({ reinstallIfNeeded: () => Promise.resolve() });

  await launchApp(stores);

  await waitFor(async () =>
    expect(
      await stores.playerRepository.searchPlayers({ ...SEARCH_QUERY, text: 'odegsard' }),
    ).toMatchObject({ matches: [{ player: { id: ODEGAARD.id } }] }),
  );
});

it('restores the clubs when a read finds invalid JSON between valid delimiters', async () => {
  const stores = await createStores(readFixture(2), "UPDATE clubs SET last_lineup_json = '[{]'");
  await launchApp(stores);

  await stores.queryClient.prefetchQuery({
    queryKey: ['clubs'],
    queryFn: () => stores.catalogRepository.listAllClubs(),
  });

  await expectCompleteDatabase(stores);
});

it('opens the squads when key-value storage cannot be read', async () => {
  const stores = await createStores(readFixture(2));
  stores.services.keyValueStorage.getItem = () => Promise.reject(new Error('read failed'));

  await launchApp(stores);

  await expectCompleteDatabase(stores);
});

it.each([
  'DELETE FROM image_prefs',
  'DELETE FROM badges',
  "UPDATE squads SET formation_id = '9-9-9', slots_json = NULL",
  "UPDATE squads SET slots_json = '[]'",
  "UPDATE badges SET layout = 'hexagon'",
])('opens a squad with defaults after %s', async (corruptionSql) => {
  const stores = await createStores(readFixture(2), corruptionSql);

  await launchApp(stores);

  await expectCompleteDatabase(stores);
});

it('reads a transfer of an unknown kind as no transfer', async () => {
  const corruptionSql = `UPDATE squad_members SET transfer_json = '{"kind":"swap","fee":5}'`;
  const stores = await createStores(readFixture(2), corruptionSql);

  await launchApp(stores);

  const { membersById } = stores.squadsStore.getState().squadsById['squad-1'];
  expect(Object.values(membersById).filter(({ transfer }) => transfer !== null)).toEqual([]);
});

it('reads a budget without an amount as no budget', async () => {
  const stores = await createStores(readFixture(2), "UPDATE squads SET budget_json = '{}'");

  await launchApp(stores);

  expect(stores.squadsStore.getState().squadsById['squad-1'].budget).toBeNull();
});

it('lists a squad with invalid rows without loading it', async () => {
  const stores = await createStores(readFixture(2), "UPDATE squads SET budget_json = '{'");

  await launchApp(stores);

  expect(stores.squadsStore.getState()).toMatchObject({ summaries: [{ id: 'squad-1' }] });
  expect(stores.squadsStore.getState().squadsById).toEqual({});
});
