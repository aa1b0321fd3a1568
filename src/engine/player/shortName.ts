import { collapseWhitespace, splitWords, truncateCodePoints } from '../formatting/text';

export const SHORT_NAME_MAX_LENGTH = 24;

function createWordSet(...lists: string[]): ReadonlySet<string> {
  return new Set(lists.flatMap(splitWords));
}

/** Words that belong to the family name that follows them. */
const NAME_PARTICLES = createWordSet(
  'abd abdel abdul abu al ben bin da das de del della den der di do dos du el ibn la le lo mac mc san st st. ten ter van von',
  'عبد أبو ابو بو بن ابن آل ولد فان دي',
);
/** Words that are not a name without the word before them. */
const NAME_SUFFIXES = createWordSet(
  'jr jr. junior júnior sr sr. ii iii',
  'allah ullah uddin eddine al-din el-din ad-din',
  'الله الدين الإسلام الاسلام الحق جونيور',
);
const KOREAN_FAMILY_NAMES = createWordSet(
  'ahn bae cha cho choi han hong hwang jang jeong jo jung kang ki kim kwon lee lim oh paik park seo seol shin son song yang yoon',
);

/** An initial or a number: the last word of "Chris P" or "Trialist 2". */
const INITIAL_PATTERN = /^(\p{L}\.?|\p{N}+)$/u;
const KOREAN_GIVEN_NAME_PATTERN = /^\p{L}{1,6}-\p{Ll}{1,6}$/u;
const CJK_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

function isSuffix(word: string): boolean {
  return NAME_SUFFIXES.has(word.toLowerCase()) || INITIAL_PATTERN.test(word);
}

function isParticle(word: string, wordIndex: number): boolean {
  const lowerCaseWord = word.toLowerCase();
  // As the first word, Ben is a given name: Ben White.
  return NAME_PARTICLES.has(lowerCaseWord) && !(wordIndex === 0 && lowerCaseWord === 'ben');
}

/** Returns the last word, with the words that it depends on. */
function getTrailingFamilyName(words: readonly string[]): readonly string[] {
  let startIndex = words.length - 1;
  while (startIndex > 0 && isSuffix(words[startIndex] ?? '')) {
    startIndex -= 1;
  }
  while (startIndex > 0 && isParticle(words[startIndex - 1] ?? '', startIndex - 1)) {
    startIndex -= 1;
  }
  return words.slice(startIndex);
}

function getFamilyName(name: string): readonly string[] {
  const [wordsBeforeComma = [], wordsAfterComma = []] = name.split(/[,،]/).map(splitWords);
  // "Smith, John" puts the family name first. "John Smith, Jr." does not.
  if (
    wordsBeforeComma.length > 0 &&
    !wordsAfterComma.every((word) => NAME_SUFFIXES.has(word.toLowerCase()))
  ) {
    return wordsBeforeComma;
  }
  const words = [...wordsBeforeComma, ...wordsAfterComma];
  const [firstWord = '', ...otherWords] = words;
  const otherText = otherWords.join(' ');
  const mayBeKorean = KOREAN_FAMILY_NAMES.has(firstWord.toLowerCase());
  if (mayBeKorean && KOREAN_GIVEN_NAME_PATTERN.test(otherText)) {
    return [firstWord];
  }
  // The family name could be at either end, as in "Park Ji Sung" and "Lee Smith-Rowe".
  const isOrderUnknown = CJK_PATTERN.test(name) || (mayBeKorean && /[ -]/.test(otherText));
  return isOrderUnknown ? words : getTrailingFamilyName(words);
}

/**
 * Returns the family name with its particles and suffix. Returns every word when the name order is
 * unknown.
 */
export function getDefaultShortName(name: string): string {
  const shortName = getFamilyName(name).join(' ') || collapseWhitespace(name);
  return truncateCodePoints(shortName, SHORT_NAME_MAX_LENGTH).trimEnd();
}
