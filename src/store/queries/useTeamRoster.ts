import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TeamKey, TeamRoster } from '../../types/snapshot';
import { useAppStores } from '../StoreProvider';

/** Stays pending while teamKey is null. The data is null when a refresh has removed the team. */
export function useTeamRoster(teamKey: TeamKey | null): UseQueryResult<TeamRoster | null> {
  const { catalogRepository, playerRepository } = useAppStores();

  async function readClubRoster(clubId: string): Promise<TeamRoster | null> {
    const team = await catalogRepository.findClub(clubId);
    const competition = team && (await catalogRepository.findCompetition(team.competitionId));
    const players = await playerRepository.listClubPlayers(clubId);
    return team && competition && { team, competition, players };
  }

  async function readNationalRoster(teamId: string): Promise<TeamRoster | null> {
    const team = (await catalogRepository.listNationalTeams()).find(({ id }) => id === teamId);
    if (!team) {
      return null;
    }
    const playerIds = team.members.map(({ playerId }) => playerId);
    const players = await playerRepository.listPlayers(playerIds);
    players.sort((first, second) => playerIds.indexOf(first.id) - playerIds.indexOf(second.id));
    return { team, competition: null, players };
  }

  return useQuery({
    queryKey: ['teamRoster', teamKey],
    queryFn: teamKey
      ? () =>
          teamKey.kind === 'club' ? readClubRoster(teamKey.id) : readNationalRoster(teamKey.id)
      : skipToken,
  });
}
