import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  COMPACT_MAX_TEXT_SCALE,
  DirectionView,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { getMeterCells } from '../../engine/quota/meterCells';
import { describeLimit, getLimitName } from '../../i18n/quotaTexts';
import type { LimitResult, QuotaSummary } from '../../types/quota';
import { QuotaMeter } from '../QuotaMeter';

const CELL_HEIGHT = 14;

interface QuotaCounterProps {
  limit: LimitResult;
  summary: QuotaSummary;
}

/** One limit's name, count and meter. Two share a row. */
export function QuotaCounter({ limit, summary }: QuotaCounterProps): ReactElement {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const [meterWidth, setMeterWidth] = useState(0);
  return (
    <View
      accessible
      role="group"
      aria-label={describeLimit(limit, summary.rule, t)}
      style={styles.counter}
    >
      <View style={styles.row}>
        <Text variant="label" maxScale={COMPACT_MAX_TEXT_SCALE} style={styles.name}>
          {getLimitName(limit.kind, summary.rule, t)}
        </Text>
        <DirectionView direction="ltr" style={styles.fraction}>
          <Text
            variant="numeral"
            color={limit.excessCount > 0 ? 'onErrorTint' : 'text'}
            maxScale={COMPACT_MAX_TEXT_SCALE}
          >
            {limit.count}
          </Text>
          <Text variant="numeral" color="textSubtle" maxScale={COMPACT_MAX_TEXT_SCALE}>
            /{limit.max}
          </Text>
        </DirectionView>
      </View>
      <View
        testID="quota-meter-frame"
        style={[styles.meter, direction === 'rtl' && styles.mirrored]}
        onLayout={({ nativeEvent }) => setMeterWidth(nativeEvent.layout.width)}
      >
        {meterWidth > 0 && (
          <QuotaMeter
            cells={getMeterCells(limit, summary)}
            category={limit.kind === 'youngForeign' ? 'youngForeign' : 'foreign'}
            width={meterWidth}
            cellHeight={CELL_HEIGHT}
            colors={{
              foreign: limit.kind === 'squad' ? colors.primary : colors.secondary,
              youngForeign: colors.highlight,
              excess: colors.error,
              empty: colors.panel,
              outline: colors.outline,
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexGrow: 1, width: '45%', justifyContent: 'space-between', gap: SPACING.xxs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.tight },
  name: { flexShrink: 1 },
  fraction: { flexDirection: 'row', alignItems: 'baseline' },
  meter: { height: CELL_HEIGHT },
  mirrored: { transform: [{ scaleX: -1 }] },
});
