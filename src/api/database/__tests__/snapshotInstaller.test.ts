import { buildMember, buildSquad } from '../../../../test/builders';
import { buildDbMeta, installSnapshot } from '../../../../test/fixtures/installSnapshot';
import {
  AL_DAWSARI,
  buildSampleSnapshot,
  CUSTOM_PLAYER,
  ODEGAARD,
  SAKA,
} from '../../../../test/fixtures/sampleData';
import { createSyntheticSnapshot } from '../../../../test/syntheticSnapshot';
import { createCustomCopy } from '../../../engine/player/createCustomCopy';
import { getCustomPlayerFields, updateCustomPlayer } from '../../../engine/player/customPlayer';
import { getMembers } from '../../../engine/squad/selectors';
import type { SqlDatabase } from '../../../services/sqlDatabase';
import type { Player } from '../../../types/player';
import { activateStagedSnapshot, clearStagedSnapshot, stageSnapshot } from '../snapshotInstaller';
import { openSampleStorage, openStorage, type Storage } from './openStorage';

const LARGE_SNAPSHOT = createSyntheticSnapshot(1_100, 1);
const SAKA_COPY = createCustomCopy(SAKA);

let storage: Storage;

beforeEach(async () => {
  storage = await openSampleStorage();
});

function installPlayers(players: readonly Player[]) {
  return installSnapshot(storage.database, buildSampleSnapshot(players, 'version-2'));
}

function ignoreProgress() {
  return undefined;
}

async function readLiveData({ catalog, squads, searchIds }: Storage) {
  return {
    dbMeta: await catalog.getDbMeta(),
    rates: await catalog.listRates(),
    competitions: await catalog.listCompetitions(),
    clubs: await catalog.listClubs('premier'),
    squads: await squads.loadSquads(['squad-1']),
    playerIds: await searchIds(''),
    matchedIds: await searchIds('s'),
  };
}

/** Fails the last statement of one batch, so that its earlier statements must roll back. */
function failBatch(database: SqlDatabase, failingBatchIndex: number): SqlDatabase {
  let batchIndex = 0;
  return {
    ...database,
    executeBatch: (statements) =>
      database.executeBatch(
        batchIndex++ === failingBatchIndex
          ? [...statements, { sql: 'DELETE FROM missing_table' }]
          : statements,
      ),
  };
}

describe('staging', () => {
  it('reports increasing progress that ends at 1', async () => {
    const fractions: number[] = [];

    await stageSnapshot(storage.database, LARGE_SNAPSHOT, (fraction) => fractions.push(fraction));

    expect(fractions).toEqual([1, 2, 3, 4, 5, 6].map((batchCount) => batchCount / 6));
  });

  it('lets timers run before it finishes', async () => {
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);

    await stageSnapshot(storage.database, LARGE_SNAPSHOT, ignoreProgress);

    expect(onTimer).toHaveBeenCalled();
  });

  it('discards the rows of an unfinished install', async () => {
    await stageSnapshot(storage.database, LARGE_SNAPSHOT, ignoreProgress);

    await installPlayers([SAKA, ODEGAARD, AL_DAWSARI]);

    expect(await storage.players.findPlayer('player-1')).toBeNull();
  });

  it('leaves no rows after activation', async () => {
    expect(await storage.database.selectRows('SELECT id FROM staged_players')).toEqual([]);
  });

  it('writes nothing to clear empty staging tables', async () => {
    const executeBatch = jest.fn();

    await clearStagedSnapshot({ ...storage.database, executeBatch });

    expect(executeBatch).not.toHaveBeenCalled();
  });

  it('refuses to activate an incomplete snapshot', async () => {
    await stageSnapshot(storage.database, LARGE_SNAPSHOT, ignoreProgress);
    await clearStagedSnapshot(storage.database);

    const result = activateStagedSnapshot(storage.database, buildDbMeta(LARGE_SNAPSHOT));

    await expect(result).rejects.toThrow('staged_players has 0 rows');
  });
});

it('installs in six batches that stage and one that activates', async () => {
  await installSnapshot(storage.database, LARGE_SNAPSHOT);

  expect(storage.batches).toHaveLength(7);
});

it('keeps the old database whole after a failure at each batch in turn', async () => {
  const expectedData = await readLiveData(storage);
  const initialBytes = storage.exportBytes();
  await installSnapshot(storage.database, LARGE_SNAPSHOT);

  for (const batchIndex of storage.batches.keys()) {
    const { database, exportBytes } = await openStorage(initialBytes);
    const result = installSnapshot(failBatch(database, batchIndex), LARGE_SNAPSHOT);

    await expect(result).rejects.toThrow('missing_table');
    expect(await readLiveData(await openStorage(exportBytes()))).toEqual(expectedData);
  }
});

describe('a refresh', () => {
  it('updates a squad member', async () => {
    const transferredPlayer = { ...SAKA, heightCm: 179, clubId: 'al-hilal', clubName: 'Al-Hilal' };

    await installPlayers([transferredPlayer, ODEGAARD, AL_DAWSARI]);

    const [squad] = await storage.squads.loadSquads(['squad-1']);
    expect(squad?.membersById.saka?.player).toEqual(transferredPlayer);
  });

  it('reorders squad members by their new ranks', async () => {
    await installPlayers([AL_DAWSARI, ODEGAARD, SAKA]);

    expect(await storage.searchIds('a')).toEqual(['al-dawsari', 'odegaard', 'saka']);
  });

  it('keeps custom players searchable', async () => {
    await installSnapshot(storage.database, LARGE_SNAPSHOT);

    expect(await storage.searchIds('محمد')).toEqual([CUSTOM_PLAYER.id]);
  });

  it('drops a missing player that no squad holds', async () => {
    await storage.squads.deleteSquad('squad-1');

    await installPlayers([ODEGAARD]);

    expect(await storage.searchIds('')).toEqual([CUSTOM_PLAYER.id, ODEGAARD.id]);
  });
});

describe('a missing member', () => {
  function buildSquadsWith(player: Player) {
    const member = buildMember({ player, status: 'injured', countAs: 'foreign', kitNumber: 77 });
    const backupIdsBySlotIndex = { 2: [ODEGAARD.id, player.id], 5: [player.id] };
    return [
      buildSquad({ starters: [null, member] }),
      buildSquad({ id: 'squad-2', bench: [member, ODEGAARD], backupIdsBySlotIndex }),
    ];
  }

  async function saveSquadsWith(player: Player) {
    for (const squad of buildSquadsWith(player)) {
      await storage.squads.saveSquad(squad);
    }
  }

  function loadSquads() {
    return storage.squads.loadSquads(['squad-1', 'squad-2']);
  }

  beforeEach(async () => {
    await saveSquadsWith(SAKA);
    await installPlayers([ODEGAARD]);
  });

  it('becomes one copy that keeps slot, backups, status, override and number', async () => {
    expect(await loadSquads()).toEqual(buildSquadsWith(SAKA_COPY));
  });

  it('is found by search as the copy', async () => {
    expect(await storage.searchIds('saka')).toEqual([SAKA_COPY.id]);
  });

  it('becomes the original again when that returns', async () => {
    await installPlayers([SAKA, ODEGAARD]);

    expect(await loadSquads()).toEqual(buildSquadsWith(SAKA));
  });

  it('is listed once after the original returns', async () => {
    await installPlayers([SAKA, ODEGAARD]);

    expect(await storage.searchIds('saka')).toEqual([SAKA.id]);
  });

  it("keeps the club's name", async () => {
    expect(await storage.players.findPlayer(SAKA_COPY.id)).toMatchObject({ clubName: 'Arsenal' });
  });

  it('gets a new copy after the first one was renamed', async () => {
    await storage.players.saveCustomPlayer(
      updateCustomPlayer(SAKA_COPY, { ...getCustomPlayerFields(SAKA_COPY), name: 'My Cousin' }),
    );
    await installPlayers([SAKA, ODEGAARD]);
    await storage.squads.saveSquad(buildSquad({ starters: [SAKA] }));

    await installPlayers([ODEGAARD]);

    const names = (await loadSquads()).map((squad) => getMembers(squad)[0].player.name);
    expect(names).toEqual(['Bukayo Saka', 'My Cousin']);
  });

  it.each([
    ['Bukayo Saka', { id: SAKA.id }],
    ['My Cousin', { name: 'My Cousin', originalPlayerId: null }],
  ])(
    'classifies a version 1 copy named %s by its fields when the original returns',
    async (name, expectedPlayer) => {
      await storage.players.saveCustomPlayer({ ...SAKA_COPY, name });
      await storage.database.executeBatch([{ sql: 'UPDATE players SET is_edited = NULL' }]);

      await installPlayers([SAKA, ODEGAARD]);

      expect(getMembers((await loadSquads())[0])[0].player).toMatchObject(expectedPlayer);
    },
  );

  it('reuses the edited copy when the original returns and leaves again', async () => {
    const editedCopy = { ...SAKA_COPY, shortName: 'Starboy' };
    await storage.players.saveCustomPlayer(editedCopy);
    await installPlayers([SAKA, ODEGAARD]);
    await saveSquadsWith(SAKA);

    await installPlayers([ODEGAARD]);

    expect(await loadSquads()).toEqual(buildSquadsWith(editedCopy));
  });

  it('appears once in a squad that held both the original and the copy', async () => {
    await storage.players.saveCustomPlayer(SAKA_COPY);
    await installPlayers([SAKA, ODEGAARD]);
    await storage.squads.saveSquad(buildSquad({ starters: [SAKA], bench: [SAKA_COPY] }));

    await installPlayers([ODEGAARD]);

    expect((await loadSquads())[0]).toEqual(buildSquad({ bench: [SAKA_COPY] }));
  });
});
