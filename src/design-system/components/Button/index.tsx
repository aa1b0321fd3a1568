import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { HardShadow, offsetStyles } from '../../primitives/HardShadow';
import { Icon } from '../../primitives/Icon';
import type { IconName } from '../../primitives/iconRegistry';
import { Text } from '../../primitives/Text';
import { useTapGuard } from '../../primitives/useTapGuard';
import { useTheme } from '../../themes/ThemeProvider';
import type { ColorToken } from '../../tokens/colors';
import { ICON_SIZES, MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII, SPACING } from '../../tokens/dimensions';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'panel', content: 'text' },
  highlight: { fill: 'highlight', content: 'onHighlight' },
  danger: { fill: 'error', content: 'onError' },
} satisfies Record<string, { fill: ColorToken; content: ColorToken }>;

const DISABLED_COLORS = { fill: 'panelMuted', content: 'textSubtle' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const handlePress = useTapGuard(onPress);
  const { fill, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const borderColor = isDisabled ? colors.outlineMuted : colors.outline;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={style}
    >
      {({ pressed }) => (
        <>
          {!isDisabled && <HardShadow radius={RADII.md} />}
          <View
            style={[
              styles.surface,
              { backgroundColor: colors[fill], borderColor },
              pressed && offsetStyles.offset,
            ]}
          >
            {isBusy && <ActivityIndicator color={colors[content]} />}
            {!isBusy && icon && <Icon name={icon} size={ICON_SIZES.lg} color={content} />}
            <Text variant="heading" color={content} align="center" style={styles.label}>
              {label}
            </Text>
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE + 2 * OUTLINE_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
  },
  label: { flexShrink: 1 },
});
