import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/QueryContent';
import { Button, EmptyState } from '../../design-system';
import { rankTeamsByName } from '../../engine/search/searchTeams';
import { listNationNames } from '../../i18n/nationNames';
import { useFormatters } from '../../i18n/useFormatters';
import { useTeamSearch } from '../../store/queries/useTeamSearch';
import type { TeamKey } from '../../types/snapshot';
import { TeamList } from './TeamList';

interface TeamSearchResultsProps {
  searchText: string;
  onSelect: (teamKey: TeamKey) => void;
  onBrowse: () => void;
}

export function TeamSearchResults({
  searchText,
  onSelect,
  onBrowse,
}: TeamSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { listTeamNames } = useFormatters();
  const teamsQuery = useTeamSearch(searchText, listNationNames);
  return (
    <QueryContent query={teamsQuery}>
      {(matches) =>
        matches.length > 0 ? (
          <TeamList
            teams={rankTeamsByName(matches, searchText, listTeamNames)}
            searchText={searchText}
            onSelect={onSelect}
          />
        ) : (
          <EmptyState
            icon="search"
            title={t('autoFill.noResults.teamTitle')}
            message={t('autoFill.noResults.message')}
          >
            <Button label={t('autoFill.noResults.browse')} variant="secondary" onPress={onBrowse} />
          </EmptyState>
        )
      }
    </QueryContent>
  );
}
