import { FIXTURE_DIRECTORY } from '../../../../server/__tests__/fixtureFiles';
import { buildSnapshot } from '../../../../server/publisher/buildSnapshot';
import { yieldToEventLoop } from '../../yieldToEventLoop';
import { parseSnapshot, parseSnapshotVersion } from '../parseResponse';

jest.mock('../../yieldToEventLoop', () => ({
  yieldToEventLoop: jest.fn(jest.requireActual('../../yieldToEventLoop').yieldToEventLoop),
}));

const snapshot = buildSnapshot(FIXTURE_DIRECTORY);

function parseChangedSnapshot(changes: object) {
  return parseSnapshot(JSON.stringify({ ...snapshot, ...changes }));
}

function changeEveryRow(rows: readonly object[], changes: object) {
  return rows.map((row) => ({ ...row, ...changes }));
}

describe('parseSnapshot', () => {
  it('drops unknown fields', async () => {
    const parsedSnapshot = await parseChangedSnapshot({
      managers: [],
      clubs: changeEveryRow(snapshot.clubs, { stadium: 'Arena' }),
      players: changeEveryRow(snapshot.players, { foot: 'left' }),
    });

    expect(parsedSnapshot).toEqual(snapshot);
  });

  it('replaces an unknown kit pattern with a solid kit', async () => {
    const clubs = changeEveryRow(snapshot.clubs, { kitPattern: 'tartan' });

    expect((await parseChangedSnapshot({ clubs })).clubs[0]?.kitPattern).toBe('solid');
  });

  it('drops the line-up of an unknown formation', async () => {
    const lastLineup = [{ slotRole: 'LIBERO', playerId: 'keeper' }];
    const clubs = changeEveryRow(snapshot.clubs, { formationId: '1-1-8', lastLineup });

    expect((await parseChangedSnapshot({ clubs })).clubs[0]).toMatchObject({
      formationId: null,
      lastLineup: [],
    });
  });

  describe.each([{ nationalityCode: 'XYZ' }, { position: 'LIBERO' }])(
    'with a starter of %j',
    (changes) => {
      const players = snapshot.players.map((player) =>
        player.id === 'keeper' ? { ...player, ...changes } : player,
      );

      it('drops only that player', async () => {
        expect((await parseChangedSnapshot({ players })).players).toEqual(
          snapshot.players.filter(({ id }) => id !== 'keeper'),
        );
      });

      it('keeps the other entries of lastLineup and members', async () => {
        const { clubs, nationalTeams } = await parseChangedSnapshot({ players });

        expect(clubs[0]?.lastLineup).toEqual(snapshot.clubs[0]?.lastLineup.slice(1));
        expect(nationalTeams[0]).toMatchObject({
          lastLineup: snapshot.nationalTeams[0]?.lastLineup.slice(1),
          members: snapshot.nationalTeams[0]?.members.slice(1),
        });
      });
    },
  );

  it('rejects a snapshot in which every player is unsupported', async () => {
    const players = changeEveryRow(snapshot.players, { position: 'LIBERO' });

    await expect(parseChangedSnapshot({ players })).rejects.toMatchObject({
      reason: 'invalidResponse',
    });
  });

  it.each([
    ['roles', ['CF', 'ST'], ['ST']],
    ['secondNationalityCode', 'XYZ', null],
    ['domesticNationCodes', ['XYZ', 'ENG'], ['ENG']],
    ['localNames', { hi: 'बेलो', ru: 'Белло' }, { ru: 'Белло' }],
  ])("drops the unknown values of a player's %s", async (field, value, expectedValue) => {
    const players = changeEveryRow(snapshot.players, { [field]: value });

    expect((await parseChangedSnapshot({ players })).players[0]).toHaveProperty(
      field,
      expectedValue,
    );
  });

  it('drops the national team of an unknown nation', async () => {
    const nationalTeams = changeEveryRow(snapshot.nationalTeams, { countryCode: 'XYZ' });

    expect((await parseChangedSnapshot({ nationalTeams })).nationalTeams).toEqual([]);
  });

  it('rejects a national team whose players are not in the snapshot', async () => {
    const nationalTeams = snapshot.nationalTeams.map((team) => ({
      ...team,
      members: [...team.members, { playerId: 'nobody', kitNumber: null }],
    }));

    await expect(parseChangedSnapshot({ nationalTeams })).rejects.toThrow('the id of a player');
  });

  it('reports a newer schemaVersion whatever its shape', async () => {
    await expect(parseSnapshot('{"schemaVersion":2}')).rejects.toMatchObject({
      reason: 'newerSchema',
    });
  });

  it.each(['', 'null', '[]', '{"schemaVersion":1}'])('rejects the body "%s"', async (text) => {
    await expect(parseSnapshot(text)).rejects.toMatchObject({ reason: 'invalidResponse' });
  });

  it.each([
    { id: 'custom:1' },
    { id: '__proto__' },
    { id: 'constructor' },
    { name: '' },
    { nationalityCode: null },
    { birthDate: '2003-02-29' },
    { marketValue: 1.5 },
    { kitNumber: 100 },
    { clubId: 'west' },
    { id: 'keeper' },
  ])('rejects a player with %j', async (changes) => {
    const players = [...snapshot.players, { ...snapshot.players[0], id: 'newcomer', ...changes }];

    await expect(parseChangedSnapshot({ players })).rejects.toMatchObject({
      reason: 'invalidResponse',
    });
  });

  it('rejects a snapshot without players', async () => {
    await expect(parseChangedSnapshot({ clubs: [], players: [] })).rejects.toMatchObject({
      reason: 'invalidResponse',
    });
  });

  it('yields to the event loop at least every 500 players', async () => {
    const yieldSpy = jest.mocked(yieldToEventLoop).mockClear();
    const extraPlayers = Array.from({ length: 5000 }, (_, index) => ({
      ...snapshot.players[0],
      id: `reserve-${index}`,
    }));

    await parseChangedSnapshot({ players: [...snapshot.players, ...extraPlayers] });

    expect(yieldSpy.mock.calls.length).toBeGreaterThanOrEqual(10);
  });
});

describe('parseSnapshotVersion', () => {
  it('drops unknown fields', () => {
    expect(parseSnapshotVersion('{"version":"a1","sizeBytes":5,"notes":""}')).toEqual({
      version: 'a1',
      sizeBytes: 5,
    });
  });

  it.each(['{"version":"../a","sizeBytes":5}', '{"version":"a","sizeBytes":0}', '<html>'])(
    'rejects %s',
    (text) => {
      expect(() => parseSnapshotVersion(text)).toThrow(
        expect.objectContaining({ reason: 'invalidResponse' }) as Error,
      );
    },
  );
});
