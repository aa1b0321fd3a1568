import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, SelectField, SPACING } from '../../design-system';

interface RemovableFieldProps extends Omit<ComponentProps<typeof SelectField>, 'style'> {
  hasValue: boolean;
  removeLabel: string;
  onRemove: () => void;
}

/** A select field with a remove button beside it while it has a value. */
export function RemovableField({
  hasValue,
  removeLabel,
  onRemove,
  ...fieldProps
}: RemovableFieldProps): ReactElement {
  return (
    <View style={styles.row}>
      <SelectField {...fieldProps} style={styles.field} />
      {hasValue && (
        <IconButton icon="clear" label={removeLabel} color="textSubtle" onPress={onRemove} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  field: { flex: 1 },
});
