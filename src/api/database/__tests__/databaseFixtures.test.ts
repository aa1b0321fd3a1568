import { existsSync, readFileSync } from 'node:fs';
import { DATABASE_VERSION } from '../migrateDatabase';
import { openStorage, type Storage } from './openStorage';

const SCHEMA_VERSIONS = [1, 2];

function getFixturePath(version: number) {
  return `test/fixtures/database-v${version}.sqlite`;
}

it('has a fixture of the current schema version', () => {
  expect(SCHEMA_VERSIONS).toContain(DATABASE_VERSION);
  expect(existsSync(getFixturePath(DATABASE_VERSION))).toBe(true);
});

describe.each(SCHEMA_VERSIONS)('a database of version %i', (version) => {
  let storage: Storage;

  async function loadSquad() {
    const [squad] = await storage.squads.loadSquads(['squad-1']);
    return squad;
  }

  beforeAll(async () => {
    storage = await openStorage(readFileSync(getFixturePath(version)));
  });

  it('keeps the squad', async () => {
    expect(await loadSquad()).toMatchObject({
      name: `الزعيم's "XI" 🏆`,
      formationId: '4-3-3',
      pitchStyleId: 'stripes',
      createdAt: '2026-01-01T12:00:00.000Z',
      benchPlayerIds: ['odegaard', 'custom-1', 'copy:al-dawsari'],
    });
  });

  it('keeps slots and backups', async () => {
    expect((await loadSquad())?.slots.slice(0, 2)).toMatchObject([
      { role: 'GK', playerId: null, backupPlayerIds: [] },
      { role: 'LB', playerId: 'saka', backupPlayerIds: ['odegaard', 'custom-1'] },
    ]);
  });

  it('keeps members and their players', async () => {
    expect((await loadSquad())?.membersById).toMatchObject({
      saka: {
        status: 'injured',
        countAs: 'foreign',
        kitNumber: 0,
        player: { birthDate: '2001-09-05', marketValue: 14_000_000_000, clubName: 'Arsenal' },
      },
      'custom-1': {
        status: 'outgoing',
        player: { source: 'custom', name: `محمد "Mo" O'Neil ⚽`, shortName: 'Mo 🦁' },
      },
      'copy:al-dawsari': { player: { source: 'custom', originalPlayerId: 'al-dawsari' } },
    });
  });

  it('has a departure without a fee for the outgoing member', async () => {
    expect((await loadSquad())?.membersById['custom-1'].transfer).toMatchObject({
      direction: 'out',
      fee: null,
    });
  });

  it('keeps the badge', async () => {
    expect((await loadSquad())?.badge).toEqual({
      id: 'badge-1',
      layout: 'round',
      primary: '#A90432',
      secondary: '#FDB912',
      kitPattern: 'halves',
      photoFileName: 'photo-1.jpg',
      flagCode: 'TUR',
      kitNumber: 10,
      initials: 'İ⚽',
      isUserEdited: true,
    });
  });

  it('keeps the foreign rule', async () => {
    expect((await loadSquad())?.foreignRule).toEqual({
      id: 'rule-1',
      enabled: true,
      homeNation: 'ENG',
      foreignMax: 10,
      youngForeignMax: 4,
      youngThreshold: '2003-01-01',
      exemptNationCodes: [],
      startingForeignMax: null,
      isMatchSheetLimit: false,
      squadMax: null,
      isForeignMaxTradable: false,
      terminology: 'foreign',
    });
  });

  it('keeps the image preferences', async () => {
    expect((await loadSquad())?.imagePrefs).toMatchObject({
      squad: { title: "Fans' choice 🔥", subtitle: '', showAges: true, themeId: '#123456' },
    });
  });

  it('keeps the installed snapshot', async () => {
    const { catalog } = storage;

    expect(await catalog.getDbMeta()).toMatchObject({ version: 'version-2', playerCount: 2 });
    expect(await catalog.listRates()).toEqual([{ currencyCode: 'TRY', unitsPerEuro: 48.5 }]);
    expect(await catalog.findCompetition('saudi')).toMatchObject({ name: 'Saudi Pro League' });
    expect(await catalog.findClub('al-hilal')).toMatchObject({ searchAliases: ['الهلال'] });
  });

  it.each([
    ['ode', 'odegaard'],
    ['محمد', 'custom-1'],
    ['salem', 'copy:al-dawsari'],
  ])('keeps %s in the search index', async (text, expectedId) => {
    expect(await storage.searchIds(text)).toEqual([expectedId]);
  });
});
