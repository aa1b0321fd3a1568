import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TransferChip } from '../../components/TransferChip';
import { Chip, COMPACT_MAX_TEXT_SCALE, MIN_TOUCH_SIZE, Pressable } from '../../design-system';
import { hasTransfers } from '../../engine/transfer/selectors';
import { getTransferPlan } from '../../engine/transfer/transferPlan';
import { describePlan } from '../../i18n/transferTexts';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad } from '../../types/squad';

interface TransferButtonProps {
  squad: Squad;
  /** Omits the net spend, or the word "Transfers" while the squad has none. */
  isCompact: boolean;
  onPress: () => void;
}

/** A longer net spend, as in German or Arabic, would wrap the quota chip's text. */
const MAX_NET_SPEND_LENGTH = 8;

/** The plan's chip as a control, or "Transfers" while the squad has none. */
export function TransferButton({ squad, isCompact, onPress }: TransferButtonProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const plan = getTransferPlan(squad, formatters.displayCurrency);
  const isNetSpendLong = formatters.formatExactMoney(plan.netSpend).length > MAX_NET_SPEND_LENGTH;
  return (
    <Pressable
      label={describePlan(plan, t, formatters)}
      testID="transfer-chip"
      onPress={onPress}
      style={styles.button}
    >
      {hasTransfers(squad) ? (
        <TransferChip plan={plan} isCompact={isCompact || isNetSpendLong} />
      ) : (
        <Chip
          label={isCompact ? undefined : t('transfers.title')}
          icon="transfers"
          maxScale={COMPACT_MAX_TEXT_SCALE}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
