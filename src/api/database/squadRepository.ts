import type { SqlDatabase } from '../../services/sqlDatabase';
import type { Player } from '../../types/player';
import type { Squad, SquadSummary } from '../../types/squad';
import { buildSquadStatements } from './buildSquadStatements';
import { buildCustomPlayerStatements } from './playerRepository';
import { selectSquads } from './selectSquads';

export interface SquadRepository {
  /** Oldest first. */
  listSummaries(): Promise<SquadSummary[]>;
  /** In the order of `ids`, omitting unknown and unreadable ones. No write may overlap. */
  loadSquads(ids: readonly string[], onUnreadable?: (error: unknown) => void): Promise<Squad[]>;
  /**
   * Inserts or updates the squad and the custom newPlayers in one transaction. Rejects if another
   * member's player is not stored.
   */
  saveSquad(squad: Squad, newPlayers?: readonly Player[]): Promise<void>;
  deleteSquad(id: string): Promise<void>;
  /** Oldest first. */
  listSummariesWithPlayer(playerId: string): Promise<SquadSummary[]>;
  /** The photo files that stored badges reference. */
  listPhotoFileNames(): Promise<string[]>;
}

/** Insertion order, which unlike created_at does not depend on the device's clock. */
const OLDEST_FIRST = 'ORDER BY rowid';

export function createSquadRepository(database: SqlDatabase): SquadRepository {
  return {
    listSummaries() {
      return database.selectRows<SquadSummary>(`SELECT id, name FROM squads ${OLDEST_FIRST}`);
    },

    loadSquads(ids, onUnreadable) {
      return selectSquads(database, [...new Set(ids)], onUnreadable);
    },

    saveSquad(squad, newPlayers = []) {
      return database.executeBatch([
        ...newPlayers.flatMap(buildCustomPlayerStatements),
        ...buildSquadStatements(squad),
      ]);
    },

    deleteSquad(id) {
      return database.executeBatch([{ sql: 'DELETE FROM squads WHERE id = ?', parameters: [id] }]);
    },

    listSummariesWithPlayer(playerId) {
      return database.selectRows<SquadSummary>(
        `SELECT id, name FROM squads
          WHERE id IN (SELECT squad_id FROM squad_members WHERE player_id = ?) ${OLDEST_FIRST}`,
        [playerId],
      );
    },

    async listPhotoFileNames() {
      const rows = await database.selectRows<{ fileName: string }>(
        'SELECT photo_file_name AS fileName FROM badges WHERE photo_file_name IS NOT NULL',
      );
      return rows.map(({ fileName }) => fileName);
    },
  };
}
