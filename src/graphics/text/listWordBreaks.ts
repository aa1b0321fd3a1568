const VOWEL = /[aeiouyıøæαεηιουωаеиоуыэюяєі]/;
const HYPHENATED_SCRIPT_LETTER = /[a-zıøæłđßα-ωа-яєіґ]/;
const KANA_OR_KANJI = /[\u30a1-\u30fa\u30fc\u4e00-\u9fff]/;
/** The long vowel mark, ン and the small kana cannot start a line. */
const NON_INITIAL_KANA = /[ーンァィゥェォッャュョ]/;
/** The letters that must precede a hyphen, and follow it, within the word. */
const MIN_FRAGMENT_LENGTH = 3;

function getBaseLetter(character: string): string {
  return character.normalize('NFD').charAt(0).toLowerCase();
}

function isVowel(letter = ''): boolean {
  return VOWEL.test(letter);
}

/** Approximates a syllable boundary: a vowel precedes index, and a consonant and a vowel follow. */
function canHyphenateAt(letters: readonly string[], index: number): boolean {
  const before = letters.slice(Math.max(0, index - MIN_FRAGMENT_LENGTH), index);
  const after = letters.slice(index, index + MIN_FRAGMENT_LENGTH);
  const letterCount = [...before, ...after].filter((letter) =>
    HYPHENATED_SCRIPT_LETTER.test(letter),
  ).length;
  // An h belongs to the consonant before it, as in "ch", "sh" and "th".
  const isConsonantNext = !isVowel(after[0]) && after[0] !== 'h';
  const isVowelNext = isVowel(after[1]) || (after[1] === 'h' && isVowel(after[2]));
  return (
    letterCount === 2 * MIN_FRAGMENT_LENGTH &&
    before.some(isVowel) &&
    isConsonantNext &&
    isVowelNext
  );
}

function canBreakWithoutHyphen(previous = '', next = ''): boolean {
  return KANA_OR_KANJI.test(previous) && KANA_OR_KANJI.test(next) && !NON_INITIAL_KANA.test(next);
}

/**
 * Lists each pair of lines that results from breaking text inside a word. Latin, Greek and Cyrillic
 * words are hyphenated. Arabic words are not broken, because their letters join.
 */
export function listWordBreaks(text: string): string[][] {
  const characters = Array.from(text);
  const letters = characters.map(getBaseLetter);
  return characters.flatMap((character, index) => {
    const head = characters.slice(0, index).join('');
    const tail = characters.slice(index).join('');
    if (canHyphenateAt(letters, index)) {
      return [[`${head}-`, tail]];
    }
    return canBreakWithoutHyphen(characters[index - 1], character) ? [[head, tail]] : [];
  });
}
