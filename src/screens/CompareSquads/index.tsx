import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  LoadingState,
  Screen,
  SelectField,
  SPACING,
} from '../../design-system';
import { useSquadsStore } from '../../store/StoreProvider';
import type { SquadSummary } from '../../types/squad';
import { LoadFailedState } from '../../components/QueryContent/LoadFailedState';
import { useAppNavigation, useGoBack } from '../../features/Routing/useAppNavigation';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { SquadChoiceSheet } from '../../features/SquadChoiceSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { useLoadedSquad } from '../../store/queries/useLoadedSquad';
import { Comparison } from '../../features/Comparison';

const SIDES = ['from', 'to'] as const;
type Side = (typeof SIDES)[number];
type SquadPair = Record<Side, SquadSummary>;

export function CompareSquadsScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [from, to] = useSquadsStore((state) => state.summaries);

  if (from && to) {
    return <SquadPairScreen initialPair={{ from, to }} />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('compare.title')} />}
      footer={<Button label={t('compare.needsTwo.action')} onPress={goBack} />}
    >
      <EmptyState
        icon="compare"
        title={t('compare.needsTwo.title')}
        message={t('compare.needsTwo.message')}
      />
    </Screen>
  );
}

function SquadPairScreen({ initialPair }: { initialPair: SquadPair }): ReactElement {
  const { t } = useTranslation();
  const { mustKeepCase } = useFormatters();
  const navigation = useAppNavigation();
  const summaries = useSquadsStore((state) => state.summaries);
  const [pair, setPair] = useState(initialPair);
  const [editedSide, setEditedSide] = useState<Side | null>(null);
  const sheetSide = editedSide ?? 'from';
  const fromSquadState = useLoadedSquad(pair.from.id);
  const toSquadState = useLoadedSquad(pair.to.id);
  const swappedPair = { from: pair.to, to: pair.from };
  const failedLoad = [fromSquadState, toSquadState].find(({ hasFailed }) => hasFailed);

  function selectSquad(side: Side, summary: SquadSummary): void {
    setPair(summary.id === swappedPair[side].id ? swappedPair : { ...pair, [side]: summary });
    setEditedSide(null);
  }

  function renderComparison(): ReactElement {
    if (fromSquadState.squad && toSquadState.squad) {
      return <Comparison beforeSquad={fromSquadState.squad} afterSquad={toSquadState.squad} />;
    }
    if (fromSquadState.isUnreadable || toSquadState.isUnreadable) {
      const { name } = fromSquadState.isUnreadable ? pair.from : pair.to;
      return (
        <EmptyState
          icon="database"
          title={name}
          keepsTitleCase={mustKeepCase(name)}
          message={t('squads.unreadable')}
        />
      );
    }
    return failedLoad ? (
      <LoadFailedState onRetry={failedLoad.retry} />
    ) : (
      <LoadingState label={t('common.loading')} />
    );
  }

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={t('compare.title')}
          trailing={
            <IconButton
              icon="replace"
              label={t('compare.swap')}
              onPress={() => setPair(swappedPair)}
            />
          }
        />
      }
      footer={
        <Button
          label={t('compare.share')}
          icon="share"
          isDisabled={!fromSquadState.squad || !toSquadState.squad}
          onPress={() =>
            navigation.navigate('ImageComposer', {
              kind: 'comparison',
              squadId: pair.to.id,
              baseSquadId: pair.from.id,
            })
          }
        />
      }
    >
      <View style={styles.fields}>
        {SIDES.map((side) => (
          <SelectField
            key={side}
            label={t(`compare.${side}`)}
            value={pair[side].name}
            onPress={() => setEditedSide(side)}
            style={styles.field}
          />
        ))}
      </View>
      {renderComparison()}
      <SquadChoiceSheet
        isVisible={editedSide !== null}
        title={t(`compare.${sheetSide}`)}
        summaries={summaries}
        selectedId={pair[sheetSide].id}
        onChoose={(summary) => selectSquad(sheetSide, summary)}
        onClose={() => setEditedSide(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
