import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRoleLabel } from '../../data/roles';
import { COMPACT_MAX_TEXT_SCALE, SPACING, Text, TextButton } from '../../design-system';
import { getSlotRole } from '../../engine/squad/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import type { PlayerDestination } from '../../types/navigation';
import type { Squad } from '../../types/squad';
import { findMemberOrCopy } from '../../engine/squad/findMemberOrCopy';
import { useGoBack } from '../../features/Routing/useAppNavigation';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';

interface PickerHeaderProps {
  squad: Squad;
  destination: PlayerDestination;
}

export function PickerHeader({ squad, destination }: PickerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const goBack = useGoBack();

  if (destination.kind === 'slot') {
    const roleLabel = getRoleLabel(getSlotRole(squad, destination.slotIndex));
    return <ScreenHeader title={t(`players.picker.slotTitle.${roleLabel}`)} exit="close" />;
  }

  if (destination.kind === 'replace') {
    const replacedMember = findMemberOrCopy(squad, destination.playerId);
    const replacedName = replacedMember && getName(replacedMember.player);
    return (
      <>
        <ScreenHeader title={t('players.picker.replaceTitle')} exit="close" />
        {replacedName !== undefined && (
          <Text variant="label" color="textSubtle" style={styles.replacedName}>
            {t('players.picker.replacing', { name: replacedName })}
          </Text>
        )}
      </>
    );
  }

  return (
    <ScreenHeader
      title={t(destination.isSigning ? 'transfers.sign' : 'players.picker.benchTitle')}
      exit="close"
      trailing={
        <View style={styles.doneButton}>
          <TextButton label={t('common.done')} maxScale={COMPACT_MAX_TEXT_SCALE} onPress={goBack} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  replacedName: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  doneButton: { paddingHorizontal: SPACING.tight },
});
