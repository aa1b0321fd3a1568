import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SuggestedTeam } from '../../engine/search/suggestTeams';
import { useAppStores } from '../StoreProvider';

/**
 * The clubs that have players, in descending order of market value, and then the national teams.
 */
export function useRankedTeams(): UseQueryResult<SuggestedTeam[]> {
  const { catalogRepository } = useAppStores();
  return useQuery({
    queryKey: ['rankedTeams'],
    queryFn: async () => {
      const clubs = await catalogRepository.listAllClubs();
      const competitions = await catalogRepository.listCompetitions();
      const rosterSizes = await catalogRepository.listRosterSizes();
      const nationalTeams = await catalogRepository.listNationalTeams();
      return [
        ...rosterSizes.flatMap(({ clubId, playerCount }) => {
          const team = clubs.find(({ id }) => id === clubId);
          const competition = competitions.find(({ id }) => id === team?.competitionId);
          return team && competition ? { team, competition, playerCount } : [];
        }),
        ...nationalTeams.map((team) => ({
          team,
          competition: null,
          playerCount: team.members.length,
        })),
      ];
    },
  });
}
