import { classifyBenchMovement } from '../classifyBenchMovement';

it.each([
  ['an upward movement', 0, -10, 'drag'],
  ['a fast diagonal movement', -40, -60, 'drag'],
  ['a fast sideways movement that drifts upward', 60, -10, 'scroll'],
  ['a small movement', 3, -3, 'undecided'],
  ['a downward movement', 0, 30, 'undecided'],
])('classifies %s', (_, translationX, translationY, expectedResult) => {
  expect(classifyBenchMovement(translationX, translationY)).toBe(expectedResult);
});
