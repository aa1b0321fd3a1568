import type { LanguageCode } from '../../types/settings';

const GREEK_WORD_PATTERN = /[\u0386-\u03ce]+/g;
const ACCENTED_DIPHTHONG_PATTERN = /([αεου])\u0301(ι)|([αεο])\u0301(υ)/gi;

/** Capitals drop the accent, so a diaeresis marks the vowels that it kept apart: Μάιος, ΜΑΪΟΣ. */
function removeGreekAccents(word: string): string {
  return word
    .normalize('NFD')
    .replace(ACCENTED_DIPHTHONG_PATTERN, '$&\u0308')
    .replace(/\u0301/g, '')
    .normalize('NFC');
}

export function toUpperCase(text: string, language: LanguageCode): string {
  const dottedText = language === 'tr' ? text.replace(/i/g, 'İ') : text;
  return dottedText.replace(GREEK_WORD_PATTERN, removeGreekAccents).toUpperCase();
}
