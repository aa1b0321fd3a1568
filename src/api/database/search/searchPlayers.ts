import { canCorrectWords } from '../../../engine/search/corrections';
import { MATCH_QUALITIES } from '../../../engine/search/matchQuality';
import { getSearchWords } from '../../../engine/search/parseSearchText';
import type {
  PlayerMatch,
  PlayerPage,
  PlayerQuery,
  SearchCursor,
} from '../../../engine/search/playerQuery';
import type { SqlDatabase } from '../../../services/sqlDatabase';
import type { Player } from '../../../types/player';
import type { Stored } from '../jsonColumns';
import { toPlayer } from '../playerRows';
import { formatPageSelect } from './formatPageSelect';
import { ALL_PLAYERS_TIER, getDirectTiers, getNearTiers, type Tier } from './searchTiers';
import { selectCorrections } from './selectCorrections';

const FIRST_CURSOR: SearchCursor = { isNear: false, offset: 0 };
const FIRST_NEAR_CURSOR: SearchCursor = { isNear: true, offset: 0 };

async function selectPage(
  database: SqlDatabase,
  tiers: readonly Tier[],
  excludedTiers: readonly Tier[],
  query: PlayerQuery,
): Promise<PlayerPage> {
  if (tiers.length === 0) {
    return { matches: [], nextCursor: null };
  }
  const { isNear, offset } = query.cursor ?? FIRST_CURSOR;
  const sql = formatPageSelect(tiers, excludedTiers, query, offset);
  const rows = await database.selectRows<Stored<Player> & { quality: number }>(sql);
  return {
    matches: rows.map(({ quality, ...row }) => ({
      player: toPlayer(row),
      quality: MATCH_QUALITIES[quality] ?? 'near',
    })),
    nextCursor: rows.length === query.limit ? { isNear, offset: offset + query.limit } : null,
  };
}

export async function searchPlayers(
  database: SqlDatabase,
  query: PlayerQuery,
): Promise<PlayerPage> {
  const words = getSearchWords(query.text);
  if (words.length === 0) {
    // Punctuation alone matches no row.
    return selectPage(database, query.text.trim() === '' ? [ALL_PLAYERS_TIER] : [], [], query);
  }

  const directTiers = getDirectTiers(words, query.findNationCodes);
  if (query.cursor?.isNear) {
    const nearTiers = getNearTiers(words, await selectCorrections(database, words));
    return selectPage(database, nearTiers, directTiers, query);
  }

  const page = await selectPage(database, directTiers, [], query);
  if (page.nextCursor !== null || !canCorrectWords(words)) {
    return page;
  }
  return page.matches.length > 0
    ? { ...page, nextCursor: FIRST_NEAR_CURSOR }
    : searchPlayers(database, { ...query, cursor: FIRST_NEAR_CURSOR });
}

/**
 * Returns the first matches of each name, as searchPlayers does without nations. The misspelt names
 * share one scan of search_words.
 */
export async function searchPlayerNames(
  database: SqlDatabase,
  names: readonly string[],
  limit: number,
): Promise<PlayerMatch[][]> {
  async function selectMatches(text: string, tiers: readonly Tier[]): Promise<PlayerMatch[]> {
    return (await selectPage(database, tiers, [], { text, findNationCodes: () => [], limit }))
      .matches;
  }

  const searches = [];
  for (const name of names) {
    const words = getSearchWords(name);
    const tiers = words.length === 0 ? [] : getDirectTiers(words, () => []);
    searches.push({ name, words, matches: await selectMatches(name, tiers) });
  }
  const misspeltSearches = searches.filter(
    ({ words, matches }) => matches.length === 0 && canCorrectWords(words),
  );
  const corrections = await selectCorrections(
    database,
    misspeltSearches.flatMap(({ words }) => words),
  );
  for (const search of misspeltSearches) {
    // The direct tiers matched no row, so none has to be excluded.
    search.matches = await selectMatches(search.name, getNearTiers(search.words, corrections));
  }
  return searches.map(({ matches }) => matches);
}
