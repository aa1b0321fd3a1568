import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ClubRoster } from '../../types/snapshot';
import { useAppStores } from '../StoreProvider';

/** The data is null when a database refresh has removed the club. */
export function useClubDetails(clubId: string): UseQueryResult<ClubRoster | null> {
  const { catalogRepository, playerRepository } = useAppStores();
  return useQuery({
    queryKey: ['clubDetails', clubId],
    queryFn: async () => {
      const club = await catalogRepository.findClub(clubId);
      const competition = club && (await catalogRepository.findCompetition(club.competitionId));
      const clubPlayers = await playerRepository.listClubPlayers(clubId);
      return club && competition && { club, competition, clubPlayers };
    },
  });
}
