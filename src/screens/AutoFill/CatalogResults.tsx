import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../design-system';
import { useCatalogSearch } from '../../store/queries/useCatalogSearch';
import { ClubList } from '../../features/ClubList';
import { QueryContent } from '../../components/QueryContent';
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
  const catalogQuery = useCatalogSearch(searchText);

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
