import type { LanguageCode } from '../../types/settings';
import { getTextDirection, RIGHT_TO_LEFT_MARK } from './bidi';

const DEFAULT_SEPARATOR = ', ';
const SEPARATORS: Partial<Record<LanguageCode, string>> = { ar: '، ', ja: '、', zh: '、' };

/** Joins items with the language's separator. Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], language: LanguageCode): string {
  // Without the marks, adjacent items in Latin script would form one left-to-right run.
  const prefix = getTextDirection(language) === 'rtl' && items.length > 1 ? RIGHT_TO_LEFT_MARK : '';
  return items.map((item) => prefix + item).join(SEPARATORS[language] ?? DEFAULT_SEPARATOR);
}
