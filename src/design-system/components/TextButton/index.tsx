import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Pressable } from '../../primitives/Pressable';
import { Text } from '../../primitives/Text';
import type { ColorToken } from '../../tokens/colors';
import { MIN_TOUCH_SIZE } from '../../tokens/dimensions';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
  maxScale?: number;
}

export function TextButton({
  label,
  onPress,
  color = 'onPrimaryTint',
  isDisabled,
  maxScale,
}: TextButtonProps): ReactElement {
  return (
    <Pressable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Text variant="label" color={color} align="center" maxScale={maxScale}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
