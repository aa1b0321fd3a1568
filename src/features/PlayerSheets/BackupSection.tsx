import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, ListRow, SectionHeader, SPACING, Text } from '../../design-system';
import { unlinkBackup } from '../../engine/squad/backupEdits';
import { getMember, isOnBench } from '../../engine/squad/selectors';
import { getSlotName } from '../../i18n/lineupLabels';
import { useFormatters } from '../../i18n/useFormatters';
import { useEditSquad } from '../../store/useSquad';
import { listBackupLinks } from './backupLinks';
import type { MemberProps } from './sheetProps';

/** A starter's backups, or the slots that a substitute backs up. */
export function BackupSection({ squad, member, controller }: MemberProps): ReactElement | null {
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const editSquad = useEditSquad(squad.id);
  const memberId = member.player.id;
  const isSubstitute = isOnBench(squad, memberId);
  const links = listBackupLinks(squad, memberId);
  if (links.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader
        title={isSubstitute ? t('editor.backups.coveredSlots') : t('editor.backups.title')}
      />
      {links
        .filter((link) => link.isLinked)
        .map(({ playerId, slotIndex }) => {
          const name = getName(getMember(squad, playerId).player);
          const role = getSlotName(squad, slotIndex, t);
          return (
            <View key={`${slotIndex}-${playerId}`} style={styles.row}>
              <Icon name="backup" color="primary" />
              <Text variant="bodyBold" style={styles.name}>
                {isSubstitute ? role : name}
              </Text>
              <IconButton
                icon="unlink"
                color="onErrorTint"
                label={t('editor.backups.unlink', { name, role })}
                onPress={() => editSquad((latest) => unlinkBackup(latest, playerId, slotIndex))}
              />
            </View>
          );
        })}
      {links.some((link) => !link.isLinked) && (
        <ListRow
          icon="add"
          title={isSubstitute ? t('editor.backups.addSlot') : t('editor.backups.add')}
          onPress={() => controller.runAction('backup', memberId)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
