import { createCustomCopy, getOriginalId } from '../../engine/player/createCustomCopy';
import type { PlayerMatch, PlayerPage, PlayerQuery } from '../../engine/search/playerQuery';
import { getPersonId } from '../../engine/squad/selectors';
import type { SqlDatabase, SqlStatement, SqlValue } from '../../services/sqlDatabase';
import type { NationCode, Player } from '../../types/player';
import { selectStoredCopies } from './customCopies';
import type { Stored } from './jsonColumns';
import { buildCustomPlayerUpsert, CLUB_JOIN, PLAYER_COLUMNS, toPlayer } from './playerRows';
import { buildIndexInsertion, buildIndexRemoval } from './search/searchIndex';
import { searchPlayerNames, searchPlayers } from './search/searchPlayers';
import { selectRowsByIds } from './statements';

export interface PlayerRepository {
  searchPlayers(query: PlayerQuery): Promise<PlayerPage>;
  /** The first `limit` matches of each name. "Jordan" is a name here, never a nation. */
  searchPlayerNames(names: readonly string[], limit: number): Promise<PlayerMatch[][]>;
  findPlayer(id: string): Promise<Player | null>;
  /** In rank order. */
  listClubPlayers(clubId: string): Promise<Player[]>;
  /** In no fixed order, omitting unknown ids. */
  listPlayers(ids: readonly string[]): Promise<Player[]>;
  /** Oldest first, copies included. */
  listCustomPlayers(): Promise<Player[]>;
  /** Inserts or updates. Repeats applyPlayerEdit's kit number rule for squads not in memory. */
  saveCustomPlayer(player: Player): Promise<void>;
  /** Also removes the player from every stored squad. Ignores the id of a database player. */
  deleteCustomPlayer(id: string): Promise<void>;
  /** Maps each id to its player, else to that player's copy or original, else omits it. */
  resolvePlayers(ids: readonly string[]): Promise<Map<string, Player>>;
  /** Returns a copy of a database player with an unused id, without storing it. */
  createCopy(original: Player): Promise<Player>;
  /** The nationality of the newest player that the user created with one. */
  findLastCustomNationality(): Promise<NationCode | null>;
}

const SELECT_PLAYERS = `SELECT ${PLAYER_COLUMNS} FROM players ${CLUB_JOIN}`;
const IS_CUSTOM_PLAYER = "id = ? AND source = 'custom'";

/** Inserts or updates the row and its entry in the search index. */
export function buildCustomPlayerStatements(player: Player): SqlStatement[] {
  return [
    buildIndexRemoval(player.id),
    ...buildCustomPlayerUpsert(player),
    ...buildIndexInsertion(player),
  ];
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
    searchPlayers: (query) => searchPlayers(database, query),
    searchPlayerNames: (names, limit) => searchPlayerNames(database, names, limit),

    async findPlayer(id) {
      const sql = `${SELECT_PLAYERS} WHERE players.id = ?`;
      const [player] = await selectPlayers(sql, [id]);
      return player ?? null;
    },

    listClubPlayers(clubId) {
      const sql = `${SELECT_PLAYERS} WHERE club_id = ? ORDER BY search_rank`;
      return selectPlayers(sql, [clubId]);
    },

    listCustomPlayers() {
      return selectPlayers(`${SELECT_PLAYERS} WHERE search_rank < 0 ORDER BY search_rank DESC`);
    },

    async saveCustomPlayer(player) {
      if (player.source !== 'custom') {
        throw new TypeError(`player.source must be 'custom', received '${player.source}'`);
      }
      await database.executeBatch([
        {
          sql: `UPDATE squad_members SET kit_number = ?
            WHERE player_id = ? AND kit_number IS (SELECT kit_number FROM players WHERE id = ?)
              AND NOT EXISTS (SELECT 1 FROM squad_members AS holders
                WHERE holders.squad_id = squad_members.squad_id AND holders.kit_number = ?)`,
          parameters: [player.kitNumber, player.id, player.id, player.kitNumber],
        },
        ...buildCustomPlayerStatements(player),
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
      const players = await listPlayers([...new Set([...ids, ...ids.map(getOriginalId)])]);
      const isAnyMissing = ids.some((id) => !players.some((player) => player.id === id));
      const copies = isAnyMissing ? await selectStoredCopies(database) : [];
      const playersById = new Map([
        ...copies.map(({ player }) => [getPersonId(player), player] as const),
        ...players.map((player) => [player.id, player] as const),
      ]);
      return new Map(
        ids.flatMap((id) => {
          const player = playersById.get(id) ?? playersById.get(getOriginalId(id));
          return player ? [[id, player] as const] : [];
        }),
      );
    },

    async createCopy(original) {
      const copies = await selectStoredCopies(database);
      return createCustomCopy(
        original,
        copies.map(({ player }) => player.id),
      );
    },

    async findLastCustomNationality() {
      const [row] = await database.selectRows<{ nationalityCode: NationCode }>(
        `SELECT nationality_code AS nationalityCode FROM players
          WHERE search_rank < 0 AND original_player_id IS NULL AND nationality_code <> ''
          ORDER BY search_rank LIMIT 1`,
      );
      return row?.nationalityCode ?? null;
    },
  };
}
