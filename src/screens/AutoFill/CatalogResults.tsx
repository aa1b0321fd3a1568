import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../design-system';
import { useAppStores } from '../../store/StoreProvider';
import { ClubList } from '../../features/ClubList';
import { QueryContent } from '../../components/QueryContent';
import { CompetitionList } from './CompetitionList';

interface CatalogResultsProps {
  squadId: string;
  searchText: string;
  onClearSearch: () => void;
}

/** The competitions while searchText is empty, otherwise the matching clubs of all of them. */
export function CatalogResults({
  squadId,
  searchText,
  onClearSearch,
}: CatalogResultsProps): ReactElement {
  const { t } = useTranslation();
  const { catalogRepository } = useAppStores();
  // One query serves both lists, so that either stays on show until the other has loaded.
  const catalogQuery = useQuery({
    queryKey: ['catalog', searchText],
    queryFn: async () =>
      searchText === ''
        ? { competitions: await catalogRepository.listCompetitions() }
        : { clubs: await catalogRepository.searchClubs(searchText) },
    placeholderData: keepPreviousData,
  });

  return (
    <QueryContent query={catalogQuery}>
      {({ competitions, clubs }) => {
        if (competitions) {
          return <CompetitionList squadId={squadId} competitions={competitions} />;
        }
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
