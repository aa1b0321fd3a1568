import * as v from 'valibot';

import { LANGUAGE_CODES, type LanguageCode } from '../../src/types/settings';

/** Reads the LANGUAGES variable: `all`, or codes separated by commas. */
export function getRequestedLanguages(defaultLanguages: LanguageCode[]): readonly LanguageCode[] {
  const { LANGUAGES } = process.env;
  if (!LANGUAGES) {
    return defaultLanguages;
  }
  return LANGUAGES === 'all'
    ? LANGUAGE_CODES
    : v.parse(v.array(v.picklist(LANGUAGE_CODES)), LANGUAGES.split(','));
}
