import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  OptionTile,
  SectionHeader,
  SPACING,
  Text,
  useContentColumn,
  useTheme,
} from '../../design-system';
import { clampNumber } from '../../engine/math/arithmetic';

const MIN_TILE_WIDTH = 80;
const TILE_GAP = SPACING.sm;

interface TilePickerProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getName: (value: Value) => string;
  renderGraphic: (value: Value) => ReactNode;
  onSelect: (value: Value) => void;
}

/** A heading and a radio group of labeled thumbnails. A larger textScale gives fewer columns. */
export function TilePicker<Value extends string>({
  label,
  values,
  selectedValue,
  getName,
  renderGraphic,
  onSelect,
}: TilePickerProps<Value>): ReactElement {
  const { textScale } = useTheme();
  const widthWithGap = useContentColumn().width - 2 * SPACING.lg + TILE_GAP;
  const maxColumnCount = Math.floor(widthWithGap / (MIN_TILE_WIDTH * textScale + TILE_GAP));
  const columnCount = clampNumber(maxColumnCount, 1, values.length);
  const width = Math.floor(widthWithGap / columnCount) - TILE_GAP;
  return (
    <View style={styles.section}>
      <SectionHeader title={label} />
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {values.map((value) => (
          <OptionTile
            key={value}
            label={getName(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
            style={[styles.tile, { width }]}
          >
            {renderGraphic(value)}
            <Text variant="micro" align="center" style={styles.name}>
              {getName(value)}
            </Text>
          </OptionTile>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: { justifyContent: 'flex-start', gap: SPACING.xxs, paddingTop: SPACING.tight },
  name: { alignSelf: 'stretch' },
});
