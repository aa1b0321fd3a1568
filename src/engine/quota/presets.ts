import { RULE_PRESETS, type RulePreset } from '../../data/rulePresets';
import type { NationCode } from '../../types/player';
import type { RuleValues } from '../../types/quota';
import type { SourceTeam } from '../../types/squad';
import { getYoungThreshold } from './classifyMember';

/** Returns the preset of the club's league for its roster's season. A national team has none. */
export function findTeamPreset(team: SourceTeam | null): RulePreset | undefined {
  if (team?.kind !== 'club') {
    return undefined;
  }
  const presets = RULE_PRESETS.filter(
    ({ leagueId, seasons }) => leagueId === team.competitionId && seasons.includes(team.season),
  );
  // A league that spans two nations can have a preset for each.
  return presets.find(({ values }) => values.homeNation === team.nationCode) ?? presets[0];
}

export function findNewestPreset(homeNation: NationCode): RulePreset | undefined {
  return RULE_PRESETS.filter(({ values }) => values.homeNation === homeNation).pop();
}

/** Omits the values that another value switches off. */
function listEffectiveValues(values: RuleValues): unknown[] {
  return [
    values.homeNation,
    values.foreignMax,
    values.youngForeignMax,
    getYoungThreshold(values),
    values.exemptNationCodes,
    values.startingForeignMax,
    values.startingForeignMax !== null && values.isMatchSheetLimit,
    values.squadMax,
    values.isForeignMaxTradable,
    values.terminology,
  ];
}

/** A preset matches only while all of its values hold, the home nation included. */
export function findMatchingPreset(rule: RuleValues): RulePreset | undefined {
  const ruleJson = JSON.stringify(listEffectiveValues(rule));
  return RULE_PRESETS.find(
    ({ values }) => JSON.stringify(listEffectiveValues(values)) === ruleJson,
  );
}

/** Returns undefined for a rule that matches no preset, or its league's newest. */
export function findNewerPreset(rule: RuleValues): RulePreset | undefined {
  const preset = findMatchingPreset(rule);
  const newestPreset = findNewestPreset(rule.homeNation);
  return preset && preset !== newestPreset ? newestPreset : undefined;
}

/** Lists the team's own preset first, then the rest of its league, then the other leagues. */
export function listPresets(team: SourceTeam | null, homeNation: NationCode): RulePreset[] {
  const teamPreset = findTeamPreset(team);
  const leagueId = (teamPreset ?? findNewestPreset(homeNation))?.leagueId;
  return [
    ...new Set([
      ...(teamPreset ? [teamPreset] : []),
      ...RULE_PRESETS.filter((preset) => preset.leagueId === leagueId),
      ...RULE_PRESETS,
    ]),
  ];
}
