import { buildPlayer, buildSquad } from '../../../../test/builders';
import { ELEVEN_A_SIDE_FORMATIONS } from '../../../data/elevenASideFormations';
import { getFormation } from '../../../data/formations';
import { getRolePosition } from '../../../data/roles';
import type { RoleLabel, SlotRole } from '../../../types/formation';
import { POSITIONS } from '../../../types/player';
import type { Squad } from '../../../types/squad';
import { getSlotRole } from '../../squad/selectors';
import { changeFormation, resetShape } from '../changeFormation';
import { moveSlot } from '../moveSlot';

/** Each player's id is the role in which they start. */
function buildFullSquad(formationId: string, rolesById: Record<string, RoleLabel[]> = {}) {
  const starters = getFormation(formationId).slots.map(({ role }) =>
    buildPlayer({ id: role, roles: rolesById[role] ?? [] }),
  );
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

  it('assigns every starter to a slot', () => {
    expect(findViolations(({ moves }) => moves.some(({ targetSlot }) => !targetSlot))).toEqual([]);
  });

  it('keeps the goalkeeper in slot 0', () => {
    expect(findViolations(({ squad }) => squad.slots[0]?.playerId !== 'GK')).toEqual([]);
  });

  it('moves no player to the opposite side', () => {
    const violations = findViolations(({ moves }) =>
      moves.some(
        ({ sourceSlot, targetSlot = sourceSlot }) =>
          (sourceSlot.x - 0.5) * (targetSlot.x - 0.5) < 0,
      ),
    );

    expect(violations).toEqual([]);
  });
});

describe('from a 4-4-2', () => {
  function getRolesAfterChange(formationId: string, rolesById?: Record<string, RoleLabel[]>) {
    return getRolesByPlayerId(changeFormation(buildFullSquad('4-4-2', rolesById), formationId));
  }

  it('puts a central midfielder at DM in a 3-5-2', () => {
    const { LCM, RCM } = getRolesAfterChange('3-5-2');

    expect([LCM, RCM]).toContain('DM');
  });

  it('moves LCM to DM and LST to LCM in a 4-1-4-1', () => {
    expect(getRolesAfterChange('4-1-4-1')).toMatchObject({ LCM: 'DM', LST: 'LCM' });
  });

  it('moves no player more than one line in a 5-4-1', () => {
    const getLineIndex = (role: string) => POSITIONS.indexOf(getRolePosition(role as SlotRole));

    const lineDistances = Object.entries(getRolesAfterChange('5-4-1')).map(
      ([sourceRole, targetRole]) => Math.abs(getLineIndex(sourceRole) - getLineIndex(targetRole)),
    );

    expect(Math.max(...lineDistances)).toBe(1);
  });

  it('moves the right-back to RM and the right midfielder to RW in a 3-4-3', () => {
    expect(getRolesAfterChange('3-4-3')).toMatchObject({ RB: 'RM', RM: 'RW' });
  });

  it.each(['LCM', 'RCM'])('puts the %s at DM in a 4-1-4-1 when that is his role', (playerId) => {
    expect(getRolesAfterChange('4-1-4-1', { [playerId]: ['DM'] })[playerId]).toBe('DM');
  });

  it('keeps the assigned roles of two players whose own roles are swapped', () => {
    const roles = getRolesAfterChange('4-4-1-1', { LM: ['LB'], LB: ['LM'] });

    expect(roles).toMatchObject({ LM: 'LM', LB: 'LB' });
  });

  it('benches four players for seven a side', () => {
    expect(changeFormation(buildFullSquad('4-4-2'), '2-3-1').benchPlayerIds).toHaveLength(4);
  });
});

it('returns every moved slot to the template on a reset', () => {
  const squad = buildFullSquad('4-3-3');
  const movedSquad = moveSlot(moveSlot(squad, 1, { x: 0.1, y: 0.55 }), 9, { x: 0.5, y: 0.25 });

  expect(resetShape(movedSquad)).toEqual(squad);
});

it('turns the full-backs of a 4-2-3-1 into the wing-backs of a 5-3-2', () => {
  const squad = changeFormation(buildFullSquad('4-2-3-1'), '5-3-2');

  expect(getRolesByPlayerId(squad)).toMatchObject({ LB: 'LWB', RB: 'RWB' });
});

it('keeps the striker of a 4-2-3-1 at LST or RST in a 5-3-2', () => {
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
