import type { LanguageCode } from '../../types/settings';

const GREEK_WORD_PATTERN = /[\u0386-\u03ce]+/g;
const ACCENTED_DIPHTHONG_PATTERN = /([αεου])\u0301(ι)|([αεο])\u0301(υ)/gi;
const TURKISH_LETTER_PATTERN = /[ğĞıİşŞ]/;
/** ß becomes SS, and Georgian becomes an alphabet that older phones cannot draw. */
const UNSAFE_LETTER_PATTERN = /[ß\u10d0-\u10ff]/;

/** Upper case omits the accent, so a diaeresis marks the vowels that it separated: Μάιος, ΜΑΪΟΣ. */
function removeGreekAccents(word: string): string {
  return word
    .normalize('NFD')
    .replace(ACCENTED_DIPHTHONG_PATTERN, '$&\u0308')
    .replace(/\u0301/g, '')
    .normalize('NFC');
}

/**
 * True when upper-casing could misspell a text whose language is unknown, such as a typed name.
 * The capital of i is İ in "Beşiktaş" and I in "Liverpool".
 */
export function mustKeepCase(text: string, appLanguage: LanguageCode): boolean {
  const mayBeTurkish = appLanguage === 'tr' || TURKISH_LETTER_PATTERN.test(text);
  return (mayBeTurkish && text.includes('i')) || UNSAFE_LETTER_PATTERN.test(text);
}

export function toUpperCase(text: string, language: LanguageCode): string {
  const dottedText = language === 'tr' ? text.replace(/i/g, 'İ') : text;
  return dottedText.replace(GREEK_WORD_PATTERN, removeGreekAccents).toUpperCase();
}
