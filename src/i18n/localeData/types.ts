import type { MoneyUnit } from '../../engine/formatting/money';
import type { NumberSymbols } from '../../engine/formatting/number';
import type { NationCode } from '../../types/player';

/** Unicode CLDR data for one language. In a pattern, # stands for the number. */
export interface LocaleData {
  nationNames: Readonly<Record<NationCode, string>>;
  currencies: Readonly<Record<string, { name: string; symbol: string }>>;
  numberSymbols: NumberSymbols;
  moneyUnits: readonly MoneyUnit[];
  patterns: Readonly<Record<'percent' | 'centimeter' | 'kilobyte' | 'megabyte', string>>;
  /** One pattern for each month, with {day} and {year} placeholders. */
  datePatterns: readonly string[];
}
