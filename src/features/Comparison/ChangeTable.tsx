import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuotaChip, useQuotaChipLabel } from '../../components/QuotaChip';
import {
  Card,
  Chip,
  COMPACT_MAX_TEXT_SCALE,
  Divider,
  Icon,
  ICON_SIZES,
  SPACING,
  Text,
} from '../../design-system';
import {
  convertValueChange,
  type SquadComparison,
  type ValueChange,
} from '../../engine/squad/compareSquads';
import { useFormatters } from '../../i18n/useFormatters';
import type { QuotaSummary } from '../../types/quota';

const UNKNOWN_VALUE = '–';

export function ChangeTable({ comparison }: { comparison: SquadComparison }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatDecimal, formatExactMoney, displayCurrency } = useFormatters();
  const { playerCount, averageAge, totalValue, quota } = comparison;
  return (
    <Card contentStyle={styles.table}>
      <ValueRow label={t('compare.players')} change={playerCount} formatValue={formatInteger} />
      <Divider />
      <ValueRow label={t('compare.averageAge')} change={averageAge} formatValue={formatDecimal} />
      <Divider />
      <ValueRow
        label={t('compare.totalValue')}
        change={convertValueChange(totalValue, displayCurrency)}
        formatValue={(cents) =>
          formatExactMoney({ cents, currencyCode: displayCurrency.currencyCode })
        }
      />
      {(quota.before ?? quota.after) && (
        <>
          <Divider />
          <Row label={t('compare.quota')}>
            <QuotaCell summary={quota.before} />
            <Icon name="arrowForward" size={ICON_SIZES.sm} color="textSubtle" />
            <QuotaCell summary={quota.after} />
          </Row>
        </>
      )}
    </Card>
  );
}

function Row({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={styles.values}>{children}</View>
    </View>
  );
}

interface ValueRowProps {
  label: string;
  change: ValueChange;
  formatValue: (value: number) => string;
}

function ValueRow({
  label,
  change: { before, after, difference },
  formatValue,
}: ValueRowProps): ReactElement {
  const differenceText = useFormatters().formatDifference(difference, formatValue);
  return (
    <Row label={label}>
      <Text variant="numeral" color="textSubtle">
        {before === null ? UNKNOWN_VALUE : formatValue(before)}
      </Text>
      <Icon name="arrowForward" size={ICON_SIZES.sm} color="textSubtle" />
      <Text variant="numeral">{after === null ? UNKNOWN_VALUE : formatValue(after)}</Text>
      {differenceText !== null && (
        <View style={styles.difference}>
          <Chip tone="highlight" maxScale={COMPACT_MAX_TEXT_SCALE} label={differenceText} />
        </View>
      )}
    </Row>
  );
}

function QuotaCell({ summary }: { summary: QuotaSummary | null }): ReactElement {
  const { t } = useTranslation();
  const getQuotaChipLabel = useQuotaChipLabel();
  if (!summary) {
    return <Chip label={t('compare.ruleOff')} maxScale={COMPACT_MAX_TEXT_SCALE} />;
  }
  return (
    <View aria-label={getQuotaChipLabel(summary)}>
      <QuotaChip summary={summary} isCompact />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: SPACING.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    minHeight: 48,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
  difference: { marginStart: SPACING.xs },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
