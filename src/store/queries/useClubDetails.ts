import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Player } from '../../types/player';
import type { Club, Competition } from '../../types/snapshot';
import { useAppStores } from '../StoreProvider';

interface ClubDetails {
  club: Club;
  competition: Competition;
  clubPlayers: Player[];
}

/** The data is null when a database refresh has removed the club. */
export function useClubDetails(clubId: string): UseQueryResult<ClubDetails | null> {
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
