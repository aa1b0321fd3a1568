import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CompetitionSummary } from '../../api/database/catalogRepository';
import type { Club } from '../../types/snapshot';
import { useAppStores } from '../StoreProvider';

export type { CompetitionSummary };

type CatalogResults =
  | { competitions: CompetitionSummary[]; clubs?: undefined }
  | { competitions?: undefined; clubs: Club[] };

/** The competitions while searchText is empty, otherwise the matching clubs of all of them. */
export function useCatalogSearch(searchText: string): UseQueryResult<CatalogResults> {
  const { catalogRepository } = useAppStores();
  // One query serves both lists, so that keepPreviousData also applies between them.
  return useQuery({
    queryKey: ['catalog', searchText],
    queryFn: async () =>
      searchText === ''
        ? { competitions: await catalogRepository.listCompetitions() }
        : { clubs: await catalogRepository.searchClubs(searchText) },
    placeholderData: keepPreviousData,
  });
}
