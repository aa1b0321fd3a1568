import { buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import { removeMember, replaceMember, setCaptain } from '../memberEdits';
import { benchPlayer } from '../slotEdits';

const squad = buildSquad({ starters: buildPlayers(2), captainId: 'player-1' });

it('replaces the previous captain', () => {
  expect(setCaptain(squad, 'player-2').captainId).toBe('player-2');
});

it('clears the captain', () => {
  expect(setCaptain(squad, null).captainId).toBeNull();
});

it('ignores a player who is not a member', () => {
  expect(setCaptain(squad, 'unknown')).toBe(squad);
});

it('keeps a benched captain', () => {
  expect(benchPlayer(squad, 'player-1').captainId).toBe('player-1');
});

it('has no captain after the captain is removed', () => {
  expect(removeMember(squad, 'player-1').captainId).toBeNull();
});

it('has no captain after the captain is replaced', () => {
  expect(replaceMember(squad, 'player-1', buildPlayer({ id: 'newcomer' })).captainId).toBeNull();
});
