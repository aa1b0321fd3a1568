import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, Text, useTheme } from '../../design-system';
import type { PlanEntry } from '../../engine/transfer/transferPlan';
import { useFormatters } from '../../i18n/useFormatters';

/** A transfer's fee, below a tag for a loan or a free transfer. */
export function TransferFee({ entry: { transfer, fee } }: { entry: PlanEntry }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatExactMoney } = useFormatters();
  return (
    <View style={styles.column}>
      {transfer.kind !== 'permanent' && (
        <View style={[styles.tag, { backgroundColor: colors.text }]}>
          <Text variant="section" color="background">
            {t(`transfers.kind.${transfer.kind}`)}
          </Text>
        </View>
      )}
      {fee !== null && (
        <Text variant="numeral" align="end">
          {formatExactMoney(fee)}
        </Text>
      )}
      {fee === null && transfer.kind === 'permanent' && (
        <Text variant="caption" color="textSubtle" align="end">
          {t('transfers.unknownFee')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  tag: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.hairline, borderRadius: RADII.sm },
});
