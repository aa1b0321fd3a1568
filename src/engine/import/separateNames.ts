import { CONJUNCTIONS, NAMES_STARTING_WITH_WAW } from '../../data/teamListTerms';
import { createLetterPattern } from '../formatting/createLetterPattern';

/** The "2)" of a numbered list would read as a closing bracket. */
const BRACKETED_LIST_NUMBER = createLetterPattern(String.raw`(^|\s)(\d\d?)\)(?= ?\p{L})`, 'g');
/** The start of a later item in "10 Messi 7 Ronaldo", or in a line with a flag before each name. */
const NEXT_ITEM_PREFIX = /(\p{Ll}) (?=\d\d? \p{Lu}\p{Ll}|[\u{1f1e6}-\u{1f1ff}]{2} ?\p{Lu}\p{Ll})/gu;
const FINAL_CONJUNCTION = new RegExp(` (?:${CONJUNCTIONS.join('|')}) (?=[^,;]*(?:;|$))`, 'g');
/** These also join two names in a line that has no comma. */
const STANDALONE_CONJUNCTION = / and (?=[A-Z])| و /g;
const ARABIC_LETTER = '[\u0621-\u064a]';
/** A listed name, or the Wa, Wi or Wo of a foreign one. وال, واحمد and ويا are "and" with a name. */
const NAME_WITH_WAW = `(?:${NAMES_STARTING_WITH_WAW.join('|')})(?!${ARABIC_LETTER})|وا(?!ل|حمد)|وي(?![اوح])|وو`;
const ATTACHED_ARABIC_CONJUNCTION = new RegExp(
  `(${ARABIC_LETTER}|[)،]) (?:و(?=${NAME_WITH_WAW})|(?!${NAME_WITH_WAW})و(?=${ARABIC_LETTER}{3}))`,
  'g',
);
/** Requires two characters on each side, since 和 is also part of names such as 山村和也. */
const CHINESE_CONJUNCTION = /([\u4e00-\u9fffa-z]{2}|\)) ?和 ?(?=[\u4e00-\u9fffa-z]{2})/gi;
/** A middle dot joins the parts of one name in katakana, but separates names in kanji. */
const DOT_BETWEEN_KANJI = /([\u4e00-\u9fff)])・(?=[\u4e00-\u9fff])/g;
/** Full names in kanji or Hangul, of which three or more are separated by spaces alone. */
const SPACED_FULL_NAMES = /(?:(?:^| )(?:[\u4e00-\u9fff]{3,5}|[\uac00-\ud7a3]{3})(?= |$)){3,}/g;
/** "Sallai-Sanchez-Eren". Two parts would be one name, such as Alexander-Arnold. */
const HYPHENATED_NAMES = /^\s*[^\s\d-]{3,}(?:-[^\s\da-z-][^\s\d-]{2,}){2,}\s*$/;

/** Inserts a separator between the names that no punctuation separates. */
export function separateNames(text: string): string {
  return (text.includes(',') ? text.replace(FINAL_CONJUNCTION, ', ') : text)
    .replace(BRACKETED_LIST_NUMBER, '$1$2.')
    .replace(NEXT_ITEM_PREFIX, '$1\t')
    .replace(STANDALONE_CONJUNCTION, ', ')
    .replace(ATTACHED_ARABIC_CONJUNCTION, '$1, ')
    .replace(CHINESE_CONJUNCTION, '$1, ')
    .replace(DOT_BETWEEN_KANJI, '$1, ')
    .replace(SPACED_FULL_NAMES, (names) => ` ${names.trim().replace(/ /g, ', ')}`)
    .replace(HYPHENATED_NAMES, (names) => names.replace(/-/g, ', '));
}
