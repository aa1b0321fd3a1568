import { PRO_ENTITLEMENT } from '../../../dev/fakes/createFakeBilling';
import { buildSquad } from '../../../test/builders';
import { createTestServices, TEST_NOW } from '../../../test/createTestServices';
import { installSnapshot } from '../../../test/fixtures/installSnapshot';
import {
  AL_DAWSARI,
  buildSampleSnapshot,
  CUSTOM_PLAYER,
  ODEGAARD,
  SAKA,
} from '../../../test/fixtures/sampleData';
import { seedDatabase } from '../../../test/seedDatabase';
import { createSquadRepository } from '../../api/database/squadRepository';
import { createCustomCopy } from '../../engine/player/createCustomCopy';
import { swapSlotPlayers } from '../../engine/squad/slotEdits';
import { createAppStores } from '../createAppStores';
import { launchApp } from '../launchApp';
import { PRELOADED_SQUAD_COUNT } from '../squadsStore';

const LOADED_SQUAD_ID = 'squad-0';
const UNLOADED_SQUAD_ID = `squad-${PRELOADED_SQUAD_COUNT}`;
const RENAMED_ODEGAARD = { ...ODEGAARD, name: 'Martin Ødegaard Jr' };

/** Installs version-1 and serves version-2, which lacks SAKA and renames ODEGAARD. */
async function setUpStores({ isPro = true } = {}) {
  const { sqlDatabase } = await seedDatabase({ hasDatabase: false });
  await installSnapshot(sqlDatabase, buildSampleSnapshot());
  for (let index = 0; index <= PRELOADED_SQUAD_COUNT; index++) {
    const squad = buildSquad({ id: `squad-${index}`, starters: [SAKA, ODEGAARD] });
    await createSquadRepository(sqlDatabase).saveSquad(squad);
  }
  const { services, fakes } = createTestServices(sqlDatabase, {
    ...buildSampleSnapshot([RENAMED_ODEGAARD, AL_DAWSARI], 'version-2'),
    clubs: buildSampleSnapshot().clubs.map((club) => ({
      ...club,
      formationId: null,
      lastLineup: [],
    })),
  });
  if (isPro) {
    fakes.billing.switches.setState({ entitlement: PRO_ENTITLEMENT });
  }
  const stores = createAppStores(services);
  await launchApp(stores);
  await stores.proStore.getState().refreshEntitlement();
  const { playerDatabaseStore, squadsStore } = stores;
  return {
    ...stores,
    fakes,
    downloadDatabase: playerDatabaseStore.getState().downloadDatabase,
    getDatabaseState: playerDatabaseStore.getState,
    getSlotPlayer(squadId: string, slotIndex: number) {
      const { slots, membersById } = squadsStore.getState().squadsById[squadId];
      return membersById[slots[slotIndex].playerId].player;
    },
  };
}

it('installs the newer version and records its metadata', async () => {
  const { downloadDatabase, getDatabaseState } = await setUpStores();

  await downloadDatabase();

  expect(getDatabaseState()).toMatchObject({
    downloadStatus: { phase: 'updated' },
    dbMeta: { version: 'version-2', playerCount: 2, downloadedAt: TEST_NOW.toISOString() },
  });
});

it('reports progress that never decreases', async () => {
  const { downloadDatabase, playerDatabaseStore } = await setUpStores();
  const fractions = [];
  playerDatabaseStore.subscribe(({ downloadStatus }) => {
    if (downloadStatus.phase === 'downloading') {
      fractions.push(downloadStatus.fraction);
    }
  });

  await downloadDatabase();

  expect(new Set(fractions).size).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
});

it('keeps the first downloaded version for a free user', async () => {
  const { downloadDatabase, getDatabaseState } = await setUpStores({ isPro: false });

  await downloadDatabase();

  expect(getDatabaseState().dbMeta.version).toBe('version-1');
});

it('downloads once for two concurrent calls', async () => {
  const { downloadDatabase, services } = await setUpStores();
  const downloadText = jest.spyOn(services.fileStorage, 'downloadText');

  await Promise.all([downloadDatabase(), downloadDatabase()]);

  expect(downloadText.mock.calls.filter(([url]) => url.includes('/db/snapshot'))).toHaveLength(1);
});

it.each([
  ['installFailed', 'disk I/O error'],
  ['storageFull', 'database or disk is full'],
])('reports %s and keeps the old players when SQLite fails with "%s"', async (reason, message) => {
  const { downloadDatabase, getDatabaseState, services, playerRepository } = await setUpStores();
  jest.spyOn(services.sqlDatabase, 'executeBatch').mockRejectedValue(new Error(message));

  await downloadDatabase();

  expect(getDatabaseState().downloadStatus).toEqual({ phase: 'failed', reason });
  expect(await playerRepository.findPlayer(SAKA.id)).toEqual(SAKA);
});

it('keeps custom players', async () => {
  const { downloadDatabase, playerActions, playerRepository } = await setUpStores();
  await playerActions.saveCustomPlayer(CUSTOM_PLAYER);

  await downloadDatabase();

  expect(await playerRepository.findPlayer(CUSTOM_PLAYER.id)).toEqual(CUSTOM_PLAYER);
});

it('shows refreshed player data in a loaded squad', async () => {
  const { downloadDatabase, getSlotPlayer } = await setUpStores();

  await downloadDatabase();

  expect(getSlotPlayer(LOADED_SQUAD_ID, 1)).toEqual(RENAMED_ODEGAARD);
});

it('replaces a missing member of a loaded squad with a custom copy', async () => {
  const { downloadDatabase, getSlotPlayer } = await setUpStores();

  await downloadDatabase();

  expect(getSlotPlayer(LOADED_SQUAD_ID, 0)).toEqual(createCustomCopy(SAKA));
});

it('does not load UNLOADED_SQUAD_ID at launch', async () => {
  const { squadsStore } = await setUpStores();

  expect(squadsStore.getState().squadsById).not.toHaveProperty(UNLOADED_SQUAD_ID);
});

it('replaces a missing member of an unloaded squad with the same custom copy', async () => {
  const { downloadDatabase, getSlotPlayer, squadsStore } = await setUpStores();

  await downloadDatabase();
  await squadsStore.getState().loadSquads([UNLOADED_SQUAD_ID]);

  expect(getSlotPlayer(UNLOADED_SQUAD_ID, 0)).toEqual(createCustomCopy(SAKA));
});

it('clears the undo history', async () => {
  const { downloadDatabase, getSlotPlayer, squadsStore } = await setUpStores();
  squadsStore.getState().editSquad(LOADED_SQUAD_ID, (squad) => swapSlotPlayers(squad, 0, 1));

  await downloadDatabase();
  squadsStore.getState().undo(LOADED_SQUAD_ID);

  expect(getSlotPlayer(LOADED_SQUAD_ID, 0).id).toBe(ODEGAARD.id);
});
