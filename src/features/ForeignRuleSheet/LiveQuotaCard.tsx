import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuotaCounters } from '../../components/QuotaCounters';
import { getVerdictTitle } from '../../components/QuotaVerdict';
import { Card, COMPACT_MAX_TEXT_SCALE, Icon, SPACING, Text, useTheme } from '../../design-system';
import type { QuotaSummary } from '../../types/quota';

const WITHIN_STYLE = { icon: 'radioOn', fill: 'primaryTint', accent: 'onPrimaryTint' } as const;
const OVER_STYLE = { icon: 'warning', fill: 'errorTint', accent: 'onErrorTint' } as const;

/** The verdict and the counters, small enough to stay pinned below the rule's fields. */
export function LiveQuotaCard({ summary }: { summary: QuotaSummary }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, fill, accent } = summary.excessCount > 0 ? OVER_STYLE : WITHIN_STYLE;
  return (
    <Card isRaised={false}>
      <View accessible style={[styles.verdict, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={16} color={accent} strokeWidth={2.6} />
        <Text variant="label" color={accent} maxScale={COMPACT_MAX_TEXT_SCALE} style={styles.title}>
          {getVerdictTitle(summary, t)}
        </Text>
      </View>
      <View style={styles.counters}>
        <QuotaCounters summary={summary} isCompact />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  counters: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
