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

/**
 * Keeps an amount that is already in the display currency, and rounds a converted one as market
 * values are shown. Returns null when a rate is missing.
 */
export function convertMoney(money: Money, { currencyCode, rates }: DisplayCurrency): Money | null {
  if (money.currencyCode === currencyCode) {
    return money;
  }
  const euroCents = toEuroCents(money, rates);
  const unitsPerEuro = findUnitsPerEuro(currencyCode, rates);
  if (euroCents === null || unitsPerEuro === undefined) {
    return null;
  }
  const amount = roundCompactAmount((euroCents * unitsPerEuro) / CENTS_PER_UNIT);
  return { cents: amount * CENTS_PER_UNIT, currencyCode };
}

/** The market value in the display currency. As a fee, it no longer depends on the rates. */
export function getPlayerValue({ marketValue }: Player, currency: DisplayCurrency): Money | null {
  if (marketValue === null) {
    return null;
  }
  // A value that was typed in another currency has cents, which no fee shows.
  const cents = Math.round(marketValue / CENTS_PER_UNIT) * CENTS_PER_UNIT;
  return convertMoney({ cents, currencyCode: BASE_CURRENCY_CODE }, currency);
}
