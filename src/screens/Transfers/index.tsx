import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Dialog, Screen } from '../../design-system';
import { hasTransfers } from '../../engine/transfer/selectors';
import { completeTransfers } from '../../engine/transfer/transferEdits';
import { getTransferPlan } from '../../engine/transfer/transferPlan';
import { HistoryButtons } from '../../features/HistoryButtons';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { useShowSquadToast } from '../../features/SquadToast/useShowSquadToast';
import { TransferSheet, type TransferTarget } from '../../features/Transfers/TransferSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { useEditSquad, useSquad } from '../../store/useSquad';
import type { PlayerDestination } from '../../types/navigation';
import { BudgetSheet } from './BudgetSheet';
import { DeparturesSheet } from './DeparturesSheet';
import { PlanCard } from './PlanCard';
import { TransferList } from './TransferList';

type OverlayName = 'budget' | 'departures' | 'complete';

export function TransfersScreen({ route, navigation }: ScreenProps<'Transfers'>): ReactElement {
  const { squadId } = route.params;
  const { t } = useTranslation();
  const { displayCurrency } = useFormatters();
  const squad = useSquad(squadId);
  const editSquad = useEditSquad(squadId);
  const showSquadToast = useShowSquadToast();
  const [overlayName, setOverlayName] = useState<OverlayName | null>(null);
  const [target, setTarget] = useState<TransferTarget | null>(null);
  const closeOverlay = (): void => setOverlayName(null);
  const plan = getTransferPlan(squad, displayCurrency);
  const emptySlotCount = squad.slots.filter(({ playerId }) => playerId === null).length;

  function openPicker(destination: PlayerDestination): void {
    navigation.navigate('PlayerPicker', { squadId, destination, hasPlanFilters: true });
  }

  function pickReplacement(): void {
    const slotIndex = squad.slots.findIndex(({ playerId }) => playerId === null);
    openPicker({ kind: 'slot', slotIndex });
  }

  function confirmCompletion(): void {
    closeOverlay();
    editSquad(completeTransfers);
    showSquadToast(squadId, t('transfers.complete.done'));
  }

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={t('transfers.title')}
          trailing={<HistoryButtons squadId={squadId} />}
        />
      }
      footer={
        <Button
          icon="share"
          label={t('transfers.share')}
          isDisabled={!hasTransfers(squad)}
          onPress={() => navigation.navigate('ImageComposer', { squadId, kind: 'transfers' })}
        />
      }
    >
      <PlanCard
        squad={squad}
        plan={plan}
        onBudgetPress={() => setOverlayName('budget')}
        onQuotaPress={() => navigation.navigate('ForeignPlayers', { squadId })}
      />
      <TransferList
        direction="in"
        entries={plan.ins}
        onAdd={() => openPicker({ kind: 'bench', isSigning: true })}
        onEntryPress={setTarget}
      />
      <TransferList
        direction="out"
        entries={plan.outs}
        onAdd={() => setOverlayName('departures')}
        onEntryPress={setTarget}
      />
      {plan.outs.length > 0 && emptySlotCount > 0 && (
        <Banner
          tone="notice"
          icon="shirt"
          title={t('transfers.emptySlots', { count: emptySlotCount })}
          action={{ label: t('players.picker.replaceTitle'), onPress: pickReplacement }}
        />
      )}
      {hasTransfers(squad) && (
        <Button
          icon="check"
          variant="secondary"
          label={t('transfers.complete.action')}
          onPress={() => setOverlayName('complete')}
        />
      )}
      <TransferSheet squad={squad} target={target} onClose={() => setTarget(null)} />
      <BudgetSheet squad={squad} isVisible={overlayName === 'budget'} onClose={closeOverlay} />
      <DeparturesSheet
        squad={squad}
        isVisible={overlayName === 'departures'}
        onClose={closeOverlay}
      />
      <Dialog
        isVisible={overlayName === 'complete'}
        title={t('transfers.complete.title')}
        message={t('transfers.complete.message')}
        confirmLabel={t('transfers.complete.confirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmCompletion}
        onCancel={closeOverlay}
      />
    </Screen>
  );
}
