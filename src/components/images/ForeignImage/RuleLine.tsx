import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INK, LIGHT_COLORS, PAPER, SPACING, useTheme } from '../../../design-system';
import { joinDetails } from '../../../engine/formatting/details';
import { findMatchingPreset } from '../../../engine/quota/presets';
import { CONTENT_WIDTH } from '../../../graphics/image/imageMetrics';
import { formatCounter, getLimitName, getPresetName } from '../../../i18n/quotaTexts';
import { useFormatters } from '../../../i18n/useFormatters';
import type { QuotaSummary } from '../../../types/quota';
import { Flag } from '../../Flag';
import { GraphicText } from '../../Graphic/GraphicText';
import { FittedLabel } from '../parts/FittedLabel';
import { Panel } from '../parts/Panel';

export const RULE_LINE_HEIGHT = 30;

const FLAG_WIDTH = 21;
const LIMIT_NAME_WIDTH = 80;
const LIMIT_WIDTH = LIMIT_NAME_WIDTH + 55;
const TEXT_WIDTH = CONTENT_WIDTH - FLAG_WIDTH - 40;

/** The home nation, the preset, and the limits that have no player panel. */
export function RuleLine({ summary }: { summary: QuotaSummary }): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const { getNationName } = useFormatters();
  const { rule } = summary;
  const preset = findMatchingPreset(rule);
  const limits = summary.limits.filter(({ kind }) => kind === 'starters' || kind === 'squad');
  return (
    <Panel color={PAPER} style={styles.panel} contentStyle={styles.content}>
      <Flag nationCode={rule.homeNation} width={FLAG_WIDTH} />
      <View style={styles.name}>
        <FittedLabel
          text={joinDetails([
            getNationName(rule.homeNation),
            preset && getPresetName(preset, t, direction),
          ])}
          font="heading"
          fontSize={15}
          maxWidth={TEXT_WIDTH - limits.length * LIMIT_WIDTH}
          color={INK}
        />
      </View>
      {limits.map((limit) => (
        <View key={limit.kind} style={styles.limit}>
          <FittedLabel
            text={getLimitName(limit.kind, rule, t)}
            font="display"
            fontSize={14}
            maxWidth={LIMIT_NAME_WIDTH}
            color={INK}
            isUpperCase
          />
          <GraphicText
            font="display"
            fontSize={18}
            color={limit.excessCount > 0 ? LIGHT_COLORS.error : INK}
          >
            {formatCounter(limit)}
          </GraphicText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { height: RULE_LINE_HEIGHT },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  name: { flex: 1, alignItems: 'flex-start' },
  limit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
