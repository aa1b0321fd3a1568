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
import type { MeterCell } from '../../engine/quota/meterCells';
import { QuotaMeter } from '../QuotaMeter';

const SPOKEN_LABEL_KEYS = {
  foreign: 'common.quotaChip.spokenForeign',
  youngForeign: 'common.quotaChip.spokenYoung',
} as const;

interface QuotaCounterProps {
  category: 'foreign' | 'youngForeign';
  count: number;
  maxCount: number;
  cells: readonly MeterCell[];
  isCompact: boolean;
}

/** One category's name, meter and count against its maximum. */
export function QuotaCounter({
  category,
  count,
  maxCount,
  cells,
  isCompact,
}: QuotaCounterProps): ReactElement {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const [meterWidth, setMeterWidth] = useState(0);
  const cellHeight = isCompact ? 14 : 20;
  const maxScale = isCompact ? COMPACT_MAX_TEXT_SCALE : undefined;
  const name = (
    <Text variant={isCompact ? 'label' : 'bodyBold'} maxScale={maxScale} style={styles.name}>
      {t(`common.countAs.${category}`)}
    </Text>
  );
  const meter = (
    <View
      testID="quota-meter-frame"
      style={[{ height: cellHeight }, direction === 'rtl' && styles.mirrored]}
      onLayout={({ nativeEvent }) => setMeterWidth(nativeEvent.layout.width)}
    >
      {meterWidth > 0 && (
        <QuotaMeter
          cells={cells}
          category={category}
          width={meterWidth}
          cellHeight={cellHeight}
          colors={{
            foreign: colors.secondary,
            youngForeign: colors.highlight,
            excess: colors.error,
            empty: colors.panel,
            outline: colors.outline,
          }}
        />
      )}
    </View>
  );
  const fraction = (
    <DirectionView direction="ltr" style={styles.fraction}>
      <Text
        variant={isCompact ? 'numeral' : 'numeralLarge'}
        color={cells.includes('excess') ? 'onErrorTint' : 'text'}
        maxScale={maxScale}
      >
        {count}
      </Text>
      <Text variant="numeral" color="textSubtle" maxScale={COMPACT_MAX_TEXT_SCALE}>
        /{maxCount}
      </Text>
    </DirectionView>
  );

  return (
    <View
      accessible
      role="group"
      aria-label={t(SPOKEN_LABEL_KEYS[category], { used: count, max: maxCount })}
      style={isCompact ? styles.column : styles.row}
    >
      {isCompact ? (
        <>
          <View style={styles.compactRow}>
            {name}
            {fraction}
          </View>
          {meter}
        </>
      ) : (
        <>
          <View style={styles.column}>
            {name}
            {meter}
          </View>
          {fraction}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  compactRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  column: { flex: 1, justifyContent: 'space-between', gap: SPACING.xs },
  mirrored: { transform: [{ scaleX: -1 }] },
  name: { flexShrink: 1 },
  fraction: { flexDirection: 'row', alignItems: 'baseline' },
});
