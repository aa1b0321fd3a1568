import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, SPACING, Text } from '../../design-system';
import { findMember, getSlot } from '../../engine/squad/selectors';
import { getSlotAbbreviation } from '../../i18n/lineupLabels';
import { useFormatters } from '../../i18n/useFormatters';
import type { PlayerSheetProps } from './sheetProps';

export function StartOrBackupSheet({
  squad,
  member,
  controller,
  slotIndex,
}: PlayerSheetProps & { slotIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const { playerId: starterId, backupPlayerIds } = getSlot(squad, slotIndex);
  const starter = findMember(squad, starterId);

  function renderOptions(playerId: string): ReactElement {
    const isBackup = backupPlayerIds.includes(playerId);
    return (
      <>
        <View style={styles.option}>
          <Button
            label={t('editor.prompt.start')}
            icon="shirt"
            onPress={() => controller.applyEdit({ type: 'start', playerId, slotIndex })}
          />
          <Text variant="caption" color="textSubtle" align="center">
            {starter
              ? t('editor.prompt.startReplacing', { name: getName(starter.player) })
              : t('editor.prompt.startEmpty')}
          </Text>
        </View>
        <View style={styles.option}>
          <Button
            label={t('editor.prompt.backup')}
            icon="backup"
            variant="secondary"
            isDisabled={isBackup}
            onPress={() => controller.applyEdit({ type: 'backup', playerId, slotIndex })}
          />
          <Text variant="caption" color="textSubtle" align="center">
            {isBackup ? t('editor.prompt.alreadyBackup') : t('editor.prompt.backupDescription')}
          </Text>
        </View>
      </>
    );
  }

  return (
    <BottomSheet
      title={t('editor.prompt.title', {
        name: member && getName(member.player),
        role: getSlotAbbreviation(squad, slotIndex, t),
      })}
      keepsTitleCase
      isVisible={member !== undefined}
      onClose={controller.closeSheet}
    >
      {member && renderOptions(member.player.id)}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
