import { FIXTURE_DIRECTORY } from '../../../../server/__tests__/fixtureFiles';
import { buildSnapshot } from '../../../../server/publisher/buildSnapshot';
import * as eventLoop from '../../yieldToEventLoop';
import { parseSnapshot, parseSnapshotVersion } from '../parseResponse';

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
    { nationalityCode: 'GBR' },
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
    const yieldSpy = jest.spyOn(eventLoop, 'yieldToEventLoop');
    const reserves = Array.from({ length: 5000 }, (_, index) => ({
      ...snapshot.players[0],
      id: `reserve-${index}`,
    }));

    await parseChangedSnapshot({ players: [...snapshot.players, ...reserves] });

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
