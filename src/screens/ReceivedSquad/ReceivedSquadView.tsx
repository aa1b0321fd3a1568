import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Dialog, Screen, SelectField, SPACING } from '../../design-system';
import { canCreateSquad } from '../../engine/entitlement/squadLimit';
import { createReceivedSquad } from '../../engine/share/createReceivedSquad';
import type { MatchedPlayers } from '../../engine/share/matchSentPlayers';
import type { SquadDocument } from '../../engine/share/squadDocument';
import { SquadChoiceSheet } from '../../features/SquadChoiceSheet';
import { PreviewPitch } from '../../features/TeamBrowser/PreviewPitch';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsPro, useSquadsStore } from '../../store/StoreProvider';
import type { SquadSummary } from '../../types/squad';
import { createContentItems } from './contentItems';
import { ContentRow } from './ContentRow';
import { OwnSquadComparison } from './OwnSquadComparison';
import { SquadHeading } from './SquadHeading';
import { useImportSquad } from './useImportSquad';

const PITCH_HEIGHT = 440;

/** The previewed squad is never stored. */
const PREVIEW_IDENTITY = { id: 'preview', createdAt: new Date(0).toISOString() };

type Overlay = { kind: 'compare' | 'replace' } | { kind: 'confirm'; summary: SquadSummary };

interface ReceivedSquadViewProps {
  header: ReactElement;
  squadDocument: SquadDocument;
  matchedPlayers: MatchedPlayers;
}

export function ReceivedSquadView({
  header,
  squadDocument,
  matchedPlayers,
}: ReceivedSquadViewProps): ReactElement {
  const { t } = useTranslation();
  const { displayCurrency } = useFormatters();
  // The squads at mount, so that an import does not change the screen during its exit transition.
  const [summaries] = useState(useSquadsStore((state) => state.summaries));
  const canAdd = canCreateSquad(useIsPro(), summaries.length);
  const { addReceivedSquad, replaceSquad, isReplacing } = useImportSquad(
    squadDocument,
    matchedPlayers,
  );
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const [comparedSummary, setComparedSummary] = useState<SquadSummary | null>(null);
  const squad = useMemo(
    () => createReceivedSquad(squadDocument, matchedPlayers.players, PREVIEW_IDENTITY),
    [squadDocument, matchedPlayers],
  );
  const closeOverlay = (): void => setOverlay(null);

  function compareWith(summary: SquadSummary | null): void {
    setComparedSummary(summary);
    closeOverlay();
  }

  function confirmReplacement(): void {
    closeOverlay();
    if (overlay?.kind === 'confirm') {
      replaceSquad(overlay.summary.id);
    }
  }

  const footer = canAdd ? (
    <Button label={t('receive.add')} icon="add" onPress={addReceivedSquad} />
  ) : (
    <Button
      label={t('receive.replace')}
      isBusy={isReplacing}
      onPress={() => setOverlay({ kind: 'replace' })}
    />
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <SquadHeading squad={squad} />
      {!canAdd && (
        <Banner
          tone="notice"
          icon="lock"
          title={t('receive.atLimit')}
          message={t('receive.atLimitHint')}
          action={{ label: t('receive.getPro'), onPress: addReceivedSquad }}
        />
      )}
      {summaries.length > 0 && (
        <SelectField
          label={t('receive.compare')}
          value={comparedSummary?.name ?? t('common.none')}
          onPress={() => setOverlay({ kind: 'compare' })}
        />
      )}
      {comparedSummary ? (
        <OwnSquadComparison summary={comparedSummary} receivedSquad={squad} />
      ) : (
        <View style={styles.pitch}>
          <PreviewPitch squad={squad} />
        </View>
      )}
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <FlashList
        testID="received-squad-list"
        data={comparedSummary ? [] : createContentItems(squad, displayCurrency)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <ContentRow item={item} />}
        ListHeaderComponent={listHeader}
        contentContainerStyle={styles.content}
      />
      <SquadChoiceSheet
        isVisible={overlay?.kind === 'compare'}
        title={t('receive.compareTitle')}
        summaries={summaries}
        selectedId={comparedSummary?.id ?? null}
        onChoose={compareWith}
        onClear={() => compareWith(null)}
        onClose={closeOverlay}
      />
      <SquadChoiceSheet
        isVisible={overlay?.kind === 'replace'}
        title={t('receive.replaceTitle')}
        summaries={summaries}
        onChoose={(summary) => setOverlay({ kind: 'confirm', summary })}
        onClose={closeOverlay}
      />
      <Dialog
        isVisible={overlay?.kind === 'confirm'}
        title={t('receive.confirm.title')}
        message={t('receive.confirm.message', {
          name: overlay?.kind === 'confirm' ? overlay.summary.name : '',
        })}
        confirmLabel={t('receive.confirm.action')}
        cancelLabel={t('common.cancel')}
        isDestructive
        onConfirm={confirmReplacement}
        onCancel={closeOverlay}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  listHeader: { gap: SPACING.md },
  pitch: { height: PITCH_HEIGHT },
});
