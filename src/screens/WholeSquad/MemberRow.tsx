import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Flag } from '../../components/Flag';
import { Checkbox, Pressable, SPACING, Text, useTheme } from '../../design-system';
import { getAge } from '../../engine/formatting/calendarDate';
import { joinDetailsInDirection } from '../../engine/formatting/details';
import { formatList } from '../../engine/formatting/list';
import { findSlotIndex, getBackupSlotIndexes } from '../../engine/squad/selectors';
import { isNewSigning } from '../../engine/transfer/selectors';
import { getMemberActionProps } from '../../features/PlayerSheets/memberActions';
import { MemberShirt } from '../../features/PlayerSheets/MemberShirt';
import type { PlayerActionName } from '../../features/PlayerSheets/usePlayerSheets';
import {
  formatPlayerRoles,
  getSlotAbbreviation,
  getSlotLabel,
  getSubstituteLabel,
} from '../../i18n/lineupLabels';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import type { Squad, SquadMember } from '../../types/squad';
import { RoleTag } from './RoleTag';
import type { MemberSelection } from './useMemberSelection';

interface MemberRowProps {
  squad: Squad;
  member: SquadMember;
  selection: MemberSelection;
  onAction: (name: PlayerActionName, playerId: string) => void;
}

const SHIRT_SIZE = 40;
const FLAG_WIDTH = 21;

/** A tap opens the player's sheet and a long press starts a selection, in which a tap toggles. */
export function MemberRow({ squad, member, selection, onAction }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { getName, language } = useFormatters();
  const { direction, hasLargeText } = useTheme();
  const today = useToday();
  const { player, status } = member;
  const slotIndex = findSlotIndex(squad, player.id);
  const isSelected = selection.playerIds.includes(player.id);
  const hasShirt = !(selection.isActive && hasLargeText);
  const backupRoles = new Set(
    getBackupSlotIndexes(squad, player.id).map((index) => getSlotAbbreviation(squad, index, t)),
  );
  const details = [
    isNewSigning(member) && t('transfers.newSigning'),
    status !== 'none' && t(`common.status.${status}`),
    backupRoles.size > 0
      ? t('editor.bench.backupFor', {
          roles: formatList([...backupRoles], language),
        })
      : formatPlayerRoles(player, t, language),
    player.birthDate && getAge(player.birthDate, today),
  ];
  const togglePlayer = (): void => selection.togglePlayers([player.id]);
  const controlProps = selection.isActive
    ? ({ role: 'checkbox', 'aria-checked': isSelected, onPress: togglePlayer } as const)
    : {
        ...getMemberActionProps(
          { isStarter: slotIndex !== null, isCaptain: squad.captainId === player.id },
          t,
          (name) => onAction(name, player.id),
        ),
        onPress: () => onAction('details', player.id),
        onLongPress: togglePlayer,
      };

  return (
    <Pressable
      {...controlProps}
      testID={`member-${player.id}`}
      label={
        slotIndex === null
          ? getSubstituteLabel(squad, member, t, language)
          : getSlotLabel(squad, slotIndex, t, language)
      }
      style={styles.row}
    >
      {selection.isActive && <Checkbox isChecked={isSelected} />}
      {hasShirt && <MemberShirt squad={squad} member={member} size={SHIRT_SIZE} />}
      <View style={styles.text}>
        <Text variant="bodyBold">{getName(player)}</Text>
        <View style={styles.details}>
          <Flag nationCode={player.nationalityCode} width={FLAG_WIDTH} />
          <Text variant="caption" color="textSubtle" style={styles.text}>
            {joinDetailsInDirection(details, direction)}
          </Text>
        </View>
      </View>
      {slotIndex !== null && <RoleTag label={getSlotAbbreviation(squad, slotIndex, t)} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.tight,
  },
  text: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
});
