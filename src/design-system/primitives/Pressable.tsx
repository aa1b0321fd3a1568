import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface PressableProps extends Omit<NativePressableProps, 'style'> {
  /** What a screen reader announces. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
}

export function Pressable({
  label,
  role = 'button',
  disabled,
  style,
  ...nativeProps
}: PressableProps): ReactElement {
  return (
    <NativePressable
      {...nativeProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
