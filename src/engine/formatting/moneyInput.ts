import type { Money } from '../../types/transfer';
import { toLatinDigits } from './digits';
import { CENTS_PER_UNIT, formatExactMoney, type MoneyUnit } from './money';
import { formatNumber, type NumberSymbols } from './number';

/**
 * 'noUnit' is an amount such as 12.5, which lacks a unit suffix and is below
 * MIN_AMOUNT_WITHOUT_UNIT.
 */
export type MoneyInputError = 'invalid' | 'ambiguous' | 'noUnit' | 'tooLarge';

/** Blank text has neither money nor an error. */
export interface ParsedMoney {
  money: Money | null;
  error: MoneyInputError | null;
}

/** In major units. Exceeds the highest fee in VND, and keeps cents a safe integer. */
const MAX_AMOUNT = 1e13;
const MIN_AMOUNT_WITHOUT_UNIT = 1000;

/** Accepted in every language, beside the language's own units. */
const ENGLISH_UNITS = [
  { suffix: 'k', divisor: 1e3 },
  { suffix: 'm', divisor: 1e6 },
  { suffix: 'b', divisor: 1e9 },
  { suffix: 'bn', divisor: 1e9 },
];

const AMOUNT_PATTERN = /^(\d[\d.,]*)(\D*)$/;
const DECIMAL_PATTERN = /^\d+(?:[.,]\d+)?$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*$/;
/** Whitespace, directional marks, and the apostrophe and Arabic thousands separators. */
const IGNORED_CHARACTER_PATTERN = /[\s\u061c\u200e\u200f'’\u066c]/g;

function normalizeText(text: string): string {
  return toLatinDigits(text)
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(/\u066b/g, '.')
    .replace(/\u060c/g, ',')
    .toLowerCase();
}

/**
 * Returns two multipliers when suffix is in both ENGLISH_UNITS and units with different divisors:
 * Turkish B is a thousand.
 */
function findMultipliers(suffix: string, units: readonly MoneyUnit[]): number[] {
  const localUnits = units.map(({ pattern, divisor }) => ({
    suffix: normalizeText(pattern).replace(/[¤#.]/g, ''),
    divisor,
  }));
  const matchingUnits = [...ENGLISH_UNITS, ...localUnits].filter(
    (unit) => unit.suffix === suffix.replace(/\./g, ''),
  );
  return [...new Set(matchingUnits.map(({ divisor }) => divisor))];
}

/**
 * 1,250 matches both patterns. It is accepted only with the separator that the language uses there:
 * the decimal separator before a unit, and the group separator without one.
 */
function parseAmount(
  digits: string,
  multiplier: number,
  symbols: NumberSymbols,
): number | MoneyInputError {
  const isDecimal = DECIMAL_PATTERN.test(digits);
  const isGrouped = GROUPED_PATTERN.test(digits);
  const hasUnit = multiplier > 1;
  if (!isDecimal && !isGrouped) {
    return 'invalid';
  }
  const hasDecimalSeparator = digits.includes(symbols.decimal);
  const hasExpectedSeparator = hasUnit ? hasDecimalSeparator : !hasDecimalSeparator;
  if (isDecimal && isGrouped && !hasExpectedSeparator) {
    return 'ambiguous';
  }
  const [integerDigits = '', fractionDigits = ''] =
    isDecimal && (hasUnit || !isGrouped) ? digits.split(/[.,]/) : [digits.replace(/[.,]/g, '')];
  // The exponent keeps the result exact, whereas 4.1 * 1e6 is not an integer.
  return Number(`${integerDigits}.${fractionDigits}e${Math.round(Math.log10(multiplier))}`);
}

function parseText(
  text: string,
  units: readonly MoneyUnit[],
  symbols: NumberSymbols,
): number | MoneyInputError {
  const [, digits = '', suffix = ''] = AMOUNT_PATTERN.exec(text) ?? [];
  const [multiplier, otherMultiplier] = findMultipliers(suffix, units);
  if (multiplier === undefined) {
    return 'invalid';
  }
  const amount =
    otherMultiplier === undefined ? parseAmount(digits, multiplier, symbols) : 'ambiguous';
  if (typeof amount !== 'number') {
    return amount;
  }
  if (multiplier === 1 && amount > 0 && amount < MIN_AMOUNT_WITHOUT_UNIT) {
    return 'noUnit';
  }
  if (amount > MAX_AMOUNT) {
    return 'tooLarge';
  }
  return Number.isInteger(amount) ? amount : 'invalid';
}

/** Reads 12.5m, 12,5 M, 750k, 12500000 and the language's own units, in whole major units. */
export function parseMoneyInput(
  text: string,
  currencyCode: string,
  units: readonly MoneyUnit[],
  symbols: NumberSymbols,
): ParsedMoney {
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return { money: null, error: null };
  }
  const amount = parseText(normalizedText, units, symbols);
  return typeof amount === 'number'
    ? { money: { cents: amount * CENTS_PER_UNIT, currencyCode }, error: null }
    : { money: null, error: amount };
}

/** Uses compact notation where parseMoneyInput reads it back, and all digits elsewhere. */
export function formatMoneyInput(
  { cents, currencyCode }: Money,
  units: readonly MoneyUnit[],
  symbols: NumberSymbols,
): string {
  const amount = cents / CENTS_PER_UNIT;
  if (amount > 0 && amount < MIN_AMOUNT_WITHOUT_UNIT) {
    return `${amount / MIN_AMOUNT_WITHOUT_UNIT}k`;
  }
  const compactText = formatExactMoney(amount, '', units, symbols).trim();
  return parseMoneyInput(compactText, currencyCode, units, symbols).money?.cents === cents
    ? compactText
    : formatNumber(amount, 0, symbols);
}
