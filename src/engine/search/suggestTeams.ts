import type { NationCode } from '../../types/player';
import type { Club, Competition, NationalTeam } from '../../types/snapshot';

export interface SuggestedTeam {
  team: Club | NationalTeam;
  /** Null for a national team. */
  competition: Competition | null;
  playerCount: number;
}

const SUGGESTION_COUNT = 4;

/**
 * Returns the first clubs of nationCode and its national team, padded to SUGGESTION_COUNT with
 * clubs of other nations. rankedTeams is in descending order of market value.
 */
export function suggestTeams(
  rankedTeams: readonly SuggestedTeam[],
  nationCode: NationCode | undefined,
): SuggestedTeam[] {
  const isLocal = ({ team }: SuggestedTeam): boolean => team.countryCode === nationCode;
  const clubs = rankedTeams.filter(({ competition }) => competition !== null);
  const nationalTeams = rankedTeams.filter((entry) => !entry.competition && isLocal(entry));
  return [
    ...clubs.filter(isLocal).slice(0, SUGGESTION_COUNT - nationalTeams.length),
    ...nationalTeams,
    ...clubs.filter((club) => !isLocal(club)),
  ].slice(0, SUGGESTION_COUNT);
}
