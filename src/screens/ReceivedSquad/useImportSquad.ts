import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { DEFAULT_FORMATION_ID } from '../../data/formations';
import { useErrorToast } from '../../design-system';
import { createReceivedSquad } from '../../engine/share/createReceivedSquad';
import type { MatchedPlayers } from '../../engine/share/matchSentPlayers';
import type { SquadDocument } from '../../engine/share/squadDocument';
import { useOpenPaywall } from '../../features/Billing/useOpenPaywall';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import { useShowSquadToast } from '../../features/SquadToast/useShowSquadToast';
import { suggestCopyName } from '../../i18n/suggestCopyName';
import { selectSquad } from '../../store/squadsStore';
import { useAppStores } from '../../store/StoreProvider';
import type { Squad } from '../../types/squad';

interface SquadImport {
  /** Opens the Paywall at the free limit. */
  addReceivedSquad: () => void;
  replaceSquad: (squadId: string) => void;
  isReplacing: boolean;
}

/** Each action stores the squad with its new players in one transaction, and opens the editor. */
export function useImportSquad(
  squadDocument: SquadDocument,
  { players, newPlayerIds }: MatchedPlayers,
): SquadImport {
  const { t } = useTranslation();
  const { squadsStore } = useAppStores();
  const navigation = useAppNavigation();
  const openPaywall = useOpenPaywall();
  const { showError, hideError } = useErrorToast();
  const showSquadToast = useShowSquadToast();
  const sentName = squadDocument.settings.name;

  /** Keeps only the identity of squad. Renames the result if another squad has sentName. */
  function overwriteSquad(squad: Squad): Squad {
    const otherSummaries = squadsStore.getState().summaries.filter(({ id }) => id !== squad.id);
    const isNameUsed = otherSummaries.some(({ name }) => name === sentName);
    return {
      ...createReceivedSquad(squadDocument, players, squad),
      name: isNameUsed ? suggestCopyName(sentName, otherSummaries, t) : sentName,
    };
  }

  function openEditor(squadId: string): void {
    const { name } = selectSquad(squadsStore.getState(), squadId);
    showSquadToast(squadId, t('squads.duplicated', { name }));
    navigation.popToTop();
    navigation.navigate('SquadEditor', { squadId });
  }

  function addReceivedSquad(): void {
    const squadId = squadsStore.getState().addSquad({
      name: sentName,
      formationId: DEFAULT_FORMATION_ID,
      initialEdit: overwriteSquad,
      newPlayerIds,
    });
    if (squadId === null) {
      openPaywall('squadLimit', addReceivedSquad);
    } else {
      openEditor(squadId);
    }
  }

  const replaceMutation = useMutation({
    mutationFn: async (squadId: string) => {
      await squadsStore.getState().loadSquads([squadId]);
      squadsStore.getState().editSquadWithNewPlayers(squadId, overwriteSquad, newPlayerIds);
    },
    onMutate: hideError,
    onError: () => showError(t('receive.replaceFailed')),
  });

  return {
    addReceivedSquad,
    replaceSquad: (squadId) =>
      replaceMutation.mutate(squadId, { onSuccess: () => openEditor(squadId) }),
    isReplacing: replaceMutation.isPending,
  };
}
