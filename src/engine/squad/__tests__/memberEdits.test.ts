import { buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import {
  addPlayerToBench,
  addPlayerToSlot,
  removeMember,
  replaceMember,
  setMemberCountAs,
  setMemberKitNumber,
  setMemberStatus,
} from '../memberEdits';
import { replacePlayers } from '../replacePlayers';
import { findMember, getBackupSlotIndexes, getMember } from '../selectors';

const squad = buildSquad({
  starters: buildPlayers(2, 'starter'),
  bench: buildPlayers(2, 'bench'),
  backupIdsBySlotIndex: { 1: ['bench-1'], 4: ['bench-1'] },
});
const newPlayer = buildPlayer({ id: 'new', kitNumber: 9 });
const customCopy = buildPlayer({ id: 'copy', source: 'custom', originalPlayerId: 'bench-1' });

describe('adding a player', () => {
  it("takes the player's kit number", () => {
    expect(getMember(addPlayerToBench(squad, newPlayer), 'new').kitNumber).toBe(9);
  });

  it('fills an empty slot', () => {
    const updatedSquad = addPlayerToSlot(squad, newPlayer, 9);

    expect(updatedSquad.slots[9]?.playerId).toBe('new');
    expect(updatedSquad.benchPlayerIds).toEqual(squad.benchPlayerIds);
  });

  it('starts a player who is already on the bench', () => {
    expect(addPlayerToSlot(squad, buildPlayer({ id: 'bench-2' }), 9).benchPlayerIds).toEqual([
      'bench-1',
    ]);
  });

  it('ignores a player who is already in the squad', () => {
    expect(addPlayerToBench(squad, buildPlayer({ id: 'starter-1' }))).toBe(squad);
  });

  it('ignores the original of a custom copy in the squad', () => {
    const squadWithCopy = buildSquad({ bench: [customCopy] });

    expect(addPlayerToBench(squadWithCopy, buildPlayer({ id: 'bench-1' }))).toBe(squadWithCopy);
  });
});

describe('removeMember', () => {
  it("empties a starter's slot and keeps its backups", () => {
    expect(removeMember(squad, 'starter-2').slots[1]).toMatchObject({
      playerId: null,
      backupPlayerIds: ['bench-1'],
    });
  });

  it('clears the player from every backup list', () => {
    expect(getBackupSlotIndexes(removeMember(squad, 'bench-1'), 'bench-1')).toEqual([]);
  });

  it('ignores an id that is not a member', () => {
    expect(removeMember(squad, 'unknown')).toBe(squad);
  });
});

describe('replaceMember', () => {
  it("gives the new member the starter's slot", () => {
    expect(replaceMember(squad, 'starter-2', newPlayer).slots[1]?.playerId).toBe('new');
  });

  it('gives the new member the bench index and backup links', () => {
    const updatedSquad = replaceMember(squad, 'bench-1', newPlayer);

    expect(updatedSquad.benchPlayerIds).toEqual(['new', 'bench-2']);
    expect(getBackupSlotIndexes(updatedSquad, 'new')).toEqual([1, 4]);
  });

  it('resets the status and the override', () => {
    const markedSquad = setMemberCountAs(
      setMemberStatus(squad, 'starter-1', 'injured'),
      'starter-1',
      'foreign',
    );

    const updatedSquad = replaceMember(markedSquad, 'starter-1', newPlayer);

    expect(getMember(updatedSquad, 'new')).toMatchObject({ status: 'none', countAs: 'auto' });
  });

  it.each(['none', 'injured'] as const)('removes a replaced player with status %s', (status) => {
    const updatedSquad = replaceMember(
      setMemberStatus(squad, 'starter-1', status),
      'starter-1',
      newPlayer,
    );

    expect(findMember(updatedSquad, 'starter-1')).toBeUndefined();
  });

  it.each(['outgoing', 'outOfSquad'] as const)(
    'benches a replaced player with status %s',
    (status) => {
      const updatedSquad = replaceMember(
        setMemberStatus(squad, 'starter-1', status),
        'starter-1',
        newPlayer,
      );

      expect(updatedSquad.benchPlayerIds).toContain('starter-1');
      expect(getMember(updatedSquad, 'starter-1').status).toBe(status);
    },
  );
});

describe('member fields', () => {
  it('does not move a player when the status changes', () => {
    expect(setMemberStatus(squad, 'starter-1', 'outOfSquad').slots).toBe(squad.slots);
  });

  it('returns the same squad for an unchanged value', () => {
    expect(setMemberCountAs(squad, 'starter-1', 'auto')).toBe(squad);
  });

  it.each([0, 99])('sets kit number %i', (kitNumber) => {
    expect(getMember(setMemberKitNumber(squad, 'bench-1', kitNumber), 'bench-1').kitNumber).toBe(
      kitNumber,
    );
  });

  it.each([-1, 100, 1.5, NaN])('rejects kit number %d', (kitNumber) => {
    expect(() => setMemberKitNumber(squad, 'bench-1', kitNumber)).toThrow(RangeError);
  });
});

describe('replacePlayers', () => {
  const replacements = new Map([['bench-1', customCopy]]);

  it('keeps the bench index and backup links under the new id', () => {
    const updatedSquad = replacePlayers(squad, replacements);

    expect(updatedSquad.benchPlayerIds).toEqual(['copy', 'bench-2']);
    expect(getBackupSlotIndexes(updatedSquad, 'copy')).toEqual([1, 4]);
  });

  it('keeps the status and kit number', () => {
    const markedSquad = setMemberKitNumber(
      setMemberStatus(squad, 'bench-1', 'injured'),
      'bench-1',
      7,
    );

    expect(getMember(replacePlayers(markedSquad, replacements), 'copy')).toMatchObject({
      player: customCopy,
      status: 'injured',
      kitNumber: 7,
    });
  });

  it('returns the same squad when it holds none of the players', () => {
    expect(replacePlayers(squad, new Map([['unknown', newPlayer]]))).toBe(squad);
  });
});
