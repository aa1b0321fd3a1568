import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLAG_WIDTHS, Pressable, SPACING, Text, useTheme } from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import type { Player } from '../../types/player';
import { Flag } from '../Flag';
import { PositionTag } from '../PositionTag';

const FLAG_WIDTH = FLAG_WIDTHS.lg;

interface PlayerRowProps {
  player: Player;
  /** Defaults to the player's full name. */
  title?: string;
  subtitle?: string;
  /** Shows the player's roles in place of the position, when they are known. */
  showsRoles?: boolean;
  /** Static content. A control belongs beside the row, because controls cannot be nested. */
  trailing?: ReactNode;
  /** What a screen reader announces for the whole row. */
  label: string;
  onPress?: () => void;
  isDisabled?: boolean;
}

/** Has no horizontal padding and no divider of its own. */
export function PlayerRow({
  player,
  title,
  subtitle,
  showsRoles = false,
  trailing,
  label,
  onPress,
  isDisabled = false,
}: PlayerRowProps): ReactElement {
  const { getName } = useFormatters();
  const isTrailingInline = !useTheme().hasLargeText;
  const content = (
    <>
      <Flag nationCode={player.nationalityCode} width={FLAG_WIDTH} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyBold" style={styles.title}>
            {title ?? getName(player)}
          </Text>
          <PositionTag position={player.position} roles={showsRoles ? player.roles : undefined} />
        </View>
        {subtitle ? (
          <Text variant="caption" color="textSubtle">
            {subtitle}
          </Text>
        ) : null}
        {!isTrailingInline && trailing ? (
          <View style={styles.stackedTrailing}>{trailing}</View>
        ) : null}
      </View>
      {isTrailingInline && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );

  return onPress ? (
    <Pressable label={label} onPress={onPress} disabled={isDisabled} style={styles.row}>
      {content}
    </Pressable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 60,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.tight,
  },
  title: { flexShrink: 1 },
  trailing: { maxWidth: '38%', alignItems: 'flex-end' },
  stackedTrailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
