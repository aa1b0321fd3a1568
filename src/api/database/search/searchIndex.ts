import { createPlayerSearchText } from '../../../engine/search/searchText';
import type { SqlStatement } from '../../../services/sqlDatabase';
import type { Player } from '../../../types/player';
import { formatLiteral } from '../statements';

/** Omits nation tokens and name keys, which sort between the ASCII words and the others. */
const IS_WORD = "(term < '{' OR term >= 'À')";

export const REBUILD_INDEX_STATEMENTS: readonly SqlStatement[] = [
  { sql: "INSERT INTO player_search (player_search) VALUES ('rebuild')" },
  { sql: 'DELETE FROM search_words' },
  {
    sql: `INSERT INTO search_words SELECT term FROM player_search_terms WHERE col = '*' AND ${IS_WORD}`,
  },
  // Merges the segments, each of which costs every search a lookup. SQLite 3.9 discards pending
  // terms here, so this must follow the INSERT above, whose statement journal flushes them.
  { sql: "INSERT INTO player_search (player_search) VALUES ('optimize')" },
];

/**
 * Must precede the change to `players`: FTS reads the old row to find the tokens to remove. The
 * player's words stay in search_words until the next rebuild, and match no row.
 */
export function buildIndexRemoval(id: string): SqlStatement {
  return {
    sql: `DELETE FROM player_search
      WHERE docid = (SELECT search_rank FROM players WHERE id = ? AND source = 'custom')`,
    parameters: [id],
  };
}

/** Must follow the change to `players`. */
export function buildIndexInsertion(player: Player): SqlStatement[] {
  const tokenRows = createPlayerSearchText(player)
    .split(' ')
    .map((token) => `SELECT ${formatLiteral(token)} AS term`);
  return [
    {
      sql: `INSERT INTO player_search (docid, name, club, nation) SELECT * FROM player_search_content
        WHERE rowid = (SELECT search_rank FROM players WHERE id = ?)`,
      parameters: [player.id],
    },
    {
      sql: `INSERT OR IGNORE INTO search_words
        SELECT term FROM (${tokenRows.join(' UNION ALL ')}) WHERE ${IS_WORD}`,
    },
  ];
}
