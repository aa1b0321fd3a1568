import { BASE_CURRENCY_CODE } from '../data/currencies';
import {
  getTextDirection,
  isolateLeftToRight,
  RIGHT_TO_LEFT_MARK,
} from '../engine/formatting/bidi';
import { parseCalendarDate } from '../engine/formatting/calendarDate';
import { formatDifference } from '../engine/formatting/difference';
import { formatImperialHeight } from '../engine/formatting/height';
import {
  getLocalClubName,
  getLocalName,
  getLocalShortName,
  type LocallyNamed,
} from '../engine/formatting/localNames';
import { CENTS_PER_UNIT, formatCompactMoney, formatExactMoney } from '../engine/formatting/money';
import {
  formatMoneyInput,
  parseMoneyInput,
  type ParsedMoney,
} from '../engine/formatting/moneyInput';
import { formatNumber } from '../engine/formatting/number';
import { mustKeepCase, toUpperCase } from '../engine/formatting/upperCase';
import type { DisplayCurrency } from '../engine/transfer/convertMoney';
import type { CalendarDate, NationCode, Player } from '../types/player';
import type { LanguageCode, UnitSystem } from '../types/settings';
import type { Club, ExchangeRate, NationalTeam } from '../types/snapshot';
import type { Money } from '../types/transfer';
import { getLocaleData } from './localeData/getLocaleData';
import { getNationName } from './nationNames';

const BYTES_PER_KILOBYTE = 1000;

export interface FormatterOptions {
  language: LanguageCode;
  units: UnitSystem;
  /** ISO 4217 code. */
  currency: string;
  rates: readonly ExchangeRate[];
}

/** Every language gets Latin digits and Gregorian dates. */
export interface Formatters {
  language: LanguageCode;
  /** Compact and converted to the chosen currency, or in euros when its rate is missing. */
  formatMoney: (euroCents: number) => string;
  /** The currency of formatMoney, with the rates that convert fees to it. */
  displayCurrency: DisplayCurrency;
  /** Neither converted nor rounded, so that fees and their totals add up. */
  formatExactMoney: (money: Money) => string;
  /** Text without a currency symbol, for a field that parseMoneyInput reads. */
  formatMoneyInput: (money: Money) => string;
  parseMoneyInput: (text: string, currencyCode: string) => ParsedMoney;
  formatHeight: (heightCm: number) => string;
  formatDate: (calendarDate: CalendarDate) => string;
  formatInteger: (value: number) => string;
  /** Always shows one fraction digit. */
  formatDecimal: (value: number) => string;
  /** Signed, or null when difference is unknown or is shown as zero. */
  formatDifference: (
    difference: number | null,
    formatValue: (value: number) => string,
  ) => string | null;
  formatPercent: (fraction: number) => string;
  formatFileSize: (byteCount: number) => string;
  /** The name of a player, a club or a competition in the language. */
  getName: (subject: LocallyNamed) => string;
  getShortName: (player: Player) => string;
  getClubName: (player: Player) => string | null;
  getTeamName: (team: Club | NationalTeam) => string;
  /** The team's name in the language, then in English. */
  listTeamNames: (team: Club | NationalTeam) => string[];
  getNationName: (code: NationCode) => string;
  getCurrencyName: (code: string) => string;
  getCurrencySymbol: (code: string) => string;
  toUpperCase: (text: string) => string;
  /** True when a text that the user typed must not be upper-cased. */
  mustKeepCase: (text: string) => boolean;
}

function getTeamName(team: Club | NationalTeam, language: LanguageCode): string {
  return 'name' in team ? getLocalName(team, language) : getNationName(team.countryCode, language);
}

/** Uses generated tables, because Intl on Hermes lacks compact notation and differs by platform. */
export function createFormatters({
  language,
  units,
  currency,
  rates,
}: FormatterOptions): Formatters {
  const { currencies, numberSymbols, moneyUnits, patterns, datePatterns } = getLocaleData(language);
  const rate = rates.find(({ currencyCode }) => currencyCode === currency) ?? {
    currencyCode: BASE_CURRENCY_CODE,
    unitsPerEuro: 1,
  };
  const direction = getTextDirection(language);
  // Without the mark, a height that follows a Latin club name would show its unit first.
  const heightPrefix = direction === 'rtl' ? RIGHT_TO_LEFT_MARK : '';
  const formatInteger = (value: number): string => formatNumber(value, 0, numberSymbols);
  const formatDecimal = (value: number): string => formatNumber(value, 1, numberSymbols);
  const getCurrencySymbol = (code: string): string => currencies[code]?.symbol ?? code;

  return {
    language,
    formatMoney: (euroCents) =>
      formatCompactMoney(
        (euroCents / CENTS_PER_UNIT) * rate.unitsPerEuro,
        getCurrencySymbol(rate.currencyCode),
        moneyUnits,
        numberSymbols,
      ),
    displayCurrency: { currencyCode: rate.currencyCode, rates },
    formatExactMoney: ({ cents, currencyCode }) =>
      formatExactMoney(
        cents / CENTS_PER_UNIT,
        getCurrencySymbol(currencyCode),
        moneyUnits,
        numberSymbols,
      ),
    formatMoneyInput: (money) => formatMoneyInput(money, moneyUnits, numberSymbols),
    parseMoneyInput: (text, currencyCode) =>
      parseMoneyInput(
        text.replace(getCurrencySymbol(currencyCode), ''),
        currencyCode,
        moneyUnits,
        numberSymbols,
      ),
    formatHeight: (heightCm) =>
      units === 'imperial'
        ? isolateLeftToRight(formatImperialHeight(heightCm), direction)
        : heightPrefix + patterns.centimeter.replace('#', formatInteger(heightCm)),
    formatDate: (calendarDate) => {
      const { year, month, day } = parseCalendarDate(calendarDate);
      const pattern = datePatterns[month - 1] ?? calendarDate;
      return pattern.replace('{day}', String(day)).replace('{year}', String(year));
    },
    formatInteger,
    formatDecimal,
    formatDifference: (difference, formatValue) =>
      formatDifference(difference, formatValue, direction),
    formatPercent: (fraction) => patterns.percent.replace('#', formatInteger(fraction * 100)),
    formatFileSize: (byteCount) => {
      const kilobyteCount = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
      return kilobyteCount < BYTES_PER_KILOBYTE
        ? patterns.kilobyte.replace('#', formatInteger(kilobyteCount))
        : patterns.megabyte.replace('#', formatDecimal(byteCount / BYTES_PER_KILOBYTE ** 2));
    },
    getName: (subject) => getLocalName(subject, language),
    getShortName: (player) => getLocalShortName(player, language),
    getClubName: (player) => getLocalClubName(player, language),
    getTeamName: (team) => getTeamName(team, language),
    listTeamNames: (team) => [getTeamName(team, language), getTeamName(team, 'en')],
    getNationName: (code) => getNationName(code, language),
    getCurrencyName: (code) => currencies[code]?.name ?? code,
    getCurrencySymbol,
    toUpperCase: (text) => toUpperCase(text, language),
    mustKeepCase: (text) => mustKeepCase(text, language),
  };
}
