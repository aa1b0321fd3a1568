import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusIcon } from '../../components/StatusIcon';
import {
  Icon,
  ICON_SIZES,
  IconButton,
  ListRow,
  SectionHeader,
  SPACING,
  Text,
} from '../../design-system';
import { promoteBackup, unlinkBackup } from '../../engine/squad/backupEdits';
import {
  findSlotIndex,
  getBackupMembers,
  getBackupSlotIndexes,
} from '../../engine/squad/selectors';
import { getSlotName } from '../../i18n/lineupLabels';
import { useFormatters } from '../../i18n/useFormatters';
import { useEditSquad } from '../../store/useSquad';
import type { Squad, SquadMember } from '../../types/squad';
import type { MemberProps } from './sheetProps';

const ICON_SIZE = ICON_SIZES.standard;

/** A starter's backups in order, or the slots that a substitute backs up. */
export function BackupSection({ squad, member, controller }: MemberProps): ReactElement | null {
  const { t } = useTranslation();
  const memberId = member.player.id;
  const slotIndex = findSlotIndex(squad, memberId);
  if (squad.benchPlayerIds.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        title={slotIndex === null ? t('editor.backups.coveredSlots') : t('editor.backups.title')}
      />
      {slotIndex === null
        ? getBackupSlotIndexes(squad, memberId).map((index) => (
            <CoveredSlotRow key={index} squad={squad} backup={member} slotIndex={index} />
          ))
        : getBackupMembers(squad, slotIndex).map((backup, index) => (
            <BackupRow
              key={backup.player.id}
              squad={squad}
              backup={backup}
              slotIndex={slotIndex}
              isFirst={index === 0}
            />
          ))}
      <ListRow
        icon="add"
        title={slotIndex === null ? t('editor.backups.addSlot') : t('editor.backups.add')}
        onPress={() => controller.runAction('backup', memberId)}
      />
    </View>
  );
}

interface LinkProps {
  squad: Squad;
  backup: SquadMember;
  slotIndex: number;
}

function CoveredSlotRow(props: LinkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon name="backup" size={ICON_SIZE} color="primary" />
      <Text variant="bodyBold" style={styles.name}>
        {getSlotName(props.squad, props.slotIndex, t)}
      </Text>
      <UnlinkButton {...props} />
    </View>
  );
}

function BackupRow({ isFirst, ...props }: LinkProps & { isFirst: boolean }): ReactElement {
  const { t } = useTranslation();
  const editSquad = useEditSquad(props.squad.id);
  const { player, status } = props.backup;
  const name = useFormatters().getName(player);
  return (
    <View style={styles.row}>
      {status === 'none' ? (
        <Icon name="backup" size={ICON_SIZE} color="primary" />
      ) : (
        <StatusIcon status={status} size={ICON_SIZE} />
      )}
      <View accessible style={styles.name}>
        <Text variant="bodyBold">{name}</Text>
        {status !== 'none' && (
          <Text variant="caption" color="textSubtle">
            {t(`common.status.${status}`)}
          </Text>
        )}
      </View>
      {!isFirst && (
        <IconButton
          icon="promote"
          label={t('editor.backups.promote', { name })}
          onPress={() =>
            editSquad((latestSquad) => promoteBackup(latestSquad, player.id, props.slotIndex))
          }
        />
      )}
      <UnlinkButton {...props} />
    </View>
  );
}

function UnlinkButton({ squad, backup: { player }, slotIndex }: LinkProps): ReactElement {
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const editSquad = useEditSquad(squad.id);
  const role = getSlotName(squad, slotIndex, t);
  return (
    <IconButton
      icon="unlink"
      color="onErrorTint"
      label={t('editor.backups.unlink', { name: getName(player), role })}
      onPress={() => editSquad((latestSquad) => unlinkBackup(latestSquad, player.id, slotIndex))}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, marginHorizontal: SPACING.md },
});
