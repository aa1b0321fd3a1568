import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, LoadingState, Screen, SPACING, useIsKeyboardVisible } from '../../design-system';
import { getActiveRule, getQuotaSummary } from '../../engine/quota/quotaSummary';
import { omitUnavailableFilters, type PickerFilters } from '../../engine/search/pickerCriteria';
import { findMember } from '../../engine/squad/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import { selectCriteria } from '../../store/pickerStore';
import { usePickerStore, usePlayerDatabaseStore, useSquadsStore } from '../../store/StoreProvider';
import type { Player } from '../../types/player';
import { LoadFailedState } from '../../components/QueryContent/LoadFailedState';
import { MissingDatabase } from '../../features/MissingDatabase';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { findDestinationRole } from '../../engine/squad/playerDestination';
import { addPlayerWithSigning } from '../../engine/transfer/addPlayerWithSigning';
import { getPlanConstraints, NO_PLAN_CONSTRAINTS } from '../../engine/transfer/planConstraints';
import { isNewSigning } from '../../engine/transfer/selectors';
import { useEditSquad, useSquad } from '../../store/useSquad';
import { AdditionNotice } from './AdditionNotice';
import { FilterChips } from './FilterChips';
import { NoPlayersState } from './NoPlayersState';
import { PickerHeader } from './PickerHeader';
import { PickerList } from './PickerList';
import { SearchBar } from './SearchBar';
import { usePlayerSearch, type PickerSearch } from './usePlayerSearch';

export function PlayerPickerScreen({
  route,
  navigation,
}: ScreenProps<'PlayerPicker'>): ReactElement {
  const { squadId, destination, hasPlanFilters } = route.params;
  const { t } = useTranslation();
  const { getShortName, displayCurrency } = useFormatters();
  const squad = useSquad(squadId);
  const editSquad = useEditSquad(squadId);
  const hasDatabase = usePlayerDatabaseStore((state) => state.dbMeta !== null);
  const isUnsaved = useSquadsStore((state) => state.unsavedSquadIds.includes(squadId));
  const isKeyboardVisible = useIsKeyboardVisible();
  const criteria = usePickerStore((state) => selectCriteria(state, squadId));
  const updateCriteria = usePickerStore((state) => state.updateCriteria);
  const [addedPlayerId, setAddedPlayerId] = useState<string | null>(null);
  const [preferredRole] = useState(() => findDestinationRole(squad, destination));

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
  const offeredBenchIds = destination.kind === 'slot' ? squad.benchPlayerIds : [];
  const results = usePlayerSearch(search, offeredBenchIds);
  const isEmpty =
    results.status === 'success' && results.benchMatches.length + results.otherMatches.length === 0;
  const addedMember = findMember(squad, addedPlayerId);

  const pickPlayer = useCallback(
    (player: Player) => {
      // A press on another row can arrive before TapShield has rendered.
      if (!navigation.isFocused()) {
        return;
      }
      editSquad((latestSquad) =>
        addPlayerWithSigning(latestSquad, player, destination, displayCurrency),
      );
      if (destination.kind === 'bench') {
        setAddedPlayerId(player.id);
      } else {
        navigation.goBack();
      }
    },
    [navigation, editSquad, destination, displayCurrency],
  );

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
      <SearchBar criteria={criteria} onChange={(changes) => updateCriteria(squadId, changes)} />
      <FilterChips filters={filters} rule={rule} constraints={constraints} onChange={setFilters} />
      {renderResults()}
      {addedMember && !isUnsaved && (
        <AdditionNotice
          playerName={getShortName(addedMember.player)}
          isSigning={isNewSigning(addedMember)}
          quotaSummary={getQuotaSummary(squad)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { alignSelf: 'stretch', paddingBottom: SPACING.md },
});
