const PLAIN_ASCII_WORDS = /^[A-Za-z]+(?: [A-Za-z]+)*$/;
/** Surrogates are excluded, so that emoji pass through unchanged. */
const NON_ASCII_CHARACTER = /[\u0080-\ud7ff\ue000-\uffff]/g;
const DIACRITICS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|\ufe0f/g;
const NON_ASCII_PUNCTUATION = /[\u0080-\u00bf×÷،؛؟\u2000-\u206f\u3000-\u303f・\ufeff]/g;
const ASCII_SEPARATORS = /[^a-z0-9\u0080-\uffff]+/g;
const APOSTROPHES = /['`]/g;

/** Lower-case characters that Unicode does not decompose into a base letter and a mark. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ə: 'e',
  þ: 'th',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  ى: 'ي',
  ة: 'ه',
  '‘': "'",
  '’': "'",
  ʻ: "'",
  ʼ: "'",
};

// On Hermes, normalize() calls into the platform, so it runs once for each distinct character.
const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let foldedCharacter = foldedCharacters.get(character);
  if (foldedCharacter === undefined) {
    const baseText = character.normalize('NFKD').toLowerCase().replace(DIACRITICS, '');
    foldedCharacter = REPLACEMENTS[baseText] ?? baseText.replace(NON_ASCII_PUNCTUATION, ' ');
    foldedCharacters.set(character, foldedCharacter);
  }
  return foldedCharacter;
}

/**
 * Returns lower-case words without diacritics or punctuation, separated by single spaces.
 * The result is independent of the locale. An apostrophe is deleted: "N'Golo" becomes "ngolo".
 */
export function normalizeSearchText(text: string): string {
  // Most names take this path, which skips three replacements.
  if (PLAIN_ASCII_WORDS.test(text)) {
    return text.toLowerCase();
  }
  return text
    .replace(NON_ASCII_CHARACTER, foldCharacter)
    .toLowerCase()
    .replace(APOSTROPHES, '')
    .replace(ASCII_SEPARATORS, ' ')
    .trim();
}
