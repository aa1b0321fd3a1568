import { buildPlayer, buildSquad } from '../../../../test/builders';
import { ELEVEN_A_SIDE_FORMATIONS } from '../../../data/elevenASideFormations';
import { getFormation } from '../../../data/formations';
import { getRoleLabel } from '../../../data/roles';
import type { Squad } from '../../../types/squad';
import { getSlotRole } from '../../squad/selectors';
import { changeFormation } from '../changeFormation';

/** Each player's id is the role in which they start. */
function buildFullSquad(formationId: string) {
  const starters = getFormation(formationId).slots.map(({ role }) => buildPlayer({ id: role }));
  return buildSquad({ formationId, starters });
}

function getRolesByPlayerId(squad: Squad) {
  return Object.fromEntries(
    squad.slots.map(({ playerId }, index) => [String(playerId), getSlotRole(squad, index)]),
  );
}

describe('between every pair of formations', () => {
  const changes = ELEVEN_A_SIDE_FORMATIONS.flatMap((source) =>
    ELEVEN_A_SIDE_FORMATIONS.map((target) => {
      const squad = changeFormation(buildFullSquad(source.id), target.id);
      const moves = source.slots.map((sourceSlot) => ({
        sourceSlot,
        targetSlot:
          target.slots[squad.slots.findIndex(({ playerId }) => playerId === sourceSlot.role)],
      }));
      return { name: `${source.id} to ${target.id}`, squad, moves };
    }),
  );

  function findViolations(isViolation: (change: (typeof changes)[number]) => boolean) {
    return changes.filter(isViolation).map(({ name }) => name);
  }

  it('keeps all eleven on the pitch', () => {
    expect(findViolations(({ moves }) => moves.some(({ targetSlot }) => !targetSlot))).toEqual([]);
  });

  it('keeps the goalkeeper in goal', () => {
    expect(findViolations(({ squad }) => squad.slots[0]?.playerId !== 'GK')).toEqual([]);
  });

  it('moves nobody to the opposite side', () => {
    const violations = findViolations(({ moves }) =>
      moves.some(
        ({ sourceSlot, targetSlot = sourceSlot }) =>
          (sourceSlot.x - 0.5) * (targetSlot.x - 0.5) < 0,
      ),
    );

    expect(violations).toEqual([]);
  });

  it('never gives a role to another player while its holder loses it', () => {
    const violations = findViolations(({ moves }) => {
      const labelChanges = moves
        .map(({ sourceSlot, targetSlot = sourceSlot }) => ({
          lost: getRoleLabel(sourceSlot.role),
          gained: getRoleLabel(targetSlot.role),
        }))
        .filter(({ lost, gained }) => lost !== gained);
      return labelChanges.some(({ lost }) => labelChanges.some(({ gained }) => gained === lost));
    });

    expect(violations).toEqual([]);
  });
});

it('turns the full-backs of a 4-2-3-1 into the wing-backs of a 5-3-2', () => {
  const squad = changeFormation(buildFullSquad('4-2-3-1'), '5-3-2');

  expect(getRolesByPlayerId(squad)).toMatchObject({ LB: 'LWB', RB: 'RWB' });
});

it('keeps the striker of a 4-2-3-1 up front in a 5-3-2', () => {
  const squad = changeFormation(buildFullSquad('4-2-3-1'), '5-3-2');

  expect(getRolesByPlayerId(squad).ST).toMatch(/^[LR]ST$/);
});

it('fills the back three of a 3-5-2 with the defenders of a 4-4-2', () => {
  const squad = changeFormation(buildFullSquad('4-4-2'), '3-5-2');

  expect(squad.slots.slice(1, 4).filter(({ playerId }) => playerId?.endsWith('B'))).toHaveLength(3);
});

it('moves backups with their slot', () => {
  const squad = buildSquad({
    bench: [buildPlayer({ id: 'a' })],
    backupIdsBySlotIndex: { 4: ['a'] },
  });

  const updatedSquad = changeFormation(squad, '5-3-2');

  const slotIndex = updatedSquad.slots.findIndex((slot) => slot.backupPlayerIds.includes('a'));
  expect(getSlotRole(updatedSquad, slotIndex)).toBe('RWB');
});

it('returns the same squad for its current formation', () => {
  const squad = buildFullSquad('4-3-3');

  expect(changeFormation(squad, '4-3-3')).toBe(squad);
});
