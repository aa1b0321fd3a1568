import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, SPACING, useIsKeyboardVisible } from '../../design-system';
import { hasActiveFilter, type PickerCriteria } from '../../engine/search/pickerCriteria';

interface NoPlayersStateProps {
  search: PickerCriteria;
  hasDatabase: boolean;
  /** Shown at the top, as above the results. */
  banner: ReactNode;
  onAddCustomPlayer: () => void;
  onClearFilters: () => void;
}

export function NoPlayersState({
  search,
  hasDatabase,
  banner,
  onAddCustomPlayer,
  onClearFilters,
}: NoPlayersStateProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasText = search.text !== '';
  const icon = hasText ? 'search' : 'addPlayer';
  const hasFilter = hasActiveFilter(search.filters);

  function getMessage(): string {
    if (!hasDatabase) {
      return t('players.picker.noDatabaseMessage');
    }
    if (hasFilter) {
      return t('players.picker.noFilterResultsMessage');
    }
    return hasText
      ? t('players.picker.noResultsMessage', { name: search.text })
      : t('players.picker.noPlayersMessage');
  }

  return (
    <EmptyState
      header={banner ? <View style={styles.banner}>{banner}</View> : null}
      // The banner, the icon and the keyboard together would hide the button.
      icon={banner && isKeyboardVisible ? undefined : icon}
      title={t(hasText ? 'players.picker.noResults' : 'players.picker.noPlayers')}
      message={getMessage()}
    >
      <Button label={t('players.picker.addCustom')} icon="addPlayer" onPress={onAddCustomPlayer} />
      {hasFilter && (
        <Button label={t('players.filters.clear')} variant="secondary" onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg },
});
