import { canCreateSquad } from '../squadLimit';

it.each([
  [false, 2, true],
  [false, 3, false],
  [false, 5, false],
  [true, 200, true],
])('with isPro %s and %i squads, canCreateSquad is %s', (isPro, squadCount, expected) => {
  expect(canCreateSquad(isPro, squadCount)).toBe(expected);
});
