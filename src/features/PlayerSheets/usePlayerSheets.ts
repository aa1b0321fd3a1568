import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { removeMember, toggleCaptain } from '../../engine/squad/memberEdits';
import {
  applyDropAction,
  getDragSource,
  resolveDropAction,
  type DropEdit,
  type DropTarget,
} from '../../engine/squad/resolveDropAction';
import { findMember } from '../../engine/squad/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import { selectSquad } from '../../store/squadsStore';
import { useAppStores } from '../../store/StoreProvider';
import { useAppNavigation } from '../Routing/useAppNavigation';
import { useEditSquad } from '../../store/useSquad';
import { useShowSquadToast } from '../SquadToast/useShowSquadToast';
import { describeCaptainEdit } from './describeCaptainEdit';
import { describeDropEdit } from './describeDropEdit';

type SheetName =
  'details' | 'move' | 'backup' | 'kitNumber' | 'shirtName' | 'signing' | 'departure' | 'loan';

export type PlayerActionName = SheetName | 'bench' | 'captain' | 'replace' | 'edit' | 'remove';

export type OpenSheet =
  { type: SheetName; playerId: string } | { type: 'prompt'; playerId: string; slotIndex: number };

/** The functions are referentially stable, so that memoized markers can take them as props. */
export interface PlayerSheetsController {
  openSheet: OpenSheet | null;
  closeSheet: () => void;
  runAction: (name: PlayerActionName, playerId: string) => void;
  /** Applies the drop, or opens StartOrBackupSheet when a substitute is dropped on a slot. */
  dropPlayer: (playerId: string, target: DropTarget) => void;
  applyEdit: (edit: DropEdit) => void;
}

/** The state and actions of the member sheets. Pass the result to PlayerSheets. */
export function usePlayerSheets(squadId: string): PlayerSheetsController {
  const { t } = useTranslation();
  const { getName, language } = useFormatters();
  const navigation = useAppNavigation();
  const showSquadToast = useShowSquadToast();
  const { squadsStore, services } = useAppStores();
  const editSquad = useEditSquad(squadId);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = useCallback(() => setOpenSheet(null), []);
  const getSquad = useCallback(
    () => selectSquad(squadsStore.getState(), squadId),
    [squadsStore, squadId],
  );

  const applyEdit = useCallback(
    (edit: DropEdit) => {
      const previousSquad = getSquad();
      closeSheet();
      editSquad((squad) => applyDropAction(squad, edit));
      if (getSquad() !== previousSquad) {
        services.haptics.playFeedback('impact');
        AccessibilityInfo.announceForAccessibility(
          describeDropEdit(previousSquad, edit, t, language),
        );
      }
    },
    [getSquad, closeSheet, editSquad, services, t, language],
  );

  const dropPlayer = useCallback(
    (playerId: string, target: DropTarget) => {
      const squad = getSquad();
      const action = resolveDropAction(squad, getDragSource(squad, playerId), target);
      if (action.type === 'prompt') {
        setOpenSheet(action);
      } else if (action.type !== 'none') {
        applyEdit(action);
      }
    },
    [getSquad, applyEdit],
  );

  const runAction = useCallback(
    (name: PlayerActionName, playerId: string) => {
      const member = findMember(getSquad(), playerId);
      closeSheet();
      if (!member) {
        return;
      }
      switch (name) {
        case 'bench':
          return applyEdit({ type: 'bench', playerId });
        case 'captain':
          editSquad((squad) => toggleCaptain(squad, playerId));
          return AccessibilityInfo.announceForAccessibility(
            describeCaptainEdit(getName(member.player), getSquad().captainId === playerId, t),
          );
        case 'replace':
          return navigation.navigate('PlayerPicker', {
            squadId,
            destination: { kind: 'replace', playerId },
          });
        case 'edit':
          return navigation.navigate('EditCustomPlayer', { squadId, playerId });
        case 'remove':
          editSquad((squad) => removeMember(squad, playerId));
          return showSquadToast(
            squadId,
            t('editor.member.removed', { name: getName(member.player) }),
          );
        default:
          return setOpenSheet({ type: name, playerId });
      }
    },
    [getSquad, closeSheet, applyEdit, navigation, squadId, editSquad, showSquadToast, t, getName],
  );

  return { openSheet, closeSheet, runAction, dropPlayer, applyEdit };
}
