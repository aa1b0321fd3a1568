import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../primitives/Text';
import { SPACING } from '../../tokens/dimensions';
import type { LabelledAction } from '../Banner';
import { TextButton } from '../TextButton';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: LabelledAction;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" style={styles.text}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSubtle" style={styles.text}>
          {detail}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
});
