import type { ForeignRule } from '../types/quota';

export interface RulePreset extends Omit<ForeignRule, 'enabled'> {
  /** A proper name, which is not translated. */
  leagueName: string;
  season: string;
}

export const DEFAULT_RULE_PRESET: RulePreset = {
  id: 'super-lig-10-4',
  leagueName: 'Süper Lig',
  season: '2026-27',
  homeNation: 'TUR',
  foreignMax: 10,
  youngForeignMax: 4,
  youngThreshold: '2003-01-01',
};

/** Squad-registration limits. The first preset of a nation is its default. */
export const RULE_PRESETS: readonly RulePreset[] = [
  DEFAULT_RULE_PRESET,
  {
    id: 'super-lig-12-2',
    leagueName: 'Süper Lig',
    season: '2025-26',
    homeNation: 'TUR',
    foreignMax: 12,
    youngForeignMax: 2,
    youngThreshold: '2002-01-01',
  },
  {
    id: 'saudi-pro-league-8-2',
    leagueName: 'Saudi Pro League',
    season: '2025-26',
    homeNation: 'SAU',
    foreignMax: 8,
    youngForeignMax: 2,
    youngThreshold: '2004-01-01',
  },
  {
    id: 'qatar-stars-league-10',
    leagueName: 'Qatar Stars League',
    season: '2025-26',
    homeNation: 'QAT',
    foreignMax: 10,
    youngForeignMax: 0,
    youngThreshold: null,
  },
  {
    id: 'indonesia-super-league-11',
    leagueName: 'Indonesia Super League',
    season: '2025-26',
    homeNation: 'IDN',
    foreignMax: 11,
    youngForeignMax: 0,
    youngThreshold: null,
  },
];
