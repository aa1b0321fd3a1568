import fc from 'fast-check';
import { buildMember, buildPlayer, buildRule, buildSquad } from '../../../../test/builders';
import { getRolePosition } from '../../../data/roles';
import { ROLE_LABELS, type RoleLabel, type SlotRole } from '../../../types/formation';
import type { Player } from '../../../types/player';
import type { Squad } from '../../../types/squad';
import { findLimit, getQuotaSummary } from '../../quota/quotaSummary';
import { fillEmptySlots } from '../fillEmptySlots';
import { getMembers } from '../selectors';

function buildRolePlayer(id: string, role: RoleLabel, overrides: Partial<Player> = {}) {
  return buildPlayer({ id, position: getRolePosition(role), roles: [role], ...overrides });
}

function getStarterId(squad: Squad, role: SlotRole) {
  return squad.slots.find((slot) => slot.role === role)?.playerId;
}

it('starts each player in the slot of his role', () => {
  const roles = ['ST', 'RB', 'GK', 'LW'] as const;

  const squad = fillEmptySlots(
    buildSquad({ formationId: '4-3-3', bench: roles.map((role) => buildRolePlayer(role, role)) }),
  );

  expect(roles.map((role) => getStarterId(squad, role))).toEqual(roles);
});

it('prefers the more valuable of two players with one role', () => {
  const bench = [
    buildRolePlayer('cheap', 'GK', { marketValue: 100_000_000 }),
    buildRolePlayer('valuable', 'GK', { marketValue: 900_000_000 }),
  ];

  expect(getStarterId(fillEmptySlots(buildSquad({ bench })), 'GK')).toBe('valuable');
});

it.each(['injured', 'outgoing', 'outOfSquad'] as const)('omits a player who is %s', (status) => {
  const squad = buildSquad({ bench: [buildMember({ status })] });

  expect(fillEmptySlots(squad)).toBe(squad);
});

it('keeps the current starters', () => {
  const squad = buildSquad({
    starters: [buildRolePlayer('starter', 'ST')],
    bench: [buildRolePlayer('goalkeeper', 'GK')],
  });

  expect(fillEmptySlots(squad)).toBe(squad);
});

it('starts the only goalkeeper when startingForeignMax allows one player', () => {
  const squad = buildSquad({
    bench: [
      buildRolePlayer('striker', 'ST', { nationalityCode: 'BRA', marketValue: 9_000_000_000 }),
      buildRolePlayer('goalkeeper', 'GK', { nationalityCode: 'BRA' }),
    ],
    foreignRule: buildRule({ startingForeignMax: 1 }),
  });

  expect(fillEmptySlots(squad).benchPlayerIds).toEqual(['striker']);
});

describe('for any bench', () => {
  const playerArbitrary = fc.record({
    role: fc.constantFrom(...ROLE_LABELS),
    nationalityCode: fc.constantFrom('ENG', 'BRA'),
    marketValue: fc.option(fc.nat(2_000_000_000)),
  });
  const squadArbitrary = fc.array(playerArbitrary, { maxLength: 30, size: 'max' }).map((players) =>
    buildSquad({
      bench: players.map(({ role, ...details }, index) =>
        buildRolePlayer(`player-${index}`, role, details),
      ),
      foreignRule: buildRule({ startingForeignMax: 3 }),
    }),
  );

  function assertForAllSquads(assertSquad: (squad: Squad) => void) {
    fc.assert(fc.property(squadArbitrary, assertSquad), { seed: 1, numRuns: 50 });
  }

  it('respects the limit on starters', () => {
    assertForAllSquads((squad) => {
      expect(findLimit(getQuotaSummary(fillEmptySlots(squad)), 'starters')?.excessCount).toBe(0);
    });
  });

  it('keeps each member exactly once', () => {
    assertForAllSquads((squad) => {
      const playerIds = getMembers(fillEmptySlots(squad)).map(({ player }) => player.id);

      expect(playerIds.sort()).toEqual([...squad.benchPlayerIds].sort());
    });
  });

  it('changes nothing when repeated', () => {
    assertForAllSquads((squad) => {
      const filledSquad = fillEmptySlots(squad);

      expect(fillEmptySlots(filledSquad)).toBe(filledSquad);
    });
  });
});
