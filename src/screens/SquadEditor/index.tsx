import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Screen, SPACING } from '../../design-system';
import { getMemberCount } from '../../engine/squad/selectors';
import { ForeignRuleSheet } from '../../features/ForeignRuleSheet';
import { HistoryButtons } from '../../features/HistoryButtons';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { PasteButtonRow } from '../../features/PasteButtonRow';
import { PlayerSheets } from '../../features/PlayerSheets';
import { usePlayerSheets } from '../../features/PlayerSheets/usePlayerSheets';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { useFormatters } from '../../i18n/useFormatters';
import { useSquad } from '../../store/useSquad';
import { Board } from './Board';
import { PITCH_MARGIN } from './drag/boardGeometry';
import { FormationSheet } from './FormationSheet';
import { PitchStyleSheet } from '../../features/PitchStyleSheet';
import { SummaryBar } from './SummaryBar';
import { Toolbar, type ToolName } from './Toolbar';

export function SquadEditorScreen({ navigation, route }: ScreenProps<'SquadEditor'>): ReactElement {
  const { squadId } = route.params;
  const { t } = useTranslation();
  const squad = useSquad(squadId);
  const isEmpty = getMemberCount(squad) === 0;
  const { mustKeepCase } = useFormatters();
  const playerSheets = usePlayerSheets(squadId);
  const [sheetName, setSheetName] = useState<ToolName | null>(null);
  const closeSheet = useCallback(() => setSheetName(null), []);

  const openTool = useCallback(
    (name: ToolName) => {
      switch (name) {
        case 'autoFill':
          return navigation.navigate('AutoFill', { squadId });
        case 'badge':
          return navigation.navigate('BadgeEditor', { squadId });
        case 'share':
          return navigation.navigate('ImageComposer', { squadId, kind: 'squad' });
        default:
          return setSheetName(name);
      }
    },
    [navigation, squadId],
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={squad.name}
          keepsTitleCase={mustKeepCase(squad.name)}
          trailing={<HistoryButtons squadId={squadId} />}
        />
      }
      bottomInsetFill="panel"
    >
      <SummaryBar
        squad={squad}
        onTransfersPress={() => navigation.navigate('Transfers', { squadId })}
        onQuotaPress={() => navigation.navigate('ForeignPlayers', { squadId })}
      />
      <Board
        squad={squad}
        onPlayerAction={playerSheets.runAction}
        onDrop={playerSheets.dropPlayer}
      />
      {isEmpty && (
        <PasteButtonRow squadId={squadId} style={styles.startButtons}>
          <Button
            label={t('editor.startFromClub')}
            icon="autoFill"
            onPress={() => openTool('autoFill')}
          />
        </PasteButtonRow>
      )}
      <Toolbar isSharePrimary={!isEmpty} onPress={openTool} />
      <PlayerSheets squad={squad} controller={playerSheets} />
      <FormationSheet squad={squad} isVisible={sheetName === 'formation'} onClose={closeSheet} />
      <PitchStyleSheet squad={squad} isVisible={sheetName === 'pitchStyle'} onClose={closeSheet} />
      <ForeignRuleSheet
        squadId={squadId}
        isVisible={sheetName === 'foreignRule'}
        onClose={closeSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  startButtons: { marginHorizontal: PITCH_MARGIN, marginBottom: SPACING.md },
});
