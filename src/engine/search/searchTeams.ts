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

function hasWordPrefixes(name: string, text: string): boolean {
  const quality = getMatchQuality(createTeamSearchText([name]), getSearchWords(text));
  return quality !== null && quality !== 'near';
}

/** Lower is better: an earlier name, and within a name its start before a later word. */
function getNameRank(names: readonly string[], text: string): number {
  const prefix = normalizeSearchText(text);
  const checks = names.flatMap((name) => [
    normalizeSearchText(name).startsWith(prefix),
    hasWordPrefixes(name, text),
  ]);
  return checks.includes(true) ? checks.indexOf(true) : Number.MAX_SAFE_INTEGER;
}

/**
 * Exact matches stay first, so "Villa" lists Aston Villa before Villarreal. Within each of the two
 * groups, a match of one of listNames precedes a match of an alias only.
 */
export function rankTeamsByName(
  matches: readonly TeamMatch[],
  text: string,
  listNames: (team: Club | NationalTeam) => readonly string[],
): (Club | NationalTeam)[] {
  const rankedMatches = matches
    .map((match) => ({ ...match, rank: getNameRank(listNames(match.team), text) }))
    .sort((first, second) => first.rank - second.rank);
  return [
    ...rankedMatches.filter(({ quality }) => quality === 'exact'),
    ...rankedMatches.filter(({ quality }) => quality !== 'exact'),
  ].map(({ team }) => team);
}
