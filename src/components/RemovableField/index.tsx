import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, SelectField, SPACING } from '../../design-system';

interface RemovableFieldProps extends Omit<ComponentProps<typeof SelectField>, 'style'> {
  /** Undefined while there is nothing to remove. */
  removal: { label: string; onPress: () => void } | undefined;
}

/** A select field with a remove button beside it while it has a value. */
export function RemovableField({ removal, ...fieldProps }: RemovableFieldProps): ReactElement {
  return (
    <View style={styles.row}>
      <SelectField {...fieldProps} style={styles.field} />
      {removal && <IconButton icon="clear" color="textSubtle" {...removal} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  field: { flex: 1 },
});
