import { sortSlotIndexes } from '../sortSlotIndexes';

it('orders the lines from the goalkeeper to the attack', () => {
  const slots = [
    { role: 'ST', x: 0.5, y: 0.1 },
    { role: 'GK', x: 0.5, y: 0.9 },
    { role: 'CM', x: 0.5, y: 0.5 },
  ] as const;

  expect(sortSlotIndexes(slots)).toEqual([1, 2, 0]);
});

it('orders a staggered line from left to right', () => {
  const slots = [
    { role: 'RST', x: 0.7, y: 0.12 },
    { role: 'RW', x: 0.85, y: 0.28 },
    { role: 'LST', x: 0.5, y: 0.09 },
  ] as const;

  expect(sortSlotIndexes(slots)).toEqual([2, 0, 1]);
});
