import { buildPlayer, buildPlayers, buildSquad } from '../../../test/builders';
import { buildClubSquad, getRealSnapshot } from '../../../test/seedDatabase';
import { FORMATIONS } from '../../data/formations';
import { moveSlot } from '../../engine/formation/moveSlot';
import { removeMember, setMemberStatus } from '../../engine/squad/memberEdits';
import { swapSlotPlayers } from '../../engine/squad/slotEdits';
import { chooseFormation } from '../chooseFormation';

const squad = buildSquad({
  formationId: '4-2-3-1',
  starters: buildPlayers(11),
  bench: [buildPlayer({ id: 'backup' })],
  backupIdsBySlotIndex: { 1: ['backup'] },
});

it('restores every real club after a chain of changes through a smaller formation', () => {
  const clubs = getRealSnapshot().clubs.filter(({ formationId }) => formationId !== null);

  const changedClubs = clubs.filter(({ id }, index) => {
    const clubSquad = buildClubSquad(id);
    const chain = [
      FORMATIONS[index % FORMATIONS.length].id,
      '1-2-1',
      '3-5-2',
      clubSquad.formationId,
    ];
    return JSON.stringify(chain.reduce(chooseFormation, clubSquad)) !== JSON.stringify(clubSquad);
  });

  expect(clubs.length).toBeGreaterThan(100);
  expect(changedClubs).toEqual([]);
});

it('restores the backups of a slot that a smaller formation dropped', () => {
  expect(['2-2', '4-2-3-1'].reduce(chooseFormation, squad)).toEqual(squad);
});

it('restores a shape that the user had made', () => {
  const movedSquad = moveSlot(squad, 1, { x: 0.1, y: 0.5 });

  expect(['5-3-2', '4-2-3-1'].reduce(chooseFormation, movedSquad)).toEqual(movedSquad);
});

it('keeps a status that was set during the chain', () => {
  const injuredSquad = setMemberStatus(chooseFormation(squad, '2-2'), 'player-2', 'injured');

  expect(chooseFormation(injuredSquad, '4-2-3-1').membersById['player-2'].status).toBe('injured');
});

it('keeps a swap that was made during the chain', () => {
  const swappedSquad = swapSlotPlayers(chooseFormation(squad, '3-5-2'), 0, 10);

  expect(chooseFormation(swappedSquad, '4-2-3-1').slots[0]).toEqual(swappedSquad.slots[0]);
});

it('does not restore a benched starter who has left the squad', () => {
  const smallerSquad = removeMember(chooseFormation(squad, '2-2'), 'player-2');

  const { slots } = chooseFormation(smallerSquad, '4-2-3-1');

  expect(slots.map(({ playerId }) => playerId)).not.toContain('player-2');
});
