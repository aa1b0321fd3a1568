import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, SectionHeader, SPACING } from '../../design-system';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <Card isRaised={false} contentStyle={styles.card}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  card: { paddingHorizontal: SPACING.md },
});
