import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  COMPACT_MAX_TEXT_SCALE,
  Icon,
  ICON_SIZES,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { getVerdictTitle, listFixes, listNotes } from '../../i18n/quotaTexts';
import type { QuotaSummary } from '../../types/quota';
import { QuotaCounter } from './QuotaCounter';

const WITHIN_QUOTA_STYLE = {
  icon: 'radioOn',
  fill: 'primaryTint',
  accent: 'onPrimaryTint',
} as const;
const OVER_QUOTA_STYLE = { icon: 'warning', fill: 'errorTint', accent: 'onErrorTint' } as const;

interface QuotaCardProps {
  summary: QuotaSummary;
  /** Omits the fixes and notes, so that the card can stay pinned in a sheet's footer. */
  isCompact?: boolean;
}

/** The verdict, what would fix it, and a meter for each limit. */
export function QuotaCard({ summary, isCompact = false }: QuotaCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOverQuota = summary.excessCount > 0;
  const { icon, fill, accent } = isOverQuota ? OVER_QUOTA_STYLE : WITHIN_QUOTA_STYLE;
  const sentences = isCompact ? [] : [...listFixes(summary, t), ...listNotes(summary, t)];
  return (
    <Card isRaised={!isCompact}>
      <View
        accessible
        role={isOverQuota && !isCompact ? 'alert' : undefined}
        aria-live={isCompact ? undefined : 'polite'}
        style={[
          styles.verdict,
          !isCompact && styles.tallVerdict,
          { backgroundColor: colors[fill] },
        ]}
      >
        <Icon
          name={icon}
          size={isCompact ? ICON_SIZES.sm : ICON_SIZES.standard}
          color={accent}
          strokeWidth={2.6}
        />
        <View style={styles.text}>
          <Text
            variant={isCompact ? 'label' : 'bodyBold'}
            color={accent}
            maxScale={isCompact ? COMPACT_MAX_TEXT_SCALE : undefined}
          >
            {getVerdictTitle(summary, t)}
          </Text>
          {sentences.length > 0 && <Text variant="caption">{sentences.join(' ')}</Text>}
        </View>
      </View>
      {summary.limits.length > 0 && (
        <View style={styles.counters}>
          {summary.limits.map((limit) => (
            <QuotaCounter key={limit.kind} limit={limit} summary={summary} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  tallVerdict: { paddingVertical: SPACING.sm },
  text: { flex: 1 },
  counters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
