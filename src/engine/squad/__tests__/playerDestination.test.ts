import { buildPlayers, buildSquad } from '../../../../test/builders';
import { findNextDestination } from '../playerDestination';

describe('findNextDestination', () => {
  const [first, second] = buildPlayers(2);
  const squad = buildSquad({ formationId: '2-2', starters: [null, null, first, null, second] });

  it('skips filled slots', () => {
    expect(findNextDestination(squad, { kind: 'slot', slotIndex: 1 })).toEqual({
      kind: 'slot',
      slotIndex: 3,
    });
  });

  it('wraps to the first empty slot', () => {
    expect(findNextDestination(squad, { kind: 'slot', slotIndex: 3 })).toEqual({
      kind: 'slot',
      slotIndex: 0,
    });
  });

  it('finds none after a replacement', () => {
    expect(findNextDestination(squad, { kind: 'replace', playerId: first.id })).toBeNull();
  });
});
