import { CURRENCY_CODES } from '../../data/currencies';
import { LANGUAGE_CODES } from '../../types/settings';
import { createFormatters, type FormatterOptions } from '../createFormatters';

function buildFormatters(overrides: Partial<FormatterOptions> = {}) {
  const rates = [
    { currencyCode: 'TRY', unitsPerEuro: 50 },
    { currencyCode: 'SAR', unitsPerEuro: 4 },
    { currencyCode: 'USD', unitsPerEuro: 2 },
  ];
  return createFormatters({
    language: 'en',
    units: 'metric',
    currency: 'EUR',
    rates,
    ...overrides,
  });
}

function replaceNoBreakSpaces(text: string) {
  return text.replace(/[\u00a0\u202f]/g, ' ');
}

it.each([
  ['en', 'EUR', 0, '€0'],
  ['en', 'EUR', 900_000, '€900K'],
  ['en', 'EUR', 999_960, '€1M'],
  ['en', 'EUR', 9_500_000, '€9.5M'],
  ['en', 'EUR', 14_000_000, '€14M'],
  ['en', 'EUR', 184_400_000, '€184M'],
  ['en', 'EUR', 999_600_000, '€1B'],
  ['en', 'EUR', 1_160_000_000, '€1.16B'],
  ['en', 'EUR', 1_200_000_000, '€1.2B'],
  ['en', 'EUR', 1_243_000_000, '€1.24B'],
  ['en', 'EUR', 12_430_000_000, '€12.4B'],
  ['en', 'EUR', -14_000_000, '−€14M'],
  ['en', 'USD', 7_000_000, '$14M'],
  ['en', 'SAR', 1_000_000, 'SAR 4M'],
  ['en', 'JPY', 1_000_000, '€1M'],
  ['de', 'EUR', 14_000_000, '14 Mio. €'],
  ['de', 'EUR', 900_000, '900.000 €'],
  ['es', 'EUR', 1_200_000_000, '1200 M €'],
  ['ja', 'EUR', 14_000_000, '€1400万'],
  ['tr', 'TRY', 75_000_000, '₺3,75 Mr'],
] as const)('in %s and %s, formats %i euros as %s', (language, currency, euros, expectedText) => {
  expect(
    replaceNoBreakSpaces(buildFormatters({ language, currency }).formatMoney(euros * 100)),
  ).toBe(expectedText);
});

it.each([
  ['metric', 182, '182 cm'],
  ['imperial', 182, '6′0″'],
  ['imperial', 175, '5′9″'],
] as const)('in %s units, formats %i cm as %s', (units, heightCm, expectedText) => {
  expect(buildFormatters({ units }).formatHeight(heightCm)).toBe(expectedText);
});

it.each([
  ['en', '1 Jan 2003'],
  ['tr', '1 Oca 2003'],
  ['ja', '2003年1月1日'],
  ['th', '1 ม.ค. 2003'],
  ['ar', '1 يناير 2003'],
] as const)('formats a Gregorian date in %s as %s', (language, expectedText) => {
  expect(buildFormatters({ language }).formatDate('2003-01-01')).toBe(expectedText);
});

it('groups digits as the language does', () => {
  expect(buildFormatters({ language: 'de' }).formatInteger(1_234_567)).toBe('1.234.567');
});

it.each([
  [26, '26,0'],
  [-1.26, '−1,3'],
  [-0.01, '0,0'],
])('formats the decimal %d in German as %s', (value, expectedText) => {
  expect(buildFormatters({ language: 'de' }).formatDecimal(value)).toBe(expectedText);
});

it('puts the percent sign first in Turkish', () => {
  expect(buildFormatters({ language: 'tr' }).formatPercent(0.42)).toBe('%42');
});

it.each([
  [640_000, '640 kB'],
  [1_260_000, '1.3 MB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(buildFormatters().formatFileSize(byteCount)).toBe(expectedText);
});

it.each(LANGUAGE_CODES)('uses Latin digits and leaves no placeholder in %s', (language) => {
  const formatters = buildFormatters({ language });
  const texts = [
    formatters.formatMoney(1_400_000_000),
    formatters.formatHeight(182),
    formatters.formatDate('2003-12-31'),
    formatters.formatPercent(0.5),
    formatters.formatFileSize(2_000_000),
  ];

  expect(texts.filter((text) => !/\d/.test(text) || /[#¤{}]/.test(text))).toEqual([]);
});

it.each(LANGUAGE_CODES)('names every currency in %s', (language) => {
  const { getCurrencyName } = buildFormatters({ language });

  expect(CURRENCY_CODES.filter((code) => getCurrencyName(code) === code)).toEqual([]);
});
