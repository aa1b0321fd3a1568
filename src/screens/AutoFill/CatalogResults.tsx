import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../design-system';
import { isClub } from '../../engine/search/searchTeams';
import { ClubList } from '../../features/ClubList';
import { QueryContent } from '../../components/QueryContent';
import { listNationNames } from '../../i18n/nationNames';
import { useCompetitions } from '../../store/queries/useCompetitions';
import { useTeamSearch } from '../../store/queries/useTeamSearch';
import { CompetitionList } from './CompetitionList';

interface CatalogResultsProps {
  squadId: string;
  searchText: string;
  onClearSearch: () => void;
}

export function CatalogResults({
  squadId,
  searchText,
  onClearSearch,
}: CatalogResultsProps): ReactElement {
  const { t } = useTranslation();
  const competitionsQuery = useCompetitions();
  const teamsQuery = useTeamSearch(searchText, listNationNames);

  if (searchText === '') {
    return (
      <QueryContent query={competitionsQuery}>
        {(competitions) => <CompetitionList squadId={squadId} competitions={competitions} />}
      </QueryContent>
    );
  }

  return (
    <QueryContent query={teamsQuery}>
      {(matches) => {
        const clubs = matches.map(({ team }) => team).filter(isClub);
        return clubs.length > 0 ? (
          <ClubList squadId={squadId} clubs={clubs} searchText={searchText} />
        ) : (
          <EmptyState
            icon="search"
            title={t('autoFill.noResults.title')}
            message={t('autoFill.noResults.message')}
          >
            <Button
              label={t('autoFill.noResults.browse')}
              variant="secondary"
              onPress={onClearSearch}
            />
          </EmptyState>
        );
      }}
    </QueryContent>
  );
}
