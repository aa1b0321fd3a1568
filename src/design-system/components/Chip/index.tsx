import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../primitives/Icon';
import type { IconName } from '../../primitives/iconRegistry';
import { Pressable } from '../../primitives/Pressable';
import { Text } from '../../primitives/Text';
import { useTheme } from '../../themes/ThemeProvider';
import type { ColorToken } from '../../tokens/colors';
import { ICON_SIZES, MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING } from '../../tokens/dimensions';

const TONE_COLORS = {
  neutral: { fill: 'panel', border: 'outlineMuted', content: 'text' },
  selected: { fill: 'primaryTint', border: 'outline', content: 'text' },
  highlight: { fill: 'highlight', border: 'outline', content: 'onHighlight' },
  error: { fill: 'error', border: 'outline', content: 'onError' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorToken>>;

interface ChipProps {
  /** Omit it only inside a control that has a label of its own. */
  label?: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
  leading?: ReactElement;
  maxScale?: number;
}

/** A static pill. SelectableChip is the control. */
export function Chip({
  label,
  tone = 'neutral',
  icon,
  leading,
  maxScale,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      {icon && <Icon name={icon} size={ICON_SIZES.xs} color={content} strokeWidth={2.6} />}
      {leading}
      {label !== undefined && (
        <Text variant="chip" color={content} maxScale={maxScale} style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}

interface SelectableChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  /** What a screen reader announces, when label is an abbreviation. */
  accessibilityLabel?: string;
}

export function SelectableChip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  accessibilityLabel = label,
}: SelectableChipProps): ReactElement {
  return (
    <Pressable
      label={accessibilityLabel}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      <Chip
        label={label}
        tone={isSelected ? 'selected' : 'neutral'}
        icon={isSelected ? 'check' : undefined}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 32,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xxs,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xxs,
  },
});
