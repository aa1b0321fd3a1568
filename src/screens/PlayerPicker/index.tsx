import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  LoadingState,
  Screen,
  SearchField,
  SPACING,
  useIsKeyboardVisible,
} from '../../design-system';
import { getActiveRule, getQuotaSummary } from '../../engine/quota/quotaSummary';
import { findMember, getBenchMembers } from '../../engine/squad/selectors';
import { usePlayerDatabaseStore, useSquadsStore } from '../../store/StoreProvider';
import type { Player } from '../../types/player';
import { LoadFailedState } from '../../components/QueryContent/LoadFailedState';
import { MissingDatabase } from '../../features/MissingDatabase';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import {
  addPlayerToDestination,
  findDestinationPosition,
} from '../../engine/squad/playerDestination';
import { useEditSquad, useSquad } from '../../store/useSquad';
import { AdditionNotice } from './AdditionNotice';
import { FilterChips } from './FilterChips';
import { NoPlayersState } from './NoPlayersState';
import { PickerHeader } from './PickerHeader';
import { PickerList } from './PickerList';
import type { PickerFilters, PickerSearch } from './pickerSearch';
import { usePlayerSearch } from './usePlayerSearch';

export function PlayerPickerScreen({
  route,
  navigation,
}: ScreenProps<'PlayerPicker'>): ReactElement {
  const { squadId, destination } = route.params;
  const { t } = useTranslation();
  const squad = useSquad(squadId);
  const editSquad = useEditSquad(squadId);
  const hasDatabase = usePlayerDatabaseStore((state) => state.dbMeta !== null);
  const isUnsaved = useSquadsStore((state) => state.unsavedSquadIds.includes(squadId));
  const isKeyboardVisible = useIsKeyboardVisible();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<PickerFilters>({});
  const [addedPlayerId, setAddedPlayerId] = useState<string | null>(null);
  const [preferredPosition] = useState(() => findDestinationPosition(squad, destination));

  const rule = getActiveRule(squad);
  const search: PickerSearch = { text: text.trim(), filters, rule, preferredPosition };
  const offeredMembers = destination.kind === 'slot' ? getBenchMembers(squad) : [];
  const results = usePlayerSearch(
    search,
    offeredMembers.map(({ player }) => player),
  );
  const isEmpty =
    results.status === 'success' && results.benchMatches.length + results.otherMatches.length === 0;
  const addedMember = findMember(squad, addedPlayerId);

  const pickPlayer = useCallback(
    (player: Player) => {
      editSquad((latestSquad) => addPlayerToDestination(latestSquad, player, destination));
      if (destination.kind === 'bench') {
        setAddedPlayerId(player.id);
      } else {
        navigation.goBack();
      }
    },
    [navigation, editSquad, destination],
  );

  function openCustomPlayerForm(initialName?: string): void {
    navigation.navigate('NewCustomPlayer', { squadId, destination, initialName });
  }

  function renderResults(): ReactElement {
    const banner = hasDatabase ? null : (
      <View style={styles.banner}>
        <MissingDatabase layout="banner" />
      </View>
    );
    if (results.status === 'pending') {
      return <LoadingState label={t('common.loading')} />;
    }
    if (results.status === 'error') {
      return <LoadFailedState onRetry={results.retry} />;
    }
    return isEmpty ? (
      <NoPlayersState
        search={search}
        hasDatabase={hasDatabase}
        banner={banner}
        onAddCustomPlayer={() => openCustomPlayerForm(search.text)}
        onClearFilters={() => setFilters({})}
      />
    ) : (
      <PickerList
        squad={squad}
        results={results}
        searchKey={JSON.stringify(search)}
        header={banner}
        onPick={pickPlayer}
      />
    );
  }

  // With the keyboard open, a small phone needs the footer's height for results.
  const footer = !isEmpty && !isKeyboardVisible && (
    <Button
      label={t('players.picker.addCustom')}
      icon="addPlayer"
      variant="secondary"
      onPress={() => openCustomPlayerForm()}
    />
  );

  return (
    <Screen header={<PickerHeader squad={squad} destination={destination} />} footer={footer}>
      <View style={styles.search}>
        <SearchField label={t('players.picker.search')} value={text} onChangeText={setText} />
      </View>
      <FilterChips filters={filters} rule={rule} onChange={setFilters} />
      {renderResults()}
      {addedMember && !isUnsaved && (
        <AdditionNotice
          playerName={addedMember.player.shortName}
          quotaSummary={getQuotaSummary(squad)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  banner: { alignSelf: 'stretch', paddingBottom: SPACING.md },
});
