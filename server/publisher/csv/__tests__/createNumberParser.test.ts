import fc from 'fast-check';
import { createNumberParser, parseEuroCents } from '../createNumberParser';

function parseInColumn(cell: string, otherCells: string[] = []) {
  return createNumberParser([cell, ...otherCells])(cell);
}

it.each([
  ['48.5', 48.5],
  ['48,5', 48.5],
  ['0,865', 0.865],
  ['186.0', 186],
  ['190 cm', 190],
  ['75,000,000', 75_000_000],
  ['75.000.000', 75_000_000],
  ['75 000 000', 75_000_000],
  ["75'000'000", 75_000_000],
  ['7,50,00,000', 75_000_000],
  ['€75,000,000.00', 75_000_000],
  ['75.000.000,00 €', 75_000_000],
  ['7,5E+07', 75_000_000],
])('reads %s as %d', (cell, expectedValue) => {
  expect(parseInColumn(cell)).toBe(expectedValue);
});

it.each(['about 191', '#DIV/0!', '1,2,3', '75m', '0x10', '€', '.'])('rejects %s', (cell) => {
  expect(() => parseInColumn(cell)).toThrow('must be a number');
});

it('rejects a value that is ambiguous when no other cell determines the separator', () => {
  expect(() => parseInColumn('1,173', ['1', '20'])).toThrow('is ambiguous (1173 or 1.173)');
});

it('reads 1,173 as a fraction in a column with decimal commas', () => {
  expect(parseInColumn('1,173', ['48,5', '19300'])).toBe(1.173);
});

it('reads 500.000 as grouped digits in a column with grouped digits', () => {
  expect(parseInColumn('500.000', ['75.000.000'])).toBe(500_000);
});

it('rejects 1,173 in a column with decimal points and no digit grouping', () => {
  expect(() => parseInColumn('1,173', ['48.5', '19300'])).toThrow('is ambiguous');
});

it('rejects an ambiguous value in a column with both separators', () => {
  expect(() => parseInColumn('1,173', ['48.5', '4,26'])).toThrow('is ambiguous');
});

it('reads any integer from a column formatted for one locale', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'tr-TR', 'en-IN');
  fc.assert(
    fc.property(fc.nat(), locales, (value, locale) => {
      const otherCell = (75_000_000).toLocaleString(locale);
      expect(parseInColumn(value.toLocaleString(locale), [otherCell])).toBe(value);
    }),
    { seed: 1 },
  );
});

it.each(['500000', '500.000', '500,000', '€500,000.00', '500.000,00 €'])(
  'reads the amount %s as 50,000,000 cents',
  (cell) => {
    expect(parseEuroCents(cell)).toBe(50_000_000);
  },
);
