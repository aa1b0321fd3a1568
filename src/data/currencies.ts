/** ISO 4217 codes of the currencies in which market values can be shown. */
export const CURRENCY_CODES = [
  'EUR',
  'USD',
  'GBP',
  'TRY',
  'SAR',
  'AED',
  'ARS',
  'AUD',
  'BRL',
  'CAD',
  'CHF',
  'CLP',
  'CNY',
  'COP',
  'CZK',
  'DKK',
  'EGP',
  'IDR',
  'INR',
  'JPY',
  'KRW',
  'MAD',
  'MXN',
  'NGN',
  'NOK',
  'PLN',
  'QAR',
  'RUB',
  'SEK',
  'THB',
  'UAH',
  'VND',
  'ZAR',
] as const;
type CurrencyCode = (typeof CURRENCY_CODES)[number];

/** The currency in which market values are stored. */
export const BASE_CURRENCY_CODE: CurrencyCode = 'EUR';

export function isCurrencyCode(code: string): code is CurrencyCode {
  return CURRENCY_CODES.some((currencyCode) => currencyCode === code);
}
