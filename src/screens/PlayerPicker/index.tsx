import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, LoadingState, Screen, SPACING, useIsKeyboardVisible } from '../../design-system';
import { getActiveRule } from '../../engine/quota/quotaSummary';
import { omitUnavailableFilters, type PickerFilters } from '../../engine/search/pickerCriteria';
import { findMember } from '../../engine/squad/selectors';
import { getRetainedBenchIds } from '../../engine/transfer/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import { selectCriteria } from '../../store/pickerStore';
import { usePickerStore, usePlayerDatabaseStore, useSquadsStore } from '../../store/StoreProvider';
import { LoadFailedState } from '../../components/QueryContent/LoadFailedState';
import { MissingDatabase } from '../../features/MissingDatabase';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import {
  findDestinationRole,
  findDestinationSlotIndex,
} from '../../engine/squad/playerDestination';
import { getPlanConstraints, NO_PLAN_CONSTRAINTS } from '../../engine/transfer/planConstraints';
import { useSquad } from '../../store/useSquad';
import { AdditionNotice } from './AdditionNotice';
import { FilterChips } from './FilterChips';
import { NoPlayersState } from './NoPlayersState';
import { PickerHeader } from './PickerHeader';
import { PickerList } from './PickerList';
import { SearchBar } from './SearchBar';
import { usePickPlayer } from './usePickPlayer';
import { usePlayerSearch, type PickerSearch } from './usePlayerSearch';

export function PlayerPickerScreen({
  route,
  navigation,
}: ScreenProps<'PlayerPicker'>): ReactElement {
  const { squadId, destination, hasPlanFilters } = route.params;
  const { t } = useTranslation();
  const { displayCurrency } = useFormatters();
  const squad = useSquad(squadId);
  const hasDatabase = usePlayerDatabaseStore((state) => state.dbMeta !== null);
  const isUnsaved = useSquadsStore((state) => state.unsavedSquadIds.includes(squadId));
  const isKeyboardVisible = useIsKeyboardVisible();
  const criteria = usePickerStore((state) => selectCriteria(state, squadId));
  const updateCriteria = usePickerStore((state) => state.updateCriteria);
  const { pickPlayer, addition } = usePickPlayer(squadId, destination);
  // A replacement removes the member that the destination names while the screen is still closing.
  const [initialRole] = useState(() => findDestinationRole(squad, destination));
  const preferredRole = findDestinationRole(squad, destination) ?? initialRole;

  const rule = getActiveRule(squad);
  const constraints = hasPlanFilters
    ? getPlanConstraints(squad, destination, displayCurrency)
    : NO_PLAN_CONSTRAINTS;
  const filters = omitUnavailableFilters(criteria.filters, rule, constraints);
  const search: PickerSearch = {
    ...criteria,
    text: criteria.text.trim(),
    filters,
    rule,
    constraints,
    preferredRole,
  };
  const offeredBenchIds =
    findDestinationSlotIndex(squad, destination) === null ? [] : getRetainedBenchIds(squad);
  const results = usePlayerSearch(search, offeredBenchIds);
  const isEmpty =
    results.status === 'success' && results.benchMatches.length + results.otherMatches.length === 0;
  const addedMember = findMember(squad, addition?.playerId ?? null);

  function setFilters(newFilters: PickerFilters): void {
    updateCriteria(squadId, { filters: newFilters });
  }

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
        destination={destination}
        results={results}
        offeredBenchIds={offeredBenchIds}
        searchKey={JSON.stringify({ ...search, constraints: undefined })}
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
      <SearchBar
        criteria={criteria}
        onChange={(changes) => updateCriteria(squadId, changes)}
        onPasteLines={(initialText) => navigation.navigate('Paste', { squadId, initialText })}
      />
      <FilterChips filters={filters} rule={rule} constraints={constraints} onChange={setFilters} />
      {renderResults()}
      {addition && addedMember && !isUnsaved && (
        <AdditionNotice squad={squad} member={addedMember} isNewMember={addition.isNewMember} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: SPACING.md },
});
