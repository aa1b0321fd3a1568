import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button, EmptyState, Screen, SPACING } from '../../design-system';
import { PRELOADED_SQUAD_COUNT } from '../../store/squadsStore';
import { useIsPro, useServices, useSquadsStore } from '../../store/StoreProvider';
import { MissingDatabase } from '../../features/MissingDatabase';
import { useOpenPaywall } from '../../features/Billing/useOpenPaywall';
import { SendSheet } from '../../features/SendSheet';
import { DeleteDialog } from './DeleteDialog';
import { EmptyPitchIllustration } from './EmptyPitchIllustration';
import { ListHeading } from './ListHeading';
import { NewSquadSheet } from './NewSquadSheet';
import { RenameSheet } from './RenameSheet';
import { SquadActionsSheet } from './SquadActionsSheet';
import { SquadListItem } from './SquadListItem';
import { SquadsHeader } from './SquadsHeader';
import { useSquadListActions } from './useSquadListActions';

export function SquadsScreen(): ReactElement {
  const { t } = useTranslation();
  const { Banner: AdBanner } = useServices().adSlot;
  const isPro = useIsPro();
  const openPaywall = useOpenPaywall();
  const summaries = useSquadsStore((state) => state.summaries);
  const { overlay, closeOverlay, openNewSquadSheet, runSquadAction, createSquad, deleteSquad } =
    useSquadListActions();
  const [swipedSquadId, setSwipedSquadId] = useState<string | null>(null);
  const handleSwipe = useCallback((squadId: string, isOpen: boolean) => {
    if (isOpen) {
      setSwipedSquadId(squadId);
    } else {
      setSwipedSquadId((openSquadId) => (openSquadId === squadId ? null : openSquadId));
    }
  }, []);

  return (
    <Screen header={<SquadsHeader />}>
      <FlatList
        data={summaries}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => (
          <SquadListItem
            summary={item}
            isSwipedOpen={item.id === swipedSquadId}
            onSwipe={handleSwipe}
            onAction={runSquadAction}
          />
        )}
        initialNumToRender={PRELOADED_SQUAD_COUNT}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <MissingDatabase layout="banner" />
            {summaries.length > 0 && <ListHeading squadCount={summaries.length} />}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<EmptyPitchIllustration />}
            title={t('squads.empty.title')}
            message={t('squads.empty.message')}
          />
        }
      />
      <Button
        label={t('squads.new')}
        icon="add"
        onPress={openNewSquadSheet}
        style={styles.newButton}
      />
      {!isPro && <AdBanner onUpgradePress={() => openPaywall('upgrade')} />}

      <NewSquadSheet
        isVisible={overlay?.kind === 'new'}
        onCreate={createSquad}
        onClose={closeOverlay}
      />
      <SquadActionsSheet
        summary={overlay?.kind === 'actions' ? overlay.summary : null}
        onAction={runSquadAction}
        onClose={closeOverlay}
      />
      <RenameSheet
        summary={overlay?.kind === 'rename' ? overlay.summary : null}
        onClose={closeOverlay}
      />
      <SendSheet
        squadId={overlay?.kind === 'send' ? overlay.summary.id : null}
        onClose={closeOverlay}
      />
      <DeleteDialog
        summary={overlay?.kind === 'delete' ? overlay.summary : null}
        onConfirm={deleteSquad}
        onCancel={closeOverlay}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingTop: SPACING.md },
  listHeader: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  newButton: { margin: SPACING.lg, marginTop: SPACING.sm },
});
