import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Screen, SegmentedControl, SPACING } from '../../design-system';
import { getMemberCount } from '../../engine/squad/selectors';
import { HistoryButtons } from '../../features/HistoryButtons';
import { PasteButtonRow } from '../../features/PasteButtonRow';
import { PlayerSheets } from '../../features/PlayerSheets';
import { usePlayerSheets } from '../../features/PlayerSheets/usePlayerSheets';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { useSquad } from '../../store/useSquad';
import type { MemberStatus } from '../../types/squad';
import { DepthFooter } from './DepthFooter';
import { DepthList } from './DepthList';
import { MemberList } from './MemberList';
import { SelectionButtons } from './SelectionButtons';
import { SquadCounts } from './SquadCounts';
import { StatusSheet } from './StatusSheet';
import { useMemberSelection } from './useMemberSelection';

const VIEWS = ['players', 'depth'] as const;
type SquadView = (typeof VIEWS)[number];

export function WholeSquadScreen({ navigation, route }: ScreenProps<'WholeSquad'>): ReactElement {
  const { squadId } = route.params;
  const { t } = useTranslation();
  const squad = useSquad(squadId);
  const playerSheets = usePlayerSheets(squadId);
  const selection = useMemberSelection(squad);
  const [view, setView] = useState<SquadView>('players');
  const [isStatusSheetVisible, setIsStatusSheetVisible] = useState(false);
  const isEmpty = getMemberCount(squad) === 0;

  function changeView(nextView: SquadView): void {
    selection.endSelection();
    setView(nextView);
  }

  function selectStatus(status: MemberStatus): void {
    setIsStatusSheetVisible(false);
    selection.applyStatus(status);
  }

  function renderFooter(): ReactElement {
    if (selection.isActive) {
      return (
        <SelectionButtons
          isDisabled={selection.playerIds.length === 0}
          onRemovePress={selection.removePlayers}
          onStatusPress={() => setIsStatusSheetVisible(true)}
        />
      );
    }
    const addButtons = (
      <PasteButtonRow squadId={squadId}>
        <Button
          label={t('wholeSquad.addPlayers')}
          icon="addPlayer"
          onPress={() =>
            navigation.navigate('PlayerPicker', { squadId, destination: { kind: 'bench' } })
          }
        />
      </PasteButtonRow>
    );
    return view === 'depth' && squad.benchPlayerIds.length > 0 ? (
      <DepthFooter squad={squad} fallbackAction={addButtons} />
    ) : (
      addButtons
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('wholeSquad.title')}
          trailing={<HistoryButtons squadId={squadId} />}
        />
      }
      footer={renderFooter()}
    >
      {isEmpty ? (
        <EmptyState
          icon="players"
          title={t('wholeSquad.emptyTitle')}
          message={t('wholeSquad.emptyMessage')}
        />
      ) : (
        <>
          <View style={styles.viewControl}>
            <SegmentedControl
              label={t('wholeSquad.title')}
              options={VIEWS.map((value) => ({ value, label: t(`wholeSquad.view.${value}`) }))}
              value={view}
              onChange={changeView}
            />
          </View>
          {view === 'players' ? (
            <>
              <SquadCounts squad={squad} selection={selection} />
              <MemberList squad={squad} selection={selection} onAction={playerSheets.runAction} />
            </>
          ) : (
            <DepthList squad={squad} />
          )}
        </>
      )}
      <PlayerSheets squad={squad} controller={playerSheets} />
      <StatusSheet
        isVisible={isStatusSheetVisible}
        onSelect={selectStatus}
        onClose={() => setIsStatusSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewControl: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
