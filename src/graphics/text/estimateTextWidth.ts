import { ADVANCE_WIDTHS, FIRST_CODE_POINT, UNITS_PER_EM, type FontRole } from './advanceWidths';
import { needsSystemFont } from './needsSystemFont';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Characters with no Unicode decomposition, mapped to ASCII text that is at least as wide. */
const ASCII_EQUIVALENTS: Readonly<Record<string, string>> = {
  ı: 'i',
  ø: 'N',
  Ø: 'M',
  đ: 'N',
  Đ: 'M',
  ð: 'N',
  ł: 'o',
  Ł: 'M',
  ß: 'N',
  '\u00a0': ' ',
  '·': ':',
  '−': '+',
  '’': ':',
};

/** Upper bounds for the system fonts that draw the scripts that Barlow lacks. */
const FALLBACK_WIDTHS: readonly { pattern: RegExp; width: number }[] = [
  { pattern: /[\u0e31\u0e34-\u0e3a\u0e47-\u0e4e\u064b-\u065f]/, width: 0 }, // Thai and Arabic marks
  { pattern: /[\u200e\u200f\u2066-\u2069]/, width: 0 }, // Direction marks
  { pattern: /[жмфшщыюЖМФШЩЫЮω]/, width: 960 },
  { pattern: /[α-ωа-џґ]/, width: 630 },
  { pattern: /[\u0370-\u052f]/, width: 760 }, // Greek and Cyrillic capitals
  { pattern: /[\u0600-\u06ff]/, width: 620 }, // Arabic
  { pattern: /[\u0e00-\u0e7f]/, width: 680 }, // Thai
  { pattern: /[\u1100-\u11ff\u2e80-\ud7af\uff00-\uffef]/, width: 1020 }, // CJK
  { pattern: /[\u0080-\u024f\u2010-\u20cf]/, width: 900 }, // Other Latin and punctuation
];
const EMOJI_WIDTH = 1300;

/** A bold system font's Latin letters and digits are up to 15% wider than Barlow Bold's. */
const SYSTEM_LATIN_WIDTHS = ADVANCE_WIDTHS.textBold.map((width) => width * 1.15);

function getAdvanceWidth(character: string, latinWidths: readonly number[]): number {
  const baseCharacter = character.normalize('NFD').replace(COMBINING_MARKS, '').charAt(0);
  if (baseCharacter === '') {
    return 0;
  }
  const codePoint = (ASCII_EQUIVALENTS[baseCharacter] ?? baseCharacter).charCodeAt(0);
  return (
    latinWidths[codePoint - FIRST_CODE_POINT] ??
    FALLBACK_WIDTHS.find(({ pattern }) => pattern.test(baseCharacter))?.width ??
    EMOJI_WIDTH
  );
}

/** Covers positive kerning and the rounding of glyph advances to device pixels. */
const SAFETY_FACTOR = 1.03;

/** An image's layout measures each name at many sizes, which is slow on Hermes without a cache. */
const unitsCache = new Map<string, number>();
const MAX_CACHE_SIZE = 2000;

function getTextUnits(text: string, font: FontRole): number {
  const key = `${font}:${text}`;
  const cachedUnits = unitsCache.get(key);
  if (cachedUnits !== undefined) {
    return cachedUnits;
  }
  const latinWidths = needsSystemFont(text) ? SYSTEM_LATIN_WIDTHS : ADVANCE_WIDTHS[font];
  const units = Array.from(text).reduce(
    (sum, character) => sum + getAdvanceWidth(character, latinWidths),
    0,
  );
  if (unitsCache.size >= MAX_CACHE_SIZE) {
    unitsCache.clear();
  }
  unitsCache.set(key, units);
  return units;
}

/** Returns the width of one line of text, in the unit of fontSize, as an upper bound. */
export function estimateTextWidth(text: string, font: FontRole, fontSize: number): number {
  return (getTextUnits(text, font) / UNITS_PER_EM) * fontSize * SAFETY_FACTOR;
}
