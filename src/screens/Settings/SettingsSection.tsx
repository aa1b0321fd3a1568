import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, SectionHeader, SPACING } from '../../design-system';

interface SettingsSectionProps {
  title: string;
  /** Shown between the heading and the card. */
  banner?: ReactNode;
}

/** Without children, the section has no card. */
export function SettingsSection({
  title,
  banner,
  children,
}: PropsWithChildren<SettingsSectionProps>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {banner}
      {children ? (
        <Card isRaised={false} contentStyle={styles.card}>
          {children}
        </Card>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  card: { paddingHorizontal: SPACING.md },
});
