import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '../../primitives/Pressable';
import { Text } from '../../primitives/Text';
import { useTheme } from '../../themes/ThemeProvider';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING } from '../../tokens/dimensions';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments that do not fit on one line wrap onto the next. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.outline, borderColor: colors.outline }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            label={option.accessibilityLabel ?? option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { backgroundColor: isSelected ? colors.text : colors.panel }]}
          >
            <Text variant="label" color={isSelected ? 'background' : 'text'} align="center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.hairline,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
  },
});
