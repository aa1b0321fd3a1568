import { getPairLayout } from '../getPairLayout';

it.each([
  [320, { width: 284, height: 312 }],
  [360, { width: 324, height: 356 }],
])('stacks full-width pitches in a column of %i pt', (columnWidth, pitchSize) => {
  expect(getPairLayout(columnWidth)).toEqual({ isStacked: true, pitchSize });
});

it('places the pitches side by side in a column of 600 pt', () => {
  expect(getPairLayout(600).isStacked).toBe(false);
});
