import { isLikelyError, listSpaceCorrections } from '../../../engine/search/corrections';
import { MATCH_QUALITIES, type MatchQuality } from '../../../engine/search/matchQuality';
import { findNationPhrases, type NationPhrase } from '../../../engine/search/parseSearchText';
import type { NationMatcher } from '../../../engine/search/playerQuery';
import { getNameKey } from '../../../engine/search/searchText';
import { formatLiteral } from '../statements';

/** Precedes the nation code in the player_search_content view. */
const NATION_TOKEN_PREFIX = '§';

/** A shorter word is more often the start of a long name than a name without its last letter. */
const MIN_COMPLETED_LENGTH = 4;

/** The players who match `terms` and no earlier tier. They precede those of all later tiers. */
export interface Tier {
  /** A SQL expression for the FTS query, or null for every player. */
  terms: string | null;
  /** The equivalent of terms as a condition on `players`, which is cheaper to negate. */
  rowCondition?: string;
  /** True when rowCondition also holds for the players of every earlier tier. */
  coversEarlierTiers?: boolean;
  /** A SQL expression for the index in MATCH_QUALITIES. */
  quality: string;
  /** True when the tier can hold too many players to sort. Its quality must then be constant. */
  isLarge: boolean;
}

function formatQuality(quality: MatchQuality): string {
  return String(MATCH_QUALITIES.indexOf(quality));
}

export const ALL_PLAYERS_TIER: Tier = {
  terms: null,
  quality: formatQuality('prefix'),
  isLarge: true,
};

// Normalized words are lower case and free of punctuation, so none is an FTS operator.
function formatPrefixTerms(words: readonly string[]): string {
  return words.map((word) => `${word}*`).join(' ');
}

// Both FTS syntaxes match the same rows: the enhanced one parses the parentheses, and the standard
// one (Android) ignores them but binds OR more tightly than AND.
function formatAlternatives(terms: readonly string[]): string {
  return `(${terms.join(' OR ')})`;
}

function formatNationTerms({ nationCodes, remainingWords }: NationPhrase): string {
  const nationTokens = nationCodes.map((code) => NATION_TOKEN_PREFIX + code);
  return `${formatPrefixTerms(remainingWords)} ${formatAlternatives(nationTokens)}`;
}

function formatPrefixCondition(prefix: string): string {
  return `instr(' ' || search_text || ' ', ${formatLiteral(` ${prefix}`)})`;
}

function formatNameOrClubCondition(prefix: string): string {
  const condition = formatPrefixCondition(prefix);
  // In the subquery, search_text is the club's column.
  return `(${condition} OR EXISTS (SELECT 1 FROM clubs WHERE clubs.id = club_id AND ${condition}))`;
}

function formatTokenCondition(token: string): string {
  return formatPrefixCondition(`${token} `);
}

/** The one-word names that are one letter longer than word: Jorge precedes Jørgensen for "jorg". */
function getCompletionTier(word: string): Tier {
  const nameKeys = `group_concat(${formatLiteral(getNameKey([]))} || term, ' OR ')`;
  return {
    // The second group excludes a name of several words that has the same key.
    terms: `(SELECT '(' || ${nameKeys} || ') (' || group_concat(term, ' OR ') || ')'
      FROM search_words WHERE term GLOB ${formatLiteral(`${word}?`)})`,
    rowCondition: [getNameKey([word]), word]
      .map((stem) => `' ' || search_text || ' ' GLOB ${formatLiteral(`* ${stem}[^ ] *`)}`)
      .join(' AND '),
    quality: formatQuality('prefix'),
    isLarge: false,
  };
}

// These two functions repeat getMatchQuality, so that it orders rows before paging. A property
// test compares them.

function getSingleWordTiers(word: string): Tier[] {
  const nameKey = getNameKey([word]);
  const isExact = formatTokenCondition(nameKey);
  return [
    {
      terms: formatLiteral(nameKey),
      rowCondition: isExact,
      quality: formatQuality('exact'),
      isLarge: false,
    },
    {
      terms: formatLiteral(`name:${word}`),
      rowCondition: formatTokenCondition(word),
      quality: formatQuality('word'),
      isLarge: true,
    },
    ...(word.length >= MIN_COMPLETED_LENGTH ? [getCompletionTier(word)] : []),
    {
      terms: formatLiteral(`name:${word}*`),
      rowCondition: `${formatPrefixCondition(word)} OR ${isExact}`,
      coversEarlierTiers: true,
      quality: formatQuality('prefix'),
      isLarge: true,
    },
    { terms: formatLiteral(`club:${word}*`), quality: formatQuality('related'), isLarge: true },
  ];
}

/** Several words match few players, so one sort is cheaper than an intersection for each tier. */
function getMultipleWordTiers(words: readonly string[]): Tier[] {
  const nameKey = getNameKey(words);
  const quality = `CASE
    WHEN NOT (${words.map(formatPrefixCondition).join(' AND ')}) THEN ${formatQuality('related')}
    WHEN ${words.map(formatTokenCondition).join(' AND ')} THEN ${formatQuality('word')}
    ELSE ${formatQuality('prefix')} END`;
  return [
    {
      terms: formatLiteral(nameKey),
      rowCondition: formatTokenCondition(nameKey),
      quality: formatQuality('exact'),
      isLarge: false,
    },
    {
      terms: formatLiteral(formatPrefixTerms(words)),
      rowCondition: words.map(formatNameOrClubCondition).join(' AND '),
      quality,
      isLarge: false,
    },
  ];
}

/** The tiers of every quality but near. words must not be empty. */
export function getDirectTiers(words: readonly string[], findNationCodes: NationMatcher): Tier[] {
  return [
    ...(words.length === 1 ? words.flatMap(getSingleWordTiers) : getMultipleWordTiers(words)),
    ...findNationPhrases(words, findNationCodes).map((phrase) => ({
      terms: formatLiteral(formatNationTerms(phrase)),
      quality: formatQuality('related'),
      isLarge: phrase.remainingWords.length === 0,
    })),
  ];
}

/**
 * Whole names with one likely error, whole names with one other error, then every other
 * combination of corrections.
 */
export function getNearTiers(
  words: readonly string[],
  correctionsByWord: ReadonlyMap<string, readonly string[]>,
): Tier[] {
  const getCorrections = (word: string): readonly string[] => correctionsByWord.get(word) ?? [];
  const names = words.flatMap((word, wordIndex) => {
    const corrections = getCorrections(word);
    return (corrections.length > 0 ? corrections : listSpaceCorrections(word)).map(
      (correction) => ({
        key: getNameKey(words.map((other, index) => (index === wordIndex ? correction : other))),
        isLikely: isLikelyError(word, correction),
      }),
    );
  });
  const nameTerms = [
    names.filter(({ isLikely }) => isLikely),
    names.filter(({ isLikely }) => !isLikely),
  ]
    .filter((group) => group.length > 0)
    .map((group) => formatAlternatives(group.map(({ key }) => key)));
  if (nameTerms.length === 0) {
    return [];
  }
  const wordTerms = words.map((word) => formatAlternatives([`${word}*`, ...getCorrections(word)]));
  return [...nameTerms, wordTerms.join(' ')].map((terms) => ({
    terms: formatLiteral(terms),
    quality: formatQuality('near'),
    isLarge: false,
  }));
}
