import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Screen, SPACING, Text } from '../../design-system';
import { autoFill } from '../../engine/squad/autoFill';
import { getMemberCount } from '../../engine/squad/selectors';
import type { TeamRoster } from '../../types/snapshot';
import { useSquad } from '../../store/useSquad';
import { RosterPreview } from '../../features/TeamBrowser/RosterPreview';
import { useConfirmFill } from './useConfirmFill';
import { useReturnToEditor } from './useReturnToEditor';

interface LineupPreviewProps {
  header: ReactElement;
  squadId: string;
  roster: TeamRoster;
}

export function LineupPreview({ header, squadId, roster }: LineupPreviewProps): ReactElement {
  const { t } = useTranslation();
  const returnToEditor = useReturnToEditor(squadId);
  // The squad at mount, so that the preview does not change during the exit transition.
  const [squad] = useState(useSquad(squadId));
  const filledSquad = useMemo(() => autoFill(squad, roster), [squad, roster]);
  const { startFill, ruleDialog } = useConfirmFill(
    filledSquad,
    (latestSquad) => autoFill(latestSquad, roster),
    roster.team,
  );
  const replacedCount = getMemberCount(squad);

  const footer = (
    <View style={styles.footer}>
      <Text variant="caption" color="textSubtle" align="center">
        {replacedCount > 0
          ? t('autoFill.preview.replacedCount', { count: replacedCount })
          : t('autoFill.preview.replacesNobody')}
      </Text>
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={() => returnToEditor()}
          style={styles.cancelButton}
        />
        <Button
          label={t('autoFill.preview.replace')}
          onPress={startFill}
          style={styles.replaceButton}
        />
      </View>
    </View>
  );

  return (
    <Screen header={header} footer={footer} isScrollable>
      <RosterPreview roster={roster} filledSquad={filledSquad} />
      {ruleDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cancelButton: { flexGrow: 1, maxWidth: '100%' },
  replaceButton: { flexGrow: 3, maxWidth: '100%' },
});
