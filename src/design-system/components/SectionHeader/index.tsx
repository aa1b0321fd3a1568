import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../primitives/Text';
import { SPACING } from '../../tokens/dimensions';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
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
