import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, LIGHT_COLORS, PAPER, SPACING } from '../../../design-system';
import { CONTENT_WIDTH } from '../../../graphics/image/imageMetrics';
import { getVerdictTitle, listFixes, listNotes } from '../../../i18n/quotaTexts';
import type { QuotaSummary } from '../../../types/quota';
import { FittedLabel } from '../parts/FittedLabel';
import { Panel } from '../parts/Panel';

export const VERDICT_HEIGHT = 36;

const TEXT_WIDTH = CONTENT_WIDTH - 70;

/** The band holds one sentence, and one of several fixes would understate the excess. */
function findExplanation(summary: QuotaSummary, t: TFunction): string | undefined {
  const fixes = listFixes(summary, t);
  if (fixes.length > 0) {
    return fixes.length === 1 ? fixes[0] : undefined;
  }
  return summary.youngOverflowCount > 0
    ? t('images.foreign.overflow', { count: summary.youngOverflowCount })
    : listNotes(summary, t)[0];
}

export function Verdict({ summary }: { summary: QuotaSummary }): ReactElement {
  const { t } = useTranslation();
  const isOver = summary.excessCount > 0;
  const explanation = findExplanation(summary, t);
  return (
    <Panel
      color={isOver ? LIGHT_COLORS.error : LIGHT_COLORS.primary}
      style={styles.panel}
      contentStyle={styles.content}
    >
      <Icon name={isOver ? 'warning' : 'radioOn'} size={20} tint={PAPER} strokeWidth={2.6} />
      <View style={styles.text}>
        <FittedLabel
          text={getVerdictTitle(summary, t)}
          font="display"
          fontSize={21}
          maxWidth={TEXT_WIDTH * (explanation ? 0.38 : 1)}
          color={PAPER}
          isUpperCase
        />
      </View>
      {explanation !== undefined && (
        <View style={styles.explanation}>
          <FittedLabel
            text={explanation}
            font="heading"
            fontSize={14}
            maxWidth={TEXT_WIDTH * 0.62}
            color={PAPER}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { height: VERDICT_HEIGHT },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  text: { marginBottom: SPACING.xxs },
  explanation: { flex: 1, alignItems: 'flex-end' },
});
