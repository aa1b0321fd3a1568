import { buildPlayers, buildPresetRule, buildSquad } from '../../../../test/builders';
import { getImagePrefs } from '../../../engine/squad/imagePrefs';
import { installSnapshot } from '../../../../test/fixtures/installSnapshot';
import {
  buildSampleSnapshot,
  buildSampleSquad,
  ODEGAARD,
  SAKA,
} from '../../../../test/fixtures/sampleData';
import { openSampleStorage, openStorage } from './openStorage';

describe('saveSquad', () => {
  it('stores every field across a restart', async () => {
    const { exportBytes } = await openSampleStorage();

    const { squads } = await openStorage(exportBytes());

    expect(await squads.loadSquads(['squad-1'])).toEqual([buildSampleSquad()]);
  });

  it.each(['premier-league-2025-26', 'j1-league-2025', 'mls-canada-2025'])(
    'stores every value of the rule %s',
    async (presetId) => {
      const { squads } = await openStorage();
      const squad = buildSquad({ foreignRule: buildPresetRule(presetId) });

      await squads.saveSquad(squad);

      expect(await squads.loadSquads([squad.id])).toEqual([squad]);
    },
  );

  it('keeps an empty title distinct from a null one', async () => {
    const { squads } = await openStorage();
    const squad = buildSquad();
    const prefs = { ...getImagePrefs(squad, 'squad'), title: '', subtitle: null };

    await squads.saveSquad({ ...squad, imagePrefs: { ...squad.imagePrefs, squad: prefs } });

    const [storedSquad] = await squads.loadSquads([squad.id]);
    expect(storedSquad?.imagePrefs.squad).toMatchObject({ title: '', subtitle: null });
  });

  it('stores a squad with 300 members', async () => {
    const { database, squads } = await openStorage();
    const players = buildPlayers(300);
    await installSnapshot(database, buildSampleSnapshot(players));
    const squad = buildSquad({
      starters: players.slice(0, 11),
      bench: players.slice(11).reverse(),
    });

    await squads.saveSquad(squad);

    expect(await squads.loadSquads([squad.id])).toEqual([squad]);
  });

  it('replaces the members, backups and rule of the stored squad', async () => {
    const { squads } = await openSampleStorage();
    const updatedSquad = buildSquad({ name: 'Renamed', starters: [ODEGAARD] });

    await squads.saveSquad(updatedSquad);

    expect(await squads.loadSquads(['squad-1'])).toEqual([updatedSquad]);
  });

  it('leaves other squads unchanged', async () => {
    const { squads } = await openSampleStorage();

    await squads.saveSquad(buildSquad({ id: 'squad-2', starters: [SAKA] }));

    expect(await squads.loadSquads(['squad-1'])).toEqual([buildSampleSquad()]);
  });

  it('runs one batch and no query', async () => {
    const { squads, queries, batches } = await openSampleStorage();

    await squads.saveSquad(buildSampleSquad());

    expect([batches.length, queries.length]).toEqual([1, 0]);
  });

  it('scans no table', async () => {
    const { database, squads, batches } = await openSampleStorage();
    await squads.saveSquad(buildSampleSquad());

    const plans = await Promise.all(
      batches
        .flat()
        .map(({ sql }) => database.selectRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`)),
    );

    expect(plans.flat().filter(({ detail }) => /^SCAN [a-z]/.test(detail))).toEqual([]);
  });

  it('rejects a member whose player is not stored and keeps the stored squad', async () => {
    const { squads } = await openSampleStorage();

    const result = squads.saveSquad(buildSquad({ bench: buildPlayers(1, 'unknown') }));

    await expect(result).rejects.toThrow('FOREIGN KEY');
    expect(await squads.loadSquads(['squad-1'])).toEqual([buildSampleSquad()]);
  });
});

describe('loadSquads', () => {
  it('follows the order of the ids and omits unknown ones', async () => {
    const { squads } = await openSampleStorage();
    await squads.saveSquad(buildSampleSquad('squad-2'));

    const loadedSquads = await squads.loadSquads(['squad-2', 'unknown', 'squad-1']);

    expect(loadedSquads).toEqual([buildSampleSquad('squad-2'), buildSampleSquad('squad-1')]);
  });

  it('runs as many queries for 20 squads as for one', async () => {
    const { squads, queries } = await openSampleStorage();
    const ids = Array.from({ length: 20 }, (_, index) => `squad-${index}`);
    await Promise.all(ids.map((id) => squads.saveSquad(buildSampleSquad(id))));
    await squads.loadSquads(['squad-1']);
    const expectedQueryCount = queries.splice(0).length;

    await squads.loadSquads(ids);

    expect(queries).toHaveLength(expectedQueryCount);
  });
});

it('lists squads in creation order, also after the clock was set back', async () => {
  const { squads } = await openStorage();
  await squads.saveSquad(buildSquad({ id: 'c' }));
  await squads.saveSquad(buildSquad({ id: 'b' }));
  await squads.saveSquad(buildSquad({ id: 'backdated', createdAt: '2020-01-01T00:00:00.000Z' }));
  await squads.saveSquad(buildSquad({ id: 'c' }));

  expect((await squads.listSummaries()).map(({ id }) => id)).toEqual(['c', 'b', 'backdated']);
});

it.each([
  'squads',
  'squad_members',
  'squad_slots',
  'slot_backups',
  'badges',
  'foreign_rules',
  'image_prefs',
])('deletes the rows of a squad from %s', async (table) => {
  const { database, squads } = await openSampleStorage();

  await squads.deleteSquad('squad-1');

  expect(await database.selectRows(`SELECT * FROM ${table}`)).toEqual([]);
});

it('lists only the squads that hold a player', async () => {
  const { squads } = await openSampleStorage();
  await squads.saveSquad(buildSquad({ id: 'squad-2', bench: [ODEGAARD] }));

  expect(await squads.listSummariesWithPlayer(SAKA.id)).toEqual([
    { id: 'squad-1', name: buildSampleSquad().name },
  ]);
});

it('lists the photos of the badges that have one', async () => {
  const { squads } = await openSampleStorage();
  await squads.saveSquad(buildSquad({ id: 'squad-2' }));

  expect(await squads.listPhotoFileNames()).toEqual(['photo-1.jpg']);
});
