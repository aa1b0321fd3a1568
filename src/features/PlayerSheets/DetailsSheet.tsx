import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Icon,
  OUTLINE_WIDTH,
  Pressable,
  RADII,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import { MemberControls } from './MemberControls';
import { BackupSection } from './BackupSection';
import { PlayerProfile } from './PlayerProfile';
import type { MemberProps, PlayerSheetProps } from './sheetProps';

const ACTIONS = [
  { name: 'move', icon: 'move' },
  { name: 'replace', icon: 'replace' },
  { name: 'edit', icon: 'edit' },
  { name: 'remove', icon: 'removePlayer' },
] as const;

export function DetailsSheet({ squad, member, controller }: PlayerSheetProps): ReactElement {
  const { getName } = useFormatters();
  return (
    <BottomSheet
      title={member ? getName(member.player) : ''}
      keepsTitleCase
      isVisible={member !== undefined}
      onClose={controller.closeSheet}
    >
      {member && (
        <>
          <PlayerProfile squad={squad} member={member} controller={controller} />
          <ActionButtons member={member} controller={controller} />
          <MemberControls squadId={squad.id} playerId={member.player.id} />
          <BackupSection squad={squad} member={member} controller={controller} />
        </>
      )}
    </BottomSheet>
  );
}

function ActionButtons({
  member: { player },
  controller,
}: Omit<MemberProps, 'squad'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const actions = ACTIONS.filter(({ name }) => name !== 'edit' || player.source === 'custom');
  return (
    <View style={styles.actions}>
      {actions.map(({ name, icon }) => {
        const color = name === 'remove' ? 'onErrorTint' : 'text';
        const label = t(`editor.member.${name}`);
        return (
          <Pressable
            key={name}
            label={label}
            onPress={() => controller.runAction(name, player.id)}
            style={[styles.action, { backgroundColor: colors.panel, borderColor: colors.outline }]}
          >
            <Icon name={icon} size={20} color={color} />
            <Text variant="label" color={color} align="center">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    maxWidth: '100%',
    padding: SPACING.tight,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
  },
});
