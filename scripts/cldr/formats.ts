import * as v from 'valibot';
import { CURRENCY_CODES } from '../../src/data/currencies';
import type { MoneyUnit } from '../../src/engine/formatting/money';
import type { LocaleData } from '../../src/i18n/localeData/types';
import type { LanguageCode } from '../../src/types/settings';
import { readCldrValue, STRING_TABLE_SCHEMA } from './readCldrValue';

const NUMBERS_SCHEMA = v.object({
  minimumGroupingDigits: v.string(),
  'symbols-numberSystem-latn': v.object({
    decimal: v.string(),
    group: v.string(),
    minusSign: v.string(),
  }),
  'percentFormats-numberSystem-latn': v.object({ standard: v.string() }),
  'currencyFormats-numberSystem-latn': v.object({
    standard: v.string(),
    short: v.object({ standard: STRING_TABLE_SCHEMA }),
  }),
});
const CURRENCIES_SCHEMA = v.record(v.string(), STRING_TABLE_SCHEMA);

/** Their narrow symbols name one currency only, unlike $ or kr. */
const NARROW_SYMBOL_CURRENCIES = ['EUR', 'IDR', 'NGN', 'PLN', 'RUB', 'THB', 'TRY', 'UAH'];
const COMPACT_EXPONENTS = [3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14];
/** CLDR's pattern for a magnitude that the language does not abbreviate. */
const UNABBREVIATED_PATTERN = '0';

/** Reduces a CLDR number pattern to its positive form, with # in place of the digits. */
function simplifyPattern(pattern: string): string {
  return pattern
    .replace(/;.*/, '')
    .replace(/[#,]*0+(\.0+)?/, '#')
    .replaceAll("'", '');
}

function buildMoneyUnits(
  standardPattern: string,
  compactPatterns: Record<string, string>,
): MoneyUnit[] {
  const units = [{ minAmount: 0, divisor: 1, pattern: simplifyPattern(standardPattern) }];
  for (const exponent of COMPACT_EXPONENTS) {
    const minAmount = 10 ** exponent;
    const pattern = compactPatterns[`${minAmount}-count-other`] ?? UNABBREVIATED_PATTERN;
    const integerDigitCount = /0+/.exec(pattern)?.[0].length ?? 1;
    const divisor = 10 ** (exponent - integerDigitCount + 1);
    if (pattern !== UNABBREVIATED_PATTERN && divisor !== units.at(-1)?.divisor) {
      units.push({ minAmount, divisor, pattern: simplifyPattern(pattern) });
    }
  }
  return units;
}

function buildCurrencies(language: LanguageCode): LocaleData['currencies'] {
  const currencies = readCldrValue(
    `cldr-numbers-full/main/${language}/currencies.json`,
    ['main', language, 'numbers', 'currencies'],
    CURRENCIES_SCHEMA,
  );
  return Object.fromEntries(
    CURRENCY_CODES.map((code) => {
      const currency = currencies[code] ?? {};
      const symbolKey = NARROW_SYMBOL_CURRENCIES.includes(code) ? 'symbol-alt-narrow' : 'symbol';
      return [code, { name: currency.displayName ?? code, symbol: currency[symbolKey] ?? code }];
    }),
  );
}

// Dates and units come from the CLDR data in Node's Intl.

function getIntlLocale(language: LanguageCode): string {
  return `${language === 'en' ? 'en-GB' : language}-u-ca-gregory-nu-latn`;
}

function buildUnitPattern(language: LanguageCode, unit: string): string {
  return new Intl.NumberFormat(getIntlLocale(language), { style: 'unit', unit })
    .format(182)
    .replace('182', '#');
}

function buildDatePatterns(language: LanguageCode): string[] {
  const dateFormat = new Intl.DateTimeFormat(getIntlLocale(language), {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return Array.from({ length: 12 }, (_, monthIndex) =>
    dateFormat
      .format(new Date(2003, monthIndex, 28))
      .replace('2003', '{year}')
      .replace('28', '{day}'),
  );
}

export function buildFormats(language: LanguageCode): Omit<LocaleData, 'nationNames'> {
  const numbers = readCldrValue(
    `cldr-numbers-full/main/${language}/numbers.json`,
    ['main', language, 'numbers'],
    NUMBERS_SCHEMA,
  );
  const currencyFormats = numbers['currencyFormats-numberSystem-latn'];
  const symbols = numbers['symbols-numberSystem-latn'];
  return {
    currencies: buildCurrencies(language),
    numberSymbols: {
      ...symbols,
      // Most languages have a hyphen in CLDR. Differences and the transfer chip use U+2212.
      minusSign: symbols.minusSign.replace('-', '−'),
      minGroupedValue: 10 ** (Number(numbers.minimumGroupingDigits) + 2),
    },
    moneyUnits: buildMoneyUnits(currencyFormats.standard, currencyFormats.short.standard),
    patterns: {
      percent: simplifyPattern(numbers['percentFormats-numberSystem-latn'].standard),
      centimeter: buildUnitPattern(language, 'centimeter'),
      kilobyte: buildUnitPattern(language, 'kilobyte'),
      megabyte: buildUnitPattern(language, 'megabyte'),
    },
    datePatterns: buildDatePatterns(language),
  };
}
