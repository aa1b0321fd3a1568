import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useScrollToView } from '../FormScrollView';
import { ScrollRow } from '../ScrollRow';
import { SectionHeader } from '../SectionHeader';
import { Icon } from '../../primitives/Icon';
import { Pressable } from '../../primitives/Pressable';
import { useContentColumn } from '../../primitives/useContentColumn';
import { useTheme } from '../../themes/ThemeProvider';
import { INK, PAPER } from '../../tokens/colors';
import { ICON_SIZES, MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING } from '../../tokens/dimensions';
import { pickReadableColor } from '../../../graphics/color/contrast';
import type { HexColor } from '../../../types/badge';
import { CustomColorPanel } from './CustomColorPanel';
import { convertHsvToHex } from './hsvColor';

/** The distance from a swatch to the edge of its touch area. */
const SWATCH_INSET = 3;
/** Less than 100, so that a rounding error cannot wrap a row's last swatch. */
const ROW_WIDTH_PERCENT = 99.9;
const WEDGE_COUNT = 12;
/** A fraction of one wedge. It hides the anti-aliasing gaps between adjacent wedges. */
const WEDGE_OVERLAP = 0.05;
const HUE_WEDGES = Array.from({ length: WEDGE_COUNT }, (_, index) => {
  const formatWedgePoint = (step: number): string => {
    const angle = (step / WEDGE_COUNT) * 2 * Math.PI;
    return `${2 * Math.sin(angle)} ${-2 * Math.cos(angle)}`;
  };
  return {
    path: `M0 0L${formatWedgePoint(index)}L${formatWedgePoint(index + 1 + WEDGE_OVERLAP)}Z`,
    color: convertHsvToHex({ hue: index / WEDGE_COUNT, saturation: 0.85, brightness: 0.95 }),
  };
});

export interface Swatch {
  color: HexColor;
  label: string;
  /** Fills the swatch's lower corner. */
  accentColor?: HexColor;
}

interface ColorPickerProps {
  label: string;
  swatches: readonly Swatch[];
  value: HexColor;
  /** Needed when swatches may share a color. -1 marks value as a custom color. */
  selectedIndex?: number;
  /** Omits the heading, and scrolls the swatches on one line. */
  isCompact?: boolean;
  /** swatchIndex is undefined for a custom color. */
  onChange: (color: HexColor, swatchIndex?: number) => void;
}

/** A heading, a row of swatches, and a last swatch that expands into controls for any color. */
export function ColorPicker({
  label,
  swatches,
  value,
  selectedIndex = swatches.findIndex((swatch) => swatch.color === value),
  isCompact = false,
  onChange,
}: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerRef = useRef<View>(null);
  const scrollToView = useScrollToView();
  const rowWidth = useContentColumn().width - 2 * (SPACING.lg - SWATCH_INSET);
  const columnCount = Math.floor(rowWidth / MIN_TOUCH_SIZE);
  const touchAreaStyle: ViewStyle = {
    width: isCompact ? MIN_TOUCH_SIZE : `${ROW_WIDTH_PERCENT / columnCount}%`,
    height: isCompact ? MIN_TOUCH_SIZE : rowWidth / columnCount,
  };

  function toggleCustomPanel(): void {
    setIsExpanded(!isExpanded);
    if (!isExpanded) {
      scrollToView?.(pickerRef.current);
    }
  }

  const swatchStyle = [styles.swatch, { borderColor: colors.outline }];
  const checkMark = (
    <Icon
      name="check"
      size={ICON_SIZES.lg}
      strokeWidth={3}
      tint={pickReadableColor(value, [PAPER, INK])}
    />
  );
  const swatchButtons = (
    <>
      {swatches.map((swatch, index) => (
        <Pressable
          key={swatch.label}
          role="radio"
          label={swatch.label}
          aria-checked={index === selectedIndex}
          onPress={() => onChange(swatch.color, index)}
          style={touchAreaStyle}
        >
          <View style={[swatchStyle, { backgroundColor: swatch.color }]}>
            {swatch.accentColor !== undefined && (
              <View style={[styles.accent, { backgroundColor: swatch.accentColor }]} />
            )}
            {index === selectedIndex && checkMark}
          </View>
        </Pressable>
      ))}
      <Pressable
        label={t('images.colorPicker.anyColor')}
        aria-expanded={isExpanded}
        aria-selected={selectedIndex === -1}
        onPress={toggleCustomPanel}
        style={touchAreaStyle}
      >
        <View style={swatchStyle}>
          <View style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox="-1 -1 2 2">
              {HUE_WEDGES.map(({ path, color }) => (
                <Path key={color} d={path} fill={color} />
              ))}
            </Svg>
          </View>
          {selectedIndex === -1 && (
            <View style={[styles.customColor, { backgroundColor: value }]}>{checkMark}</View>
          )}
        </View>
      </Pressable>
    </>
  );

  return (
    <View
      ref={pickerRef}
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      style={styles.picker}
    >
      {isCompact ? (
        <ScrollRow>
          <View style={styles.row}>{swatchButtons}</View>
        </ScrollRow>
      ) : (
        <>
          <SectionHeader title={label} />
          <View style={[styles.row, styles.wrappingRow]}>{swatchButtons}</View>
        </>
      )}
      {isExpanded && <CustomColorPanel value={value} onChange={onChange} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  row: { flexDirection: 'row', marginHorizontal: -SWATCH_INSET },
  wrappingRow: { flexWrap: 'wrap' },
  swatch: {
    flex: 1,
    margin: SWATCH_INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
    overflow: 'hidden',
  },
  accent: {
    position: 'absolute',
    end: -11,
    bottom: -11,
    width: 22,
    height: 22,
    transform: [{ rotate: '45deg' }],
  },
  customColor: { padding: SPACING.xxs, borderRadius: RADII.sm },
});
