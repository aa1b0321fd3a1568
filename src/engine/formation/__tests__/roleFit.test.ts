import { getRoleFitCost, MAX_NATURAL_FIT_COST } from '../roleFit';

const leftBack = { position: 'DF', roles: ['LB', 'CB'] } as const;

it("costs nothing in the player's best role", () => {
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

it('rules out an outfield player in goal', () => {
  expect(getRoleFitCost(leftBack, 'GK')).toBe(Infinity);
});

it('rules out a goalkeeper outside the goal', () => {
  expect(getRoleFitCost({ position: 'GK', roles: ['GK'] }, 'CB')).toBe(Infinity);
});
