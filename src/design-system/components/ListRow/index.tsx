import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../primitives/Icon';
import type { IconName } from '../../primitives/iconRegistry';
import { Pressable } from '../../primitives/Pressable';
import { Text } from '../../primitives/Text';
import { ICON_SIZES, SPACING } from '../../tokens/dimensions';
import { Checkbox } from '../Checkbox';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** When defined, the row is an option with the role selectionRole. */
  isSelected?: boolean;
  selectionRole?: 'radio' | 'checkbox';
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  hasChevron,
  isSelected,
  selectionRole = 'radio',
  isDestructive,
  isDisabled,
  onPress,
}: ListRowProps): ReactElement {
  const color = isDestructive ? 'onErrorTint' : 'text';
  return (
    <Pressable
      label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={color} />}
      {leading}
      <View style={styles.text}>
        <Text variant="bodyBold" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSubtle">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {selectionRole === 'checkbox' ? (
        <Checkbox isChecked={isSelected === true} />
      ) : (
        isSelected && <Icon name="check" color="primary" strokeWidth={3} />
      )}
      {hasChevron && <Icon name="forward" size={ICON_SIZES.lg} color="textSubtle" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
