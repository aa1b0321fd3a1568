import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast, useTheme } from '../../design-system';
import { canCreateSquad } from '../../engine/entitlement/squadLimit';
import { suggestCopyName } from '../../i18n/suggestCopyName';
import type { NewSquadRequest } from '../../store/squadsStore';
import { useAppStores, useIsPro, useSquadsStore } from '../../store/StoreProvider';
import type { SquadSummary } from '../../types/squad';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import { useOpenPaywall } from '../../features/Billing/useOpenPaywall';
import { useShowSquadToast } from '../../features/SquadToast/useShowSquadToast';
import type { SquadActionHandler } from './squadActions';

type Overlay =
  { kind: 'new' } | { kind: 'actions' | 'send' | 'rename' | 'delete'; summary: SquadSummary };

interface SquadListActions {
  overlay: Overlay | null;
  closeOverlay: () => void;
  openNewSquadSheet: () => void;
  runSquadAction: SquadActionHandler;
  createSquad: (request: NewSquadRequest, onCreated: () => void) => void;
  /** Deletes the squad of the open 'delete' overlay. */
  deleteSquad: () => void;
}

export function useSquadListActions(): SquadListActions {
  const { t } = useTranslation();
  const { language } = useTheme();
  const navigation = useAppNavigation();
  const openPaywall = useOpenPaywall();
  const { showError, hideError } = useErrorToast();
  const showSquadToast = useShowSquadToast();
  const { squadsStore, badgeActions } = useAppStores();
  const isPro = useIsPro();
  const squadCount = useSquadsStore((state) => state.summaries.length);
  const [overlay, setOverlay] = useState<Overlay | null>(null);

  const runSquadAction = useCallback<SquadActionHandler>(
    (action, summary) => {
      function duplicateSquad(): void {
        const { summaries, addDuplicate } = squadsStore.getState();
        const name = suggestCopyName(summary.name, summaries, t);
        const duplicateId = addDuplicate(summary.id, name);
        if (duplicateId === null) {
          openPaywall('squadLimit', duplicateSquad);
        } else {
          showSquadToast(duplicateId, t('squads.duplicated', { name }));
        }
      }

      if (action === 'open') {
        navigation.navigate('SquadEditor', { squadId: summary.id });
      } else if (action === 'duplicate') {
        setOverlay(null);
        duplicateSquad();
      } else {
        setOverlay({ kind: action, summary });
      }
    },
    [navigation, openPaywall, showSquadToast, squadsStore, t],
  );

  function openNewSquadSheet(): void {
    if (canCreateSquad(isPro, squadCount)) {
      setOverlay({ kind: 'new' });
    } else {
      openPaywall('squadLimit', () => setOverlay({ kind: 'new' }));
    }
  }

  function createSquad(request: NewSquadRequest, onCreated: () => void): void {
    setOverlay(null);
    const squadId = squadsStore.getState().addSquad({ ...request, language });
    if (squadId === null) {
      // The Pro entitlement expired while the sheet was open.
      openPaywall('squadLimit', () => createSquad(request, onCreated));
    } else {
      onCreated();
      navigation.navigate('SquadEditor', { squadId });
    }
  }

  function deleteSquad(): void {
    setOverlay(null);
    if (overlay?.kind === 'delete') {
      hideError();
      squadsStore
        .getState()
        .deleteSquad(overlay.summary.id)
        .then(badgeActions.deleteUnusedPhotos, () => showError(t('squads.deleteFailed')));
    }
  }

  return {
    overlay,
    closeOverlay: () => setOverlay(null),
    openNewSquadSheet,
    runSquadAction,
    createSquad,
    deleteSquad,
  };
}
