import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeMembers, setMembersStatus } from '../../engine/squad/selectionEdits';
import { findMember, getMemberCount } from '../../engine/squad/selectors';
import { useShowSquadToast } from '../../features/SquadToast/useShowSquadToast';
import { useEditSquad } from '../../store/useSquad';
import type { MemberStatus, Squad } from '../../types/squad';

export interface MemberSelection {
  isActive: boolean;
  /** Omits selected players who are no longer members, for example after Undo. */
  playerIds: readonly string[];
  startSelection: () => void;
  endSelection: () => void;
  /** Deselects the players when all of them are selected, and otherwise selects them. */
  togglePlayers: (playerIds: readonly string[]) => void;
  /** This and removePlayers are one undo step each, and end the selection. */
  applyStatus: (status: MemberStatus) => void;
  removePlayers: () => void;
}

/** While the selection is active, going back ends it instead of leaving the screen. */
export function useMemberSelection(squad: Squad): MemberSelection {
  const { t } = useTranslation();
  const editSquad = useEditSquad(squad.id);
  const showSquadToast = useShowSquadToast();
  const [selectedIds, setSelectedIds] = useState<readonly string[] | null>(null);
  const isActive = selectedIds !== null && getMemberCount(squad) > 0;
  const playerIds = (selectedIds ?? []).filter((id) => findMember(squad, id));
  const count = playerIds.length;
  const endSelection = (): void => setSelectedIds(null);

  usePreventRemove(isActive, endSelection);

  function togglePlayers(toggledIds: readonly string[]): void {
    setSelectedIds((previousIds) => {
      const otherIds = (previousIds ?? []).filter((id) => !toggledIds.includes(id));
      const areAllSelected = toggledIds.every((id) => previousIds?.includes(id));
      return areAllSelected ? otherIds : [...otherIds, ...toggledIds];
    });
  }

  function applyStatus(status: MemberStatus): void {
    editSquad((latestSquad) => setMembersStatus(latestSquad, playerIds, status));
    endSelection();
    showSquadToast(
      squad.id,
      t('wholeSquad.statusChanged', { count, status: t(`common.status.${status}`) }),
    );
  }

  function removePlayers(): void {
    editSquad((latestSquad) => removeMembers(latestSquad, playerIds));
    endSelection();
    showSquadToast(squad.id, t('wholeSquad.removed', { count }));
  }

  return {
    isActive,
    playerIds,
    startSelection: () => setSelectedIds([]),
    endSelection,
    togglePlayers,
    applyStatus,
    removePlayers,
  };
}
