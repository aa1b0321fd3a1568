import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../design-system';
import { hasActiveFilter, type PickerCriteria } from '../../engine/search/pickerCriteria';

interface NoPlayersStateProps {
  search: PickerCriteria;
  hasDatabase: boolean;
  /** Replaces the icon. */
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
      illustration={banner}
      icon={banner ? undefined : icon}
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
