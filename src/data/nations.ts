import type { NationCode } from '../types/player';
import flagCodeTable from './nations.generated.json';

const FLAG_CODES_BY_NATION: ReadonlyMap<NationCode, string> = new Map(
  Object.entries(flagCodeTable),
);

export const NATION_CODES: readonly NationCode[] = [...FLAG_CODES_BY_NATION.keys()];

const DEFAULT_NATION_CODE: NationCode = 'ENG';

export function isNationCode(code: string): boolean {
  return FLAG_CODES_BY_NATION.has(code);
}

/** Returns the country-flag-icons code, such as TR or GB-ENG, or undefined for an unknown code. */
export function getFlagCode(code: NationCode): string | undefined {
  return FLAG_CODES_BY_NATION.get(code);
}

/** Maps an ISO 3166-1 alpha-2 region to a nation. GB gives England. */
export function findNationForRegion(regionCode: string): NationCode | undefined {
  const flagCode = regionCode.toUpperCase();
  return flagCode === 'GB' ? 'ENG' : NATION_CODES.find((code) => getFlagCode(code) === flagCode);
}

/** Like findNationForRegion, but an unknown region gives England. */
export function getNationForRegion(regionCode: string): NationCode {
  return findNationForRegion(regionCode) ?? DEFAULT_NATION_CODE;
}
