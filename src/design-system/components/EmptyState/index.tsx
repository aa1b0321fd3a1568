import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '../../primitives/Icon';
import type { IconName } from '../../primitives/iconRegistry';
import { Text } from '../../primitives/Text';
import { ICON_SIZES, SPACING } from '../../tokens/dimensions';
import { Card } from '../Card';

interface EmptyStateProps {
  title: string;
  /** Keeps the title from being upper-cased. */
  keepsTitleCase?: boolean;
  message?: string;
  icon?: IconName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  /** Stays at the top, above the centered content, and scrolls with it. */
  header?: ReactNode;
}

/** Fills its parent and scrolls when needed. The children are the next actions. */
export function EmptyState({
  title,
  keepsTitleCase,
  message,
  icon,
  illustration,
  header,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {header}
      <View style={styles.content}>
        {illustration}
        {icon && (
          <Card fill="highlight" style={styles.iconCard} contentStyle={styles.iconContent}>
            <Icon name={icon} size={ICON_SIZES.xxl} color="onHighlight" />
          </Card>
        )}
        <Text
          role="heading"
          variant="title"
          keepsCase={keepsTitleCase}
          align="center"
          style={styles.text}
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSubtle" align="center" style={styles.text}>
            {message}
          </Text>
        )}
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconCard: { marginBottom: SPACING.lg, transform: [{ rotate: '-4deg' }] },
  iconContent: { padding: SPACING.lg },
  text: { alignSelf: 'stretch' },
  actions: { alignSelf: 'stretch', gap: SPACING.md, marginTop: SPACING.lg },
});
