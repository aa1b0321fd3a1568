import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, SegmentedControl, SPACING, Text, type IconName } from '../../design-system';

/** The control is beside the label when both fit, and below it otherwise. */
export function ChoiceRow<Value extends string>({
  icon,
  ...controlProps
}: ComponentProps<typeof SegmentedControl<Value>> & { icon: IconName }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <Icon name={icon} />
        <Text variant="bodyBold" style={styles.label}>
          {controlProps.label}
        </Text>
      </View>
      <View style={styles.control}>
        <SegmentedControl {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  title: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minWidth: 126,
  },
  label: { flexShrink: 1 },
  control: { flexGrow: 1, minWidth: 180, maxWidth: '100%' },
});
