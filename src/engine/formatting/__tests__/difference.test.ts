import { formatDifference } from '../difference';

it('puts the sign before the currency symbol', () => {
  expect(formatDifference(-5, (value) => `€${value}M`, 'ltr')).toBe('−€5M');
});

it('keeps the sign beside the digits in right-to-left text', () => {
  expect(formatDifference(41.5, (value) => `${value} مليون`, 'rtl')).toBe(
    '\u2066+41.5\u2069 مليون',
  );
});

it.each([null, 0, 0.04])('returns null for %s', (difference) => {
  expect(formatDifference(difference, (value) => value.toFixed(1), 'ltr')).toBeNull();
});
