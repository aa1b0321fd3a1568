import { createLetterPattern } from '../formatting/createLetterPattern';
import { toLatinDigits } from '../formatting/digits';

/** Circled numbers, full-width ASCII and the styled letters of social media. */
const COMPATIBILITY_CHARACTERS = /[\u2460-\u2473\uff01-\uff5e\u{1d400}-\u{1d7ff}]/gu;
const INVISIBLE_CHARACTERS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f/g;
/** The Arabic elongation character, also typed as a dash after a number. */
const TATWEEL = /\u0640/g;
/** Italian line-ups end in "All. Conte", for the coach. */
const ITALIAN_COACH_LABEL = /\bAll\.:? (?=[A-Z])/;
/**
 * "[10/01/2027, 18:02] Sam: " and "10/01/2027, 18:02 - Sam: ", which chat apps prepend to a copied
 * message.
 */
const CHAT_PREFIX =
  /^(?:\[[^\]]{0,24}\d:\d\d[^\]]{0,24}\]|[\d/.]{6,10},? \d\d?:\d\d.{0,3} -)[^:]{1,40}:/;
const QUOTE_OR_HEADING_PREFIX = createLetterPattern(String.raw`^(?:> ?)+|^#{1,6} (?=\p{L})`);
const EMPHASIS_MARKS = /[*_~`]/g;

function cleanLine(line: string): string {
  return line
    .replace(CHAT_PREFIX, '')
    .replace(QUOTE_OR_HEADING_PREFIX, '')
    .replace(EMPHASIS_MARKS, '')
    .replace(TATWEEL, '')
    .replace(ITALIAN_COACH_LABEL, 'Allenatore: ');
}

/** Returns the lines without chat formatting, and with the emoji that have a meaning as text. */
export function getCleanLines(text: string): string[] {
  return toLatinDigits(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u2460-\u2473]/g, '$& ')
    .replace(COMPATIBILITY_CHARACTERS, (character) => character.normalize('NFKC'))
    .replace(/\u20e3(?=\d\u20e3)/g, '')
    .replace(/\u20e3/g, ' ')
    .replace(/🔟/g, '10 ')
    .replace(/[©Ⓒⓒ]/g, '(c)')
    .replace(/🧤/g, '(GK) ')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(cleanLine)
    .filter((line) => /[\p{L}\p{N}]/u.test(line));
}
