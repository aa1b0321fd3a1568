import fc from 'fast-check';

import { LANGUAGE_CODES, type LanguageCode } from '../../types/settings';
import { createFormatters } from '../createFormatters';

function createEuroFormatters(language: LanguageCode) {
  return createFormatters({ language, units: 'metric', currency: 'EUR', rates: [] });
}

function toEuros(amount: number) {
  return { cents: amount * 100, currencyCode: 'EUR' };
}

it.each<[LanguageCode, string, number]>([
  ['en', '12.5m', 12_500_000],
  ['en', '12,5 M', 12_500_000],
  ['en', '750k', 750_000],
  ['en', '12500000', 12_500_000],
  ['en', '€4.1m', 4_100_000],
  ['en', '12,500', 12_500],
  ['en', '12.500.000', 12_500_000],
  ['en', '1.125m', 1_125_000],
  ['en', '0', 0],
  ['de', '12.5m', 12_500_000],
  ['de', '12,5 Mio.', 12_500_000],
  ['de', '12.500', 12_500],
  ['fr', '12 500 000', 12_500_000],
  ['ar', '١٢٫٥ مليون', 12_500_000],
  ['ar', '١٢٬٥٠٠٬٠٠٠', 12_500_000],
  ['ja', '1250万', 12_500_000],
])('in %s reads "%s" as %d', (language, text, amount) => {
  expect(createEuroFormatters(language).parseMoneyInput(text, 'EUR').money).toEqual(
    toEuros(amount),
  );
});

it.each<[LanguageCode, string, string]>([
  ['en', '12.5', 'noUnit'],
  ['en', '1,250m', 'ambiguous'],
  ['en', '12.500', 'ambiguous'],
  ['de', '1.250m', 'ambiguous'],
  ['tr', '5b', 'ambiguous'],
  ['id', '5m', 'ambiguous'],
  ['en', '-5m', 'invalid'],
  ['en', '5x', 'invalid'],
  ['en', '1.2.3m', 'invalid'],
  ['en', '$5m', 'invalid'],
  ['en', 'm', 'invalid'],
  ['en', '99999999b', 'tooLarge'],
])('in %s rejects "%s" with %s', (language, text, error) => {
  expect(createEuroFormatters(language).parseMoneyInput(text, 'EUR')).toEqual({
    money: null,
    error,
  });
});

it('reads blank text as no amount', () => {
  expect(createEuroFormatters('en').parseMoneyInput(' ', 'EUR')).toEqual({
    money: null,
    error: null,
  });
});

it.each([
  [12_250_000, '€12.25M'],
  [12_345_678, '€12,345,678'],
  [-750_000, '−€750K'],
  [0, '€0'],
])('formats %d without rounding as %s', (amount, expected) => {
  expect(createEuroFormatters('en').formatExactMoney(toEuros(amount))).toBe(expected);
});

it.each(LANGUAGE_CODES)('in %s parses the output of formatMoneyInput', (language) => {
  const { formatMoneyInput, parseMoneyInput } = createEuroFormatters(language);

  fc.assert(
    fc.property(fc.nat(99_999), fc.nat(7), (digits, exponent) => {
      const money = toEuros(digits * 10 ** exponent);
      expect(parseMoneyInput(formatMoneyInput(money), 'EUR').money).toEqual(money);
    }),
    { seed: 1, numRuns: 100 },
  );
});
