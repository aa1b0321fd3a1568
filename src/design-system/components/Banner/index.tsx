import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../primitives/Icon';
import type { IconName } from '../../primitives/iconRegistry';
import { Text } from '../../primitives/Text';
import { useTheme } from '../../themes/ThemeProvider';
import type { ColorToken } from '../../tokens/colors';
import { SPACING } from '../../tokens/dimensions';
import { Card } from '../Card';
import { TextButton } from '../TextButton';

/** Below this summary width, the action wraps below the text. */
const MIN_SUMMARY_WIDTH = 190;

const TONE_STYLES = {
  info: { fill: 'panel', accent: 'text', icon: 'info' },
  success: { fill: 'primaryTint', accent: 'onPrimaryTint', icon: 'radioOn' },
  notice: { fill: 'highlightTint', accent: 'onHighlightTint', icon: 'info' },
  error: { fill: 'errorTint', accent: 'onErrorTint', icon: 'warning' },
} satisfies Record<string, { fill: ColorToken; accent: ColorToken; icon: IconName }>;

export type BannerTone = keyof typeof TONE_STYLES;

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone: BannerTone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: LabelledAction;
  /** A low-emphasis action before `action`, such as Dismiss. */
  secondaryAction?: LabelledAction;
}

export function Banner({
  tone,
  title,
  message,
  icon,
  action,
  secondaryAction,
  children,
}: PropsWithChildren<BannerProps>): ReactElement {
  const { textScale } = useTheme();
  const toneStyle = TONE_STYLES[tone];
  return (
    <Card fill={toneStyle.fill} isRaised={false} contentStyle={styles.banner}>
      <View
        accessible
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * textScale }]}
      >
        <Icon name={icon ?? toneStyle.icon} color={toneStyle.accent} />
        <View style={styles.text}>
          <Text variant="bodyBold">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="textSubtle">
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <View style={styles.action}>
          {secondaryAction && <TextButton {...secondaryAction} color="textSubtle" />}
          <TextButton label={action.label} onPress={action.onPress} color={toneStyle.accent} />
        </View>
      )}
      {children ? <View style={styles.content}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
  // Yoga ignores the flexBasis of a row's only flexible child, so the action is flexible too.
  action: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xl,
    // The touch target extends into the padding and the row gap instead of adding to them.
    marginVertical: -SPACING.md,
  },
  content: { width: '100%' },
});
