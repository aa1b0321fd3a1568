import { buildPlayers, buildSquad } from '../../../../test/builders';
import { linkBackup, unlinkBackup } from '../backupEdits';
import { getBackupSlotIndexes } from '../selectors';
import { benchPlayer, startPlayer, swapSlotPlayers } from '../slotEdits';

const squad = buildSquad({
  starters: buildPlayers(5, 'starter'),
  bench: buildPlayers(2, 'bench'),
  backupIdsBySlotIndex: { 1: ['bench-1'], 4: ['bench-1'] },
});

describe('swapSlotPlayers', () => {
  it('swaps the players and leaves the backups with their slots', () => {
    expect(swapSlotPlayers(squad, 1, 2).slots.slice(1, 3)).toMatchObject([
      { playerId: 'starter-3', backupPlayerIds: ['bench-1'] },
      { playerId: 'starter-2', backupPlayerIds: [] },
    ]);
  });

  it('moves a player to an empty slot', () => {
    const { slots } = swapSlotPlayers(squad, 2, 9);

    expect([slots[2]?.playerId, slots[9]?.playerId]).toEqual([null, 'starter-3']);
  });

  it('keeps the other slots by reference', () => {
    const { slots } = swapSlotPlayers(squad, 1, 2);

    expect(slots.filter((slot, index) => slot !== squad.slots[index])).toHaveLength(2);
  });

  it('rejects a slot index out of range', () => {
    expect(() => swapSlotPlayers(squad, 0, 11)).toThrow('slotIndex must be 0-10, received 11');
  });
});

describe('startPlayer', () => {
  it('removes the player from every backup list', () => {
    expect(getBackupSlotIndexes(startPlayer(squad, 'bench-1', 1), 'bench-1')).toEqual([]);
  });

  it("gives the previous starter the player's bench index", () => {
    const updatedSquad = startPlayer(squad, 'bench-1', 1);

    expect(updatedSquad.slots[1]?.playerId).toBe('bench-1');
    expect(updatedSquad.benchPlayerIds).toEqual(['starter-2', 'bench-2']);
  });

  it('shortens the bench when the slot is empty', () => {
    expect(startPlayer(squad, 'bench-1', 9).benchPlayerIds).toEqual(['bench-2']);
  });
});

describe('benchPlayer', () => {
  it('moves a starter to the end of the bench', () => {
    const updatedSquad = benchPlayer(squad, 'starter-1');

    expect(updatedSquad.slots[0]?.playerId).toBeNull();
    expect(updatedSquad.benchPlayerIds).toEqual(['bench-1', 'bench-2', 'starter-1']);
  });
});

describe('backups', () => {
  it('links one player to several slots', () => {
    expect(getBackupSlotIndexes(linkBackup(squad, 'bench-1', 7), 'bench-1')).toEqual([1, 4, 7]);
  });

  it('unlinks a player from one slot only', () => {
    expect(getBackupSlotIndexes(unlinkBackup(squad, 'bench-1', 1), 'bench-1')).toEqual([4]);
  });

  it('does not link a starter', () => {
    expect(linkBackup(squad, 'starter-1', 1)).toBe(squad);
  });

  it('does not link a player twice', () => {
    expect(linkBackup(squad, 'bench-1', 1)).toBe(squad);
  });
});
