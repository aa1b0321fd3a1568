import { CUSTOM_COPY_ID_PREFIX } from '../../engine/player/createCustomCopy';
import {
  planCopyChanges,
  type CopyChanges,
  type StoredCopy,
} from '../../engine/player/planCopyChanges';
import type { SqlDatabase, SqlStatement } from '../../services/sqlDatabase';
import type { Player } from '../../types/player';
import type { Stored } from './jsonColumns';
import { buildCustomPlayerUpsert, CLUB_JOIN, PLAYER_COLUMNS, toPlayer } from './playerRows';

/** Includes renamed copies, whose ids stay in use. */
export async function selectStoredCopies(database: SqlDatabase): Promise<StoredCopy[]> {
  const rows = await database.selectRows<Stored<Player> & { isEdited: number | null }>(
    `SELECT ${PLAYER_COLUMNS}, is_edited AS isEdited FROM players ${CLUB_JOIN}
      WHERE search_rank < 0 AND players.id LIKE '${CUSTOM_COPY_ID_PREFIX}%'`,
  );
  return rows.map(({ isEdited, ...row }) => ({
    player: toPlayer(row),
    isEdited: isEdited === null ? null : Boolean(isEdited),
  }));
}

/** Compares the squad members and the copies with the staged snapshot. */
export async function planStagedCopyChanges(
  database: SqlDatabase,
): Promise<{ changes: CopyChanges; droppedMembers: Player[] }> {
  const storedCopies = await selectStoredCopies(database);
  const droppedRows = await database.selectRows<Stored<Player>>(
    `SELECT ${PLAYER_COLUMNS} FROM players ${CLUB_JOIN}
      WHERE players.id IN (SELECT player_id FROM squad_members) AND source = 'db'
        AND players.id NOT IN (SELECT id FROM staged_players) ORDER BY search_rank`,
  );
  const originalRows = await database.selectRows<Stored<Player>>(
    `SELECT ${PLAYER_COLUMNS} FROM staged_players AS players ${CLUB_JOIN}
      WHERE players.id IN (SELECT original_player_id FROM main.players WHERE search_rank < 0)`,
  );
  const droppedMembers = droppedRows.map(toPlayer);
  return {
    changes: planCopyChanges(storedCopies, droppedMembers, originalRows.map(toPlayer)),
    droppedMembers,
  };
}

function buildMemberReassignment([oldId, newId]: [string, string]): SqlStatement[] {
  return [
    {
      // A squad that holds both players keeps the one with newId.
      sql: `DELETE FROM squad_members WHERE player_id = ?
        AND squad_id IN (SELECT squad_id FROM squad_members WHERE player_id = ?)`,
      parameters: [oldId, newId],
    },
    // Slots and backups follow through ON UPDATE CASCADE.
    {
      sql: 'UPDATE squad_members SET player_id = ? WHERE player_id = ?',
      parameters: [newId, oldId],
    },
  ];
}

/** The returned originals must be in `players` before these statements run. */
export function buildCopyStatements(changes: CopyChanges): SqlStatement[] {
  return [
    ...changes.detachedCopyIds.map((id) => ({
      sql: 'UPDATE players SET original_player_id = NULL WHERE id = ?',
      parameters: [id],
    })),
    ...changes.newCopies.flatMap(buildCustomPlayerUpsert),
    ...[...changes.newIdsByOldId].flatMap(buildMemberReassignment),
    ...changes.deletedCopyIds.map((id) => ({
      sql: 'DELETE FROM players WHERE id = ?',
      parameters: [id],
    })),
  ];
}
