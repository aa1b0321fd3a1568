import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../primitives/Icon';
import type { IconName } from '../../primitives/iconRegistry';
import { Pressable } from '../../primitives/Pressable';
import type { ColorToken } from '../../tokens/colors';
import { MIN_TOUCH_SIZE } from '../../tokens/dimensions';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  tint?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  tint,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Pressable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} color={color} tint={tint} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
