import type { NationCode } from '../types/player';
import type { RuleValues } from '../types/quota';
import { NATION_GROUPS } from './nationGroups';

/** The ids of the competitions that have a preset. */
export type LeagueId =
  | 'super-lig'
  | 'saudi-pro-league'
  | 'indonesia-super-league'
  | 'premier-league'
  | 'la-liga'
  | 'ligue-1'
  | 'serie-a'
  | 'russian-premier-league'
  | 'liga-mx'
  | 'brasileirao'
  | 'j1-league'
  | 'k-league-1'
  | 'mls';

export interface RulePreset {
  id: string;
  leagueId: LeagueId;
  /** Consecutive seasons with the same values share a preset. */
  seasons: readonly string[];
  values: RuleValues;
}

export const UNLIMITED_RULE_VALUES: Omit<RuleValues, 'homeNation'> = {
  foreignMax: null,
  youngForeignMax: 0,
  youngThreshold: null,
  exemptNationCodes: [],
  startingForeignMax: null,
  isMatchSheetLimit: false,
  squadMax: null,
  isForeignMaxTradable: false,
  terminology: 'foreign',
};

function createPreset(
  leagueId: LeagueId,
  seasons: [string, ...string[]],
  values: Partial<RuleValues> & { homeNation: NationCode },
): RulePreset {
  return {
    id: `${leagueId}-${seasons[0]}`,
    leagueId,
    seasons,
    values: {
      ...UNLIMITED_RULE_VALUES,
      ...values,
      exemptNationCodes: [...(values.exemptNationCodes ?? [])].sort(),
    },
  };
}

const { cotonou, eaeu, eu, euAssociates, jLeaguePartners } = NATION_GROUPS;
const SQUAD_LIST_OF_25 = { foreignMax: 17, youngForeignMax: null, squadMax: 25 };
const MLS_VALUES = {
  foreignMax: 8,
  isForeignMaxTradable: true,
  terminology: 'international',
} as const;

/** A league's presets run from its oldest season to its newest. docs/quota.md has the sources. */
export const RULE_PRESETS: readonly RulePreset[] = [
  createPreset('super-lig', ['2025-26'], {
    homeNation: 'TUR',
    foreignMax: 12,
    youngForeignMax: 2,
    youngThreshold: '2002-01-01',
  }),
  createPreset('super-lig', ['2026-27'], {
    homeNation: 'TUR',
    foreignMax: 10,
    youngForeignMax: 4,
    youngThreshold: '2003-01-01',
  }),
  createPreset('saudi-pro-league', ['2025-26'], {
    homeNation: 'SAU',
    foreignMax: 8,
    youngForeignMax: 2,
    youngThreshold: '2004-01-01',
    startingForeignMax: 8,
  }),
  createPreset('premier-league', ['2025-26'], {
    ...SQUAD_LIST_OF_25,
    homeNation: 'ENG',
    youngThreshold: '2004-01-01',
    terminology: 'homeGrown',
  }),
  createPreset('premier-league', ['2026-27'], {
    ...SQUAD_LIST_OF_25,
    homeNation: 'ENG',
    youngThreshold: '2005-01-01',
    terminology: 'homeGrown',
  }),
  createPreset('la-liga', ['2025-26'], {
    homeNation: 'ESP',
    foreignMax: 3,
    exemptNationCodes: [...eu, ...cotonou, 'CHE', 'TUR'],
    terminology: 'nonEu',
  }),
  createPreset('serie-a', ['2025-26'], {
    ...SQUAD_LIST_OF_25,
    homeNation: 'ITA',
    youngThreshold: '2003-01-01',
    terminology: 'locallyTrained',
  }),
  createPreset('ligue-1', ['2025-26'], {
    homeNation: 'FRA',
    foreignMax: 4,
    exemptNationCodes: [...eu, ...cotonou, ...euAssociates],
    terminology: 'nonEu',
  }),
  createPreset('russian-premier-league', ['2025-26'], {
    homeNation: 'RUS',
    foreignMax: 13,
    startingForeignMax: 8,
    exemptNationCodes: eaeu,
  }),
  createPreset('brasileirao', ['2025', '2026'], {
    homeNation: 'BRA',
    startingForeignMax: 9,
    isMatchSheetLimit: true,
  }),
  createPreset('liga-mx', ['2025-26'], {
    homeNation: 'MEX',
    foreignMax: 9,
    startingForeignMax: 7,
    terminology: 'locallyTrained',
  }),
  createPreset('mls', ['2025'], { ...MLS_VALUES, homeNation: 'USA' }),
  {
    ...createPreset('mls', ['2025'], {
      ...MLS_VALUES,
      homeNation: 'CAN',
      exemptNationCodes: ['USA'],
    }),
    id: 'mls-canada-2025',
  },
  createPreset('j1-league', ['2025'], {
    homeNation: 'JPN',
    startingForeignMax: 5,
    isMatchSheetLimit: true,
    exemptNationCodes: jLeaguePartners,
  }),
  createPreset('k-league-1', ['2025'], {
    homeNation: 'KOR',
    foreignMax: 6,
    startingForeignMax: 4,
    isMatchSheetLimit: true,
  }),
  createPreset('k-league-1', ['2026'], {
    homeNation: 'KOR',
    startingForeignMax: 5,
    isMatchSheetLimit: true,
  }),
  createPreset('indonesia-super-league', ['2025-26'], {
    homeNation: 'IDN',
    foreignMax: 11,
    startingForeignMax: 7,
  }),
];
