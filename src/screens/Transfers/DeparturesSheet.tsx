import { FlashList } from '@shopify/flash-list';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuotaChip, useQuotaChipLabel } from '../../components/QuotaChip';
import { TransferChip } from '../../components/TransferChip';
import { BottomSheet, Button, Divider, EmptyState, SPACING } from '../../design-system';
import { joinSpokenDetails } from '../../engine/formatting/details';
import { getQuotaSummary } from '../../engine/quota/quotaSummary';
import { getRetainedMembers } from '../../engine/transfer/selectors';
import { addDepartures, type DepartureKinds } from '../../engine/transfer/transferEdits';
import { getTransferPlan } from '../../engine/transfer/transferPlan';
import { useSheetDiscardGuard } from '../../features/Transfers/useSheetDiscardGuard';
import { describePlan } from '../../i18n/transferTexts';
import { useFormatters } from '../../i18n/useFormatters';
import { useEditSquad } from '../../store/useSquad';
import type { Squad } from '../../types/squad';
import { DepartureRow } from './DepartureRow';

interface DeparturesSheetProps {
  squad: Squad;
  isVisible: boolean;
  onClose: () => void;
}

interface DeparturesFormProps {
  squad: Squad;
  onDirtyChange: (isDirty: boolean) => void;
  onClose: () => void;
}

/** Sells or loans several players in one undo step, with a preview of the plan and the quota. */
export function DeparturesSheet({ squad, isVisible, onClose }: DeparturesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { setIsDirty, requestClose, closeSheet, discardBanner } = useSheetDiscardGuard(onClose);
  return (
    <BottomSheet
      isFullHeight
      title={t('transfers.sellOrLoan')}
      isVisible={isVisible}
      footer={discardBanner}
      onClose={requestClose}
    >
      <DeparturesForm squad={squad} onDirtyChange={setIsDirty} onClose={closeSheet} />
    </BottomSheet>
  );
}

function DeparturesForm({ squad, onDirtyChange, onClose }: DeparturesFormProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const getQuotaChipLabel = useQuotaChipLabel();
  const editSquad = useEditSquad(squad.id);
  const [kindsByPlayerId, setKindsByPlayerId] = useState<DepartureKinds>({});
  const members = getRetainedMembers(squad);
  const previewSquad = addDepartures(squad, kindsByPlayerId, formatters.displayCurrency);
  const plan = getTransferPlan(previewSquad, formatters.displayCurrency);
  const quotaSummary = getQuotaSummary(previewSquad);
  const isDirty = previewSquad !== squad;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function saveDepartures(): void {
    editSquad((latestSquad) =>
      addDepartures(latestSquad, kindsByPlayerId, formatters.displayCurrency),
    );
    onClose();
  }

  if (members.length === 0) {
    return (
      <EmptyState icon="players" title={t('quota.page.emptyTitle')}>
        <Button label={t('common.close')} onPress={onClose} />
      </EmptyState>
    );
  }
  return (
    <>
      <FlashList
        testID="departure-list"
        data={members}
        extraData={kindsByPlayerId}
        keyExtractor={({ player }) => player.id}
        contentContainerStyle={styles.list}
        renderItem={({ item: member }) => (
          <DepartureRow
            squad={squad}
            member={member}
            kind={kindsByPlayerId[member.player.id]}
            onChange={(kind) =>
              setKindsByPlayerId((kinds) => ({ ...kinds, [member.player.id]: kind }))
            }
          />
        )}
      />
      <Divider />
      <View style={styles.footer}>
        <View
          accessible
          aria-live="polite"
          aria-label={joinSpokenDetails([
            describePlan(plan, t, formatters),
            quotaSummary && getQuotaChipLabel(quotaSummary),
          ])}
          style={styles.preview}
        >
          <TransferChip plan={plan} />
          {quotaSummary && <QuotaChip summary={quotaSummary} isCompact />}
        </View>
        <Button label={t('transfers.addToPlan')} isDisabled={!isDirty} onPress={saveDepartures} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
  preview: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
});
