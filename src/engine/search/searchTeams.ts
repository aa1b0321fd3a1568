import type { NationCode } from '../../types/player';
import type { Club, NationalTeam } from '../../types/snapshot';
import { getMatchQuality, MATCH_QUALITIES, type MatchQuality } from './matchQuality';
import { getSearchWords } from './parseSearchText';
import { createTeamSearchText, listClubNames } from './searchText';

export interface IndexedTeam {
  team: Club | NationalTeam;
  searchText: string;
}

export interface TeamMatch {
  team: Club | NationalTeam;
  quality: MatchQuality;
}

export function isClub(team: Club | NationalTeam): team is Club {
  return 'competitionId' in team;
}

export function createTeamIndex(
  teams: readonly (Club | NationalTeam)[],
  listNationNames: (code: NationCode) => readonly string[],
): IndexedTeam[] {
  return teams.map((team) => {
    const names = isClub(team)
      ? listClubNames(team)
      : [...listNationNames(team.countryCode), ...team.searchAliases];
    return { team, searchText: createTeamSearchText([...names, team.initials]) };
  });
}

/** Ordered by quality, then as in teamIndex. Blank text matches no team. */
export function searchTeams(teamIndex: readonly IndexedTeam[], text: string): TeamMatch[] {
  const words = getSearchWords(text);
  const matches = teamIndex.flatMap(({ team, searchText }) => {
    const quality = getMatchQuality(searchText, words);
    return quality === null ? [] : [{ team, quality }];
  });
  return MATCH_QUALITIES.flatMap((quality) => matches.filter((match) => match.quality === quality));
}
