import { formatNumber, type NumberSymbols } from './number';

export interface MoneyUnit {
  /** The smallest amount that uses this unit. */
  minAmount: number;
  divisor: number;
  /** # stands for the number and ¤ for the currency symbol. */
  pattern: string;
}

export const CENTS_PER_UNIT = 100;

const MAX_EXACT_FRACTION_DIGIT_COUNT = 4;
const THOUSANDS_DIVISORS = [1e12, 1e9, 1e6, 1e3];
const MIN_GROUPED_COMPACT_VALUE = 10_000;
const BILLION = 1e9;
const NO_BREAK_SPACE = '\u00a0';

function findUnit(amount: number, units: readonly MoneyUnit[]): MoneyUnit {
  const unit = units.filter(({ minAmount }) => amount >= minAmount).pop();
  if (!unit) {
    throw new RangeError(`units must include a minAmount of at most ${amount}`);
  }
  return unit;
}

/**
 * 9.5M, 14.5M and 184M, but 1.04B: with one fraction digit, a change below 100M may not show in a
 * total.
 */
function getMaxFractionDigitCount(amount: number, divisor: number): number {
  if (divisor >= BILLION && amount < 10 * divisor) {
    return 2;
  }
  return divisor > 1 && amount < 100 * divisor ? 1 : 0;
}

function roundToUnit(amount: number, divisor: number): number {
  const step = divisor / 10 ** getMaxFractionDigitCount(amount, divisor);
  return Math.round(amount / step) * step;
}

/** Rounds to the precision of compact notation in thousands, millions and billions. */
export function roundCompactAmount(amount: number): number {
  const divisor = THOUSANDS_DIVISORS.find((candidate) => amount >= candidate) ?? 1;
  return roundToUnit(amount, divisor);
}

function countFractionDigits(value: number): number {
  const [, fractionDigits = ''] = String(value).split('.');
  return fractionDigits.length;
}

function formatInUnit(
  amount: number,
  currencySymbol: string,
  { divisor, pattern }: MoneyUnit,
  symbols: NumberSymbols,
): string {
  const value = Math.abs(amount) / divisor;
  const numberText = formatNumber(value, countFractionDigits(value), {
    ...symbols,
    minGroupedValue: divisor > 1 ? MIN_GROUPED_COMPACT_VALUE : symbols.minGroupedValue,
  });
  const sign = amount < 0 ? symbols.minusSign : '';
  const spacedPattern = /[a-z]$/i.test(currencySymbol)
    ? pattern.replace('¤#', `¤${NO_BREAK_SPACE}#`)
    : pattern;
  return spacedPattern
    .replace(/[¤#]/, (placeholder) => sign + placeholder)
    .replace('#', numberText)
    .replace('¤', () => currencySymbol);
}

/** amount is in major units of the currency. units is in ascending order and starts at 0. */
export function formatCompactMoney(
  amount: number,
  currencySymbol: string,
  units: readonly MoneyUnit[],
  symbols: NumberSymbols,
): string {
  const magnitude = roundToUnit(Math.abs(amount), findUnit(Math.abs(amount), units).divisor);
  // Rounding can reach the next unit: 999,960 is 1M and not 1000K.
  const unit = findUnit(magnitude, units);
  return formatInUnit(Math.sign(amount) * magnitude, currencySymbol, unit, symbols);
}

/** Like formatCompactMoney, but never rounds: 12.25M, and 12,345,678 in full. */
export function formatExactMoney(
  amount: number,
  currencySymbol: string,
  units: readonly MoneyUnit[],
  symbols: NumberSymbols,
): string {
  const unit = findUnit(Math.abs(amount), units);
  const isCompact = countFractionDigits(amount / unit.divisor) <= MAX_EXACT_FRACTION_DIGIT_COUNT;
  return formatInUnit(amount, currencySymbol, isCompact ? unit : findUnit(0, units), symbols);
}
