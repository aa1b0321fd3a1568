import { buildPlayer, buildSquad } from '../../../../test/builders';
import { SAKA } from '../../../../test/fixtures/sampleData';
import type { Player } from '../../../types/player';
import { createCustomCopy } from '../../player/createCustomCopy';
import { matchSentPlayers } from '../matchSentPlayers';
import { encodeSquad, parseSquadCode } from '../squadCode';

const DAVE = buildPlayer({ id: 'id-1', source: 'custom', name: 'Dave Smith' });

function matchPlayers(sentPlayers: Player[], storedPlayers: Player[] = []) {
  const code = encodeSquad(buildSquad({ bench: sentPlayers }));
  return matchSentPlayers(parseSquadCode(code).players, storedPlayers);
}

describe('a database player', () => {
  it("is the receiver's record, even from another database version", () => {
    const newerSaka = { ...SAKA, clubName: 'Chelsea' };

    expect(matchPlayers([SAKA], [newerSaka])).toEqual({ players: [newerSaka], newPlayerIds: [] });
  });

  it('becomes a custom copy with the sent fields when the receiver has no record', () => {
    expect(matchPlayers([SAKA])).toEqual({
      players: [createCustomCopy(SAKA)],
      newPlayerIds: ['copy:saka'],
    });
  });

  it("is the receiver's existing copy", () => {
    const copy = { ...createCustomCopy(SAKA), kitNumber: 77 };

    expect(matchPlayers([SAKA], [copy])).toEqual({ players: [copy], newPlayerIds: [] });
  });

  it("is found from the sender's copy", () => {
    expect(matchPlayers([createCustomCopy(SAKA)], [SAKA]).players).toEqual([SAKA]);
  });

  it('does not overwrite a copy that the receiver has renamed', () => {
    expect(matchPlayers([SAKA], [{ ...DAVE, id: 'copy:saka' }]).newPlayerIds).toEqual([
      'copy:saka:2',
    ]);
  });

  it('is never a custom player with the same id', () => {
    expect(matchPlayers([SAKA], [{ ...DAVE, id: 'saka' }]).players[0].name).toBe(SAKA.name);
  });
});

describe('a custom player', () => {
  it("is the receiver's player of the same name, birth date and nationality", () => {
    const ownDave = { ...DAVE, id: 'id-9', kitNumber: 4 };

    expect(matchPlayers([DAVE], [ownDave])).toEqual({ players: [ownDave], newPlayerIds: [] });
  });

  it("is new when the receiver's namesake has another birth date", () => {
    expect(matchPlayers([DAVE], [{ ...DAVE, birthDate: '1980-01-01' }]).newPlayerIds).toHaveLength(
      1,
    );
  });

  it('is found again after the receiver has renamed it', () => {
    const renamedDave = { ...matchPlayers([DAVE]).players[0], name: 'Big Dave' };

    expect(matchPlayers([DAVE], [renamedDave])).toEqual({
      players: [renamedDave],
      newPlayerIds: [],
    });
  });

  it('stays distinct from a teammate with the same fields', () => {
    expect(matchPlayers([DAVE, { ...DAVE, id: 'id-2' }]).newPlayerIds).toHaveLength(2);
  });

  it('is not duplicated by a second import, even beside such a teammate', () => {
    const teammates = [DAVE, { ...DAVE, id: 'id-2' }];
    const { players } = matchPlayers(teammates);

    expect(matchPlayers(teammates, players)).toEqual({ players, newPlayerIds: [] });
  });
});
