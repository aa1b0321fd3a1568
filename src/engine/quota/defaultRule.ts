import { getNationForRegion } from '../../data/nations';
import { UNLIMITED_RULE_VALUES } from '../../data/rulePresets';
import type { RuleValues } from '../../types/quota';
import type { Club, Competition } from '../../types/snapshot';
import type { Lineup, SourceTeam, Squad } from '../../types/squad';
import { getMembers } from '../squad/selectors';
import { findMatchingPreset, findNewestPreset, findTeamPreset } from './presets';
import { getActiveRule } from './quotaSummary';

export function createSourceClub(club: Club, { season }: Competition): SourceTeam {
  const { id, countryCode, competitionId } = club;
  return { kind: 'club', id, nationCode: countryCode, competitionId, season };
}

/** Returns null when no member belongs to a club. */
export function findMostCommonClubId(lineup: Lineup): string | null {
  const memberCounts = new Map<string, number>();
  let mostCommonClubId: string | null = null;
  let maxCount = 0;
  for (const clubId of getMembers(lineup).flatMap(({ player }) => player.clubId ?? [])) {
    const count = (memberCounts.get(clubId) ?? 0) + 1;
    memberCounts.set(clubId, count);
    if (count > maxCount) {
      maxCount = count;
      mostCommonClubId = clubId;
    }
  }
  return mostCommonClubId;
}

/**
 * Returns the team's preset or, without a team, that of the ISO 3166-1 alpha-2 regionCode. Where no
 * preset exists, the values have that nation and no limit.
 */
export function getDefaultRuleValues(team: SourceTeam | null, regionCode: string): RuleValues {
  const homeNation = team?.nationCode ?? getNationForRegion(regionCode);
  const preset = team ? findTeamPreset(team) : findNewestPreset(homeNation);
  return preset?.values ?? { ...UNLIMITED_RULE_VALUES, homeNation };
}

/** Sets the preset of squad.sourceTeam, switched on. Without a preset, removes the rule. */
export function applyLeagueRule(squad: Squad): Squad {
  const preset = findTeamPreset(squad.sourceTeam);
  return {
    ...squad,
    foreignRule: preset ? { id: squad.id, enabled: true, ...preset.values } : null,
  };
}

/** True for any rule other than the one that applyLeagueRule sets. */
function hasUserRule({ foreignRule, sourceTeam }: Squad): boolean {
  const preset = findTeamPreset(sourceTeam);
  return (
    foreignRule !== null &&
    (!foreignRule.enabled || !preset || findMatchingPreset(foreignRule) !== preset)
  );
}

/** True when applyLeagueRule would overwrite the user's rule and change what is counted. */
export function hasRuleConflict(squad: Squad): boolean {
  return (
    hasUserRule(squad) &&
    (getActiveRule(squad) !== null || findTeamPreset(squad.sourceTeam) !== undefined)
  );
}

/** Also applies the preset of sourceTeam, unless the user has set the rule. */
export function setSourceTeam(squad: Squad, sourceTeam: SourceTeam): Squad {
  const updatedSquad = { ...squad, sourceTeam };
  return hasUserRule(squad) ? updatedSquad : applyLeagueRule(updatedSquad);
}
