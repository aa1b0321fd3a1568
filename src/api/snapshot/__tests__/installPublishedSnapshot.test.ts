import { readFileSync } from 'node:fs';
import path from 'node:path';
import { FIXTURE_DIRECTORY, RELEASE_DIRECTORY } from '../../../../server/__tests__/fixtureFiles';
import { buildSnapshot } from '../../../../server/publisher/buildSnapshot';
import { serializeSnapshot } from '../../../../server/snapshotJson';
import { installSnapshot } from '../../../../test/fixtures/installSnapshot';
import { openStorage, type Storage } from '../../database/__tests__/openStorage';
import { parseSnapshot } from '../parseResponse';

let storage: Storage;

async function installText(text: string) {
  storage = await openStorage();
  await installSnapshot(storage.database, await parseSnapshot(text));
}

describe('a snapshot of release 1.0', () => {
  beforeAll(() => installText(readFileSync(path.join(RELEASE_DIRECTORY, 'snapshot.json'), 'utf8')));

  it('installs players with empty new fields', async () => {
    expect(await storage.players.findPlayer('victor-osimhen')).toMatchObject({
      name: 'Victor Osimhen',
      clubName: 'Galatasaray',
      roles: [],
      localNames: {},
      localShortNames: {},
      searchAliases: [],
      secondNationalityCode: null,
      domesticNationCodes: [],
      isUnregistered: false,
    });
  });

  it('installs line-ups', async () => {
    expect((await storage.catalog.findClub('galatasaray'))?.lastLineup).toHaveLength(11);
  });

  it('installs no national teams', async () => {
    expect(await storage.catalog.listNationalTeams()).toEqual([]);
  });
});

describe('a snapshot with every new column', () => {
  const snapshot = buildSnapshot(FIXTURE_DIRECTORY);

  beforeAll(() => installText(serializeSnapshot(snapshot)));

  it('installs every field of a player', async () => {
    expect(await storage.players.findPlayer('striker')).toMatchObject({ ...snapshot.players[0] });
  });

  it('installs every field of a club', async () => {
    expect(await storage.catalog.findClub('north')).toEqual(snapshot.clubs[0]);
  });

  it('installs every field of a competition', async () => {
    expect(await storage.catalog.listCompetitions()).toMatchObject(snapshot.competitions);
  });

  it('installs national teams', async () => {
    expect(await storage.catalog.listNationalTeams()).toEqual(snapshot.nationalTeams);
  });
});
