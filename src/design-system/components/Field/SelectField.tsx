import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../primitives/Icon';
import type { IconName } from '../../primitives/iconRegistry';
import { Pressable } from '../../primitives/Pressable';
import { Text } from '../../primitives/Text';
import { ICON_SIZES, SPACING } from '../../tokens/dimensions';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface SelectFieldProps extends FieldFrameProps {
  value: string;
  /** True when value only says that nothing is selected. */
  isPlaceholder?: boolean;
  onPress: () => void;
  leading?: ReactNode;
  icon?: IconName;
}

/** A button, styled as a text field, that opens a picker. */
export function SelectField({
  label,
  value,
  isPlaceholder,
  error,
  onPress,
  leading,
  icon = 'expand',
  style,
}: SelectFieldProps): ReactElement {
  return (
    <Pressable
      label={`${label}, ${value}`}
      accessibilityHint={error}
      onPress={onPress}
      style={style}
    >
      <FieldFrame label={label} error={error}>
        <View style={styles.row}>
          {leading}
          <Text color={isPlaceholder ? 'textSubtle' : 'text'} style={styles.value}>
            {value}
          </Text>
          <Icon name={icon} size={ICON_SIZES.md} color="textSubtle" />
        </View>
      </FieldFrame>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 30,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.tight,
  },
  value: { flex: 1 },
});
