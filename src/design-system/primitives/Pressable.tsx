import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITIES } from '../tokens/dimensions';
import { useTapGuard } from './useTapGuard';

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
  onPress,
  style,
  ...nativeProps
}: PressableProps): ReactElement {
  const handlePress = useTapGuard((event: GestureResponderEvent) => onPress?.(event));
  return (
    <NativePressable
      {...nativeProps}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
