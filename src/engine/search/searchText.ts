import type { Player } from '../../types/player';
import type { Club, SnapshotPlayer } from '../../types/snapshot';
import { normalizeSearchText } from './normalizeSearchText';
import { getSearchWords, omitClubDesignators } from './parseSearchText';

/** Normalized text never contains ¶, so no typed prefix matches a name key. */
const NAME_KEY_PREFIX = '¶';

const VOWELS_WITH_DIGRAPH = /[äöüøå]/gi;
const DIGRAPHS: Readonly<Record<string, string>> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const APOSTROPHES = /['’]/g;
const ARABIC_ARTICLE = /(^|\s)ال(?=\S{3})/g;
const HAS_OTHER_SPELLING = new RegExp(
  [VOWELS_WITH_DIGRAPH, APOSTROPHES, ARABIC_ARTICLE].map(({ source }) => source).join('|'),
  'i',
);

/** Returns one token for the whole name, independent of its word boundaries. */
export function getNameKey(words: readonly string[]): string {
  return NAME_KEY_PREFIX + words.join('');
}

/** Adds the spellings "Ruediger" for Rüdiger, "O Reilly" for O'Reilly and هلال for الهلال. */
export function listSpellings(name: string): string[] {
  if (!HAS_OTHER_SPELLING.test(name)) {
    return [name];
  }
  return [
    ...new Set([
      name,
      name.replace(VOWELS_WITH_DIGRAPH, (vowel) => DIGRAPHS[vowel.toLowerCase()] ?? vowel),
      name.replace(APOSTROPHES, ' '),
      name.replace(ARABIC_ARTICLE, '$1'),
    ]),
  ];
}

/**
 * Returns the tokens by which the names are found, separated by spaces: each word, each run of
 * final words joined ("debruyne") and each name key. The words of the first name come first.
 */
export function createSearchText(names: readonly string[]): string {
  const tokens = new Set<string>();
  for (const name of names) {
    for (const spelling of listSpellings(name)) {
      const words = normalizeSearchText(spelling).split(' ');
      words.forEach((word) => tokens.add(word));
      for (let startIndex = 1; startIndex < words.length - 1; startIndex++) {
        tokens.add(words.slice(startIndex).join(''));
      }
      tokens.add(getNameKey(omitClubDesignators(words)));
    }
  }
  return [...tokens].join(' ');
}

export function createPlayerSearchText(player: Player | SnapshotPlayer): string {
  return createSearchText([
    player.name,
    player.shortName,
    ...Object.values(player.localNames),
    ...Object.values(player.localShortNames),
    ...player.searchAliases,
  ]);
}

/** A team is also found by a prefix of its joined name: "alnas". */
export function createTeamSearchText(names: readonly string[]): string {
  return createSearchText([...names, ...names.map((name) => getSearchWords(name).join(''))]);
}

export function listClubNames(club: Club): string[] {
  return [club.name, ...Object.values(club.localNames), ...club.searchAliases];
}

/** The tokens by which a club's players are found. A name key would make each an exact match. */
export function createClubSearchText(club: Club): string {
  return createTeamSearchText(listClubNames(club))
    .split(' ')
    .filter((token) => !token.startsWith(NAME_KEY_PREFIX))
    .join(' ');
}
