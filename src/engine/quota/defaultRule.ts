import { getNationForRegion } from '../../data/nations';
import { DEFAULT_RULE_PRESET } from '../../data/rulePresets';
import type { NationCode } from '../../types/player';
import type { ForeignRule } from '../../types/quota';
import type { Lineup, Squad } from '../../types/squad';
import { getMembers } from '../squad/selectors';
import { applyPreset, findPresetForNation } from './presets';

export interface RuleDefaults {
  /** The countryCode of the club that findMostCommonClubId returns, or null without one. */
  clubNation: NationCode | null;
  /** The device's ISO 3166-1 alpha-2 region. */
  regionCode: string;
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

/** Returns an enabled rule with the preset of the club's nation, or else 10+4. */
export function createDefaultRule(
  squad: Squad,
  { clubNation, regionCode }: RuleDefaults,
): ForeignRule {
  const clubPreset = clubNation === null ? undefined : findPresetForNation(clubNation);
  return {
    ...applyPreset({ id: squad.id, enabled: true }, clubPreset ?? DEFAULT_RULE_PRESET),
    homeNation: clubNation ?? getNationForRegion(regionCode),
  };
}
