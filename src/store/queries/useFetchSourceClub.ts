import { useQueryClient } from '@tanstack/react-query';

import { createSourceClub } from '../../engine/quota/defaultRule';
import type { SourceTeam } from '../../types/squad';
import { useAppStores } from '../StoreProvider';

/** Returns a function that reads a club with its league and season, for an event handler. */
export function useFetchSourceClub(): (clubId: string) => Promise<SourceTeam | null> {
  const queryClient = useQueryClient();
  const { catalogRepository } = useAppStores();
  return (clubId) =>
    queryClient.fetchQuery({
      queryKey: ['sourceClub', clubId],
      queryFn: async () => {
        const club = await catalogRepository.findClub(clubId);
        const competition = club && (await catalogRepository.findCompetition(club.competitionId));
        return club && competition && createSourceClub(club, competition);
      },
    });
}
