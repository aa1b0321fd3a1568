import type { NationCode } from '../../types/player';
import type { Club, NationalTeam } from '../../types/snapshot';
import { getMatchQuality, MATCH_QUALITIES, type MatchQuality } from './matchQuality';
import { normalizeSearchText } from './normalizeSearchText';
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

function orderByQuality(matches: readonly TeamMatch[]): TeamMatch[] {
  return MATCH_QUALITIES.flatMap((quality) => matches.filter((match) => match.quality === quality));
}

/** Ordered by quality, then as in teamIndex. Blank text matches no team. */
export function searchTeams(teamIndex: readonly IndexedTeam[], text: string): TeamMatch[] {
  const words = getSearchWords(text);
  const matches = teamIndex.flatMap(({ team, searchText }) => {
    const quality = getMatchQuality(searchText, words);
    return quality === null ? [] : [{ team, quality }];
  });
  return orderByQuality(matches);
}

/**
 * Within each quality, puts first the teams whose display name starts with text, so that "ar" lists
 * Arsenal before a team that matches only by an alias or by its name in another language.
 */
export function rankByDisplayName(
  matches: readonly TeamMatch[],
  text: string,
  getDisplayName: (team: Club | NationalTeam) => string,
): TeamMatch[] {
  const prefix = normalizeSearchText(text);
  const hasPrefix = ({ team }: TeamMatch): boolean =>
    normalizeSearchText(getDisplayName(team)).startsWith(prefix);
  return orderByQuality([
    ...matches.filter(hasPrefix),
    ...matches.filter((match) => !hasPrefix(match)),
  ]);
}
