import { BASE_CURRENCY_CODE } from '../../data/currencies';
import type { Player } from '../../types/player';
import type { ExchangeRate } from '../../types/snapshot';
import type { Money } from '../../types/transfer';
import { CENTS_PER_UNIT, roundCompactAmount } from '../formatting/money';

export interface DisplayCurrency {
  /** ISO 4217 code. */
  currencyCode: string;
  rates: readonly ExchangeRate[];
}

const TYPED_VALUE_PRECISION = 5;

function findUnitsPerEuro(code: string, rates: readonly ExchangeRate[]): number | undefined {
  return code === BASE_CURRENCY_CODE
    ? 1
    : rates.find(({ currencyCode }) => currencyCode === code)?.unitsPerEuro;
}

/** Returns null when the currency has no rate. */
export function toEuroCents(money: Money, rates: readonly ExchangeRate[]): number | null {
  const unitsPerEuro = findUnitsPerEuro(money.currencyCode, rates);
  return unitsPerEuro === undefined ? null : Math.round(money.cents / unitsPerEuro);
}

function fromEuroCents(
  euroCents: number,
  { currencyCode, rates }: DisplayCurrency,
  roundAmount: (amount: number) => number,
): Money | null {
  const unitsPerEuro = findUnitsPerEuro(currencyCode, rates);
  if (unitsPerEuro === undefined) {
    return null;
  }
  const amount = roundAmount((euroCents * unitsPerEuro) / CENTS_PER_UNIT);
  return { cents: Math.round(amount) * CENTS_PER_UNIT, currencyCode };
}

/**
 * Keeps an amount that is already in the display currency, and rounds a converted one as market
 * values are shown. Returns null when a rate is missing.
 */
export function convertMoney(money: Money, currency: DisplayCurrency): Money | null {
  if (money.currencyCode === currency.currencyCode) {
    return money;
  }
  const euroCents = toEuroCents(money, currency.rates);
  return euroCents === null ? null : fromEuroCents(euroCents, currency, roundCompactAmount);
}

/** Removes the error of a conversion to euro cents and back. */
function roundTypedAmount(amount: number): number {
  return Number(amount.toPrecision(TYPED_VALUE_PRECISION));
}

/** The market value in the display currency. As a fee, it no longer depends on the rates. */
export function getPlayerValue(
  { marketValue, source }: Pick<Player, 'marketValue' | 'source'>,
  currency: DisplayCurrency,
): Money | null {
  const roundAmount = source === 'custom' ? roundTypedAmount : roundCompactAmount;
  return marketValue === null ? null : fromEuroCents(marketValue, currency, roundAmount);
}
