import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../primitives/Icon';
import { Pressable } from '../../primitives/Pressable';
import { Text } from '../../primitives/Text';
import { useTheme } from '../../themes/ThemeProvider';
import { PAPER } from '../../tokens/colors';
import { ICON_SIZES, MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING } from '../../tokens/dimensions';

interface SwitchProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A labelled row that toggles as a whole. */
export function Switch({ label, description, isOn, onChange }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      label={label}
      role="switch"
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text variant="bodyBold">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSubtle">
            {description}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.track,
          {
            alignItems: isOn ? 'flex-end' : 'flex-start',
            backgroundColor: isOn ? colors.primary : colors.panelMuted,
            borderColor: colors.outline,
          },
        ]}
      >
        <View style={[styles.thumb, { borderColor: colors.outline }]}>
          {isOn && <Icon name="check" size={ICON_SIZES.xs} color="onHighlight" strokeWidth={3.5} />}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
  track: { width: 54, padding: SPACING.xxs, borderWidth: OUTLINE_WIDTH, borderRadius: RADII.lg },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: PAPER,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
  },
});
