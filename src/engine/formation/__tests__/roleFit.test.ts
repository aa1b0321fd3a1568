import { getRoleFitCost, MAX_NATURAL_FIT_COST } from '../roleFit';

const leftBack = { position: 'DF', roles: ['LB', 'CB'] } as const;

it("returns 0 for the player's first role", () => {
  expect(getRoleFitCost(leftBack, 'LB')).toBe(0);
});

it('ranks a second role, a near role, the other flank and a far role in that order', () => {
  const costs = (['LCB', 'LWB', 'RB', 'ST'] as const).map((role) => getRoleFitCost(leftBack, role));

  expect(costs).toEqual([...new Set(costs)].sort((first, second) => first - second));
});

it('falls back to the position of a player without roles', () => {
  const forward = { position: 'FW', roles: [] } as const;

  expect(getRoleFitCost(forward, 'RW')).toBeLessThan(MAX_NATURAL_FIT_COST);
  expect(getRoleFitCost(forward, 'CB')).toBeGreaterThan(MAX_NATURAL_FIT_COST);
});

it('returns Infinity for an outfield player at GK', () => {
  expect(getRoleFitCost(leftBack, 'GK')).toBe(Infinity);
});

it('returns Infinity for a goalkeeper in an outfield role', () => {
  expect(getRoleFitCost({ position: 'GK', roles: ['GK'] }, 'CB')).toBe(Infinity);
});
