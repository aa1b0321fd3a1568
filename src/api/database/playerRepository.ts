import { getCustomCopyId } from '../../engine/player/createCustomCopy';
import type { PlayerQuery } from '../../engine/search/playerQuery';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../services/sqlDatabase';
import type { NationCode, Player } from '../../types/player';
import { buildPlayerSearch } from './buildPlayerSearch';
import type { Stored } from './jsonColumns';
import { CLUB_JOIN, MIN_SEARCH_RANK, PLAYER_COLUMNS, toPlayer, toPlayerRow } from './playerRows';
import { buildUpsertStatements, selectRowsByIds } from './statements';

export interface PlayerRepository {
  searchPlayers(query: PlayerQuery): Promise<Player[]>;
  findPlayer(id: string): Promise<Player | null>;
  /** In rank order. */
  listClubPlayers(clubId: string): Promise<Player[]>;
  /** In no fixed order, omitting unknown ids. */
  listPlayers(ids: readonly string[]): Promise<Player[]>;
  /** Inserts or updates. Each membership that has the player's old number takes the new one. */
  saveCustomPlayer(player: Player): Promise<void>;
  /** Also removes the player from every stored squad. Ignores the id of a database player. */
  deleteCustomPlayer(id: string): Promise<void>;
  /** Maps each id to its player, else to that player's custom copy, else omits it. */
  resolvePlayers(ids: readonly string[]): Promise<Map<string, Player>>;
  /** The nationality of the newest player that the user created. */
  findLastCustomNationality(): Promise<NationCode | null>;
}

const SELECT_PLAYERS = `SELECT ${PLAYER_COLUMNS} FROM players ${CLUB_JOIN}`;
const IS_CUSTOM_PLAYER = "id = ? AND source = 'custom'";

/** Must precede the change to `players`: FTS reads the old row to find the tokens to remove. */
function buildIndexRemoval(id: string): SqlStatement {
  return {
    sql: `DELETE FROM player_search
      WHERE docid = (SELECT search_rank FROM players WHERE ${IS_CUSTOM_PLAYER})`,
    parameters: [id],
  };
}

function buildIndexInsertion(id: string): SqlStatement {
  return {
    sql: `INSERT INTO player_search (docid, name, club, nation) SELECT * FROM player_search_content
      WHERE rowid = (SELECT search_rank FROM players WHERE id = ?)`,
    parameters: [id],
  };
}

export function createPlayerRepository(database: SqlDatabase): PlayerRepository {
  async function selectPlayers(sql: string, parameters?: readonly SqlValue[]): Promise<Player[]> {
    return (await database.selectRows<Stored<Player>>(sql, parameters)).map(toPlayer);
  }

  async function listPlayers(ids: readonly string[]): Promise<Player[]> {
    const rows = await selectRowsByIds<Stored<Player>>(
      database,
      ids,
      (placeholders) => `${SELECT_PLAYERS} WHERE players.id IN (${placeholders})`,
    );
    return rows.map(toPlayer);
  }

  return {
    listPlayers,

    async searchPlayers(query) {
      const statement = buildPlayerSearch(query);
      return statement ? selectPlayers(statement.sql, statement.parameters) : [];
    },

    async findPlayer(id) {
      const sql = `${SELECT_PLAYERS} WHERE players.id = ?`;
      const [player] = await selectPlayers(sql, [id]);
      return player ?? null;
    },

    listClubPlayers(clubId) {
      const sql = `${SELECT_PLAYERS} WHERE club_id = ? ORDER BY search_rank`;
      return selectPlayers(sql, [clubId]);
    },

    async saveCustomPlayer(player) {
      if (player.source !== 'custom') {
        throw new TypeError(`player.source must be 'custom', received '${player.source}'`);
      }
      const row = {
        ...toPlayerRow(player),
        source: player.source,
        original_player_id: player.originalPlayerId,
      };
      await database.executeBatch([
        {
          sql: `UPDATE squad_members SET kit_number = ?
            WHERE player_id = ? AND kit_number IS (SELECT kit_number FROM players WHERE id = ?)`,
          parameters: [player.kitNumber, player.id, player.id],
        },
        buildIndexRemoval(player.id),
        ...buildUpsertStatements('players', row, { search_rank: `${MIN_SEARCH_RANK} - 1` }),
        buildIndexInsertion(player.id),
      ]);
    },

    deleteCustomPlayer(id) {
      return database.executeBatch([
        buildIndexRemoval(id),
        {
          sql: `DELETE FROM squad_members
            WHERE player_id = (SELECT id FROM players WHERE ${IS_CUSTOM_PLAYER})`,
          parameters: [id],
        },
        { sql: `DELETE FROM players WHERE ${IS_CUSTOM_PLAYER}`, parameters: [id] },
      ]);
    },

    async resolvePlayers(ids) {
      const players = await listPlayers([...ids, ...ids.map(getCustomCopyId)]);
      const playersById = new Map(players.map((player) => [player.id, player]));
      return new Map(
        ids.flatMap((id) => {
          const player = playersById.get(id) ?? playersById.get(getCustomCopyId(id));
          return player ? [[id, player] as const] : [];
        }),
      );
    },

    async findLastCustomNationality() {
      const [row] = await database.selectRows<{ nationalityCode: NationCode }>(
        `SELECT nationality_code AS nationalityCode FROM players
          WHERE search_rank < 0 AND original_player_id IS NULL ORDER BY search_rank LIMIT 1`,
      );
      return row?.nationalityCode ?? null;
    },
  };
}
