import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BottomSheet,
  Card,
  Icon,
  ICON_SIZES,
  MIN_TOUCH_SIZE,
  Pressable,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import type { SquadMember } from '../../types/squad';
import { MemberControls } from './MemberControls';
import { BackupSection } from './BackupSection';
import { PlayerProfile } from './PlayerProfile';
import type { MemberProps, PlayerSheetProps } from './sheetProps';
import { TransferSection } from './TransferSection';
import type { PlayerActionName } from './usePlayerSheets';

const ACTIONS = [
  { name: 'move', icon: 'move', labelKey: 'editor.member.move' },
  { name: 'replace', icon: 'replace', labelKey: 'editor.member.replace' },
  { name: 'departure', icon: 'currency', labelKey: 'transfers.sell' },
  { name: 'loan', icon: 'pending', labelKey: 'transfers.loanOut' },
  { name: 'edit', icon: 'edit', labelKey: 'editor.member.edit' },
  { name: 'remove', icon: 'removePlayer', labelKey: 'editor.member.remove' },
] as const;

function isActionAvailable(name: PlayerActionName, { player, status }: SquadMember): boolean {
  if (name === 'departure' || name === 'loan') {
    return status !== 'outgoing';
  }
  return name !== 'edit' || player.source === 'custom';
}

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
          <TransferSection squad={squad} member={member} controller={controller} />
          <MemberControls squadId={squad.id} playerId={member.player.id} />
          <BackupSection squad={squad} member={member} controller={controller} />
        </>
      )}
    </BottomSheet>
  );
}

function ActionButtons({ member, controller }: Omit<MemberProps, 'squad'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const actions = ACTIONS.filter(({ name }) => isActionAvailable(name, member));
  return (
    <Card isRaised={false} fill="outlineMuted" contentStyle={styles.actions}>
      {actions.map(({ name, icon, labelKey }) => {
        const color = name === 'remove' ? 'onErrorTint' : 'text';
        const label = t(labelKey);
        return (
          <Pressable
            key={name}
            label={label}
            onPress={() => controller.runAction(name, member.player.id)}
            style={[styles.action, { backgroundColor: colors.panel }]}
          >
            <Icon name={icon} size={ICON_SIZES.lg} color={color} />
            <Text variant="chip" color={color} align="center">
              {label}
            </Text>
          </Pressable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.hairline },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.tight,
  },
});
