import type { StoreApi } from 'zustand';

import type { PlayerRepository } from '../api/database/playerRepository';
import type { WriteQueue } from '../api/database/writeQueue';
import { applyPlayerEdit } from '../engine/squad/applyPlayerEdit';
import { mapHistory } from '../engine/squad/history';
import { removeMember } from '../engine/squad/memberEdits';
import { replacePlayers } from '../engine/squad/replacePlayers';
import { getMembers } from '../engine/squad/selectors';
import type { Logger } from '../services/logger';
import type { Player } from '../types/player';
import type { SquadEdit, SquadsState } from './squadsStore';

/** Changes to player rows, each of which also updates the squads that are in memory. */
export interface PlayerActions {
  /** Inserts or updates. Rejects, changing nothing, when storage fails. */
  saveCustomPlayer: (player: Player) => Promise<void>;
  /** Removes the player from every squad. Rejects, changing nothing, when storage fails. */
  deleteCustomPlayer: (playerId: string) => Promise<void>;
  /** Must be called from inside the write queue. Never rejects: a failure sets hasStalePlayers. */
  applyDatabaseRefresh: () => Promise<void>;
  /** Also reloads stale players. Never rejects: a squad that fails again stays in unsavedSquadIds. */
  retryFailedSaves: () => Promise<void>;
}

interface Dependencies {
  playerRepository: PlayerRepository;
  writeQueue: WriteQueue;
  squadsStore: StoreApi<SquadsState>;
  logger: Logger;
  onPlayersChanged: () => void;
}

function mapValues<Value>(
  record: Readonly<Record<string, Value>>,
  mapValue: (value: Value) => Value,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value)]));
}

export function createPlayerActions({
  playerRepository,
  writeQueue,
  squadsStore,
  logger,
  onPlayersChanged,
}: Dependencies): PlayerActions {
  function updateLoadedSquads(update: SquadEdit): void {
    squadsStore.setState(({ squadsById, historiesById }) => ({
      squadsById: mapValues(squadsById, update),
      historiesById: mapValues(historiesById, (history) => mapHistory(history, update)),
    }));
  }

  /**
   * Also creates the custom copy of a removed player who was only in unsaved squads during a
   * refresh.
   */
  async function reloadMemberPlayers(): Promise<void> {
    const members = Object.values(squadsStore.getState().squadsById).flatMap(getMembers);
    const playersByOldId = await playerRepository.resolvePlayers([
      ...new Set(members.map(({ player }) => player.id)),
    ]);
    for (const { player } of members) {
      if (!playersByOldId.has(player.id)) {
        const customPlayer =
          player.source === 'db' ? await playerRepository.createCopy(player) : player;
        await playerRepository.saveCustomPlayer(customPlayer);
        playersByOldId.set(player.id, customPlayer);
      }
    }
    updateLoadedSquads((squad) => replacePlayers(squad, playersByOldId));
    squadsStore.setState({ hasStalePlayers: false });
  }

  return {
    saveCustomPlayer: (player) =>
      writeQueue.enqueue(async () => {
        await playerRepository.saveCustomPlayer(player);
        updateLoadedSquads((squad) => applyPlayerEdit(squad, player));
        onPlayersChanged();
      }),

    deleteCustomPlayer: (playerId) =>
      writeQueue.enqueue(async () => {
        await playerRepository.deleteCustomPlayer(playerId);
        squadsStore.setState({ historiesById: {} });
        updateLoadedSquads((squad) =>
          playerId in squad.membersById ? removeMember(squad, playerId) : squad,
        );
        onPlayersChanged();
      }),

    async applyDatabaseRefresh() {
      await reloadMemberPlayers().catch((error: unknown) => {
        logger.logError('reloadMemberPlayers', error);
        squadsStore.setState({ hasStalePlayers: true });
      });
      squadsStore.setState({ historiesById: {} });
      onPlayersChanged();
    },

    async retryFailedSaves() {
      const { unsavedSquadIds, hasStalePlayers, saveSquad } = squadsStore.getState();
      if (unsavedSquadIds.length > 0 || hasStalePlayers) {
        // A save also fails when a refresh removed a member's player. If the reload fails,
        // hasStalePlayers or the saves below report it.
        await writeQueue
          .enqueue(reloadMemberPlayers)
          .catch((error: unknown) => logger.logError('reloadMemberPlayers', error));
        await Promise.all(unsavedSquadIds.map(saveSquad));
      }
    },
  };
}
