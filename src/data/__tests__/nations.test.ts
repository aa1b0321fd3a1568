import { hasFlag } from 'country-flag-icons';
import { getFlagCode, getNationForRegion, isNationCode, NATION_CODES } from '../nations';

const flagCodes = NATION_CODES.map((code) => getFlagCode(code) ?? '');

it('has a flag for every nation', () => {
  expect(flagCodes.filter((flagCode) => !hasFlag(flagCode))).toEqual([]);
});

it('gives no two nations the same flag', () => {
  expect(new Set(flagCodes).size).toBe(NATION_CODES.length);
});

it.each(['ENG', 'SCO', 'WAL', 'NIR', 'XKX', 'DEU'])('accepts %s', (code) => {
  expect(isNationCode(code)).toBe(true);
});

it.each(['GBR', 'GER', 'tur', '', 'constructor'])('rejects "%s"', (code) => {
  expect(isNationCode(code)).toBe(false);
});

it.each([
  ['TR', 'TUR'],
  ['sa', 'SAU'],
  ['GB', 'ENG'],
  ['419', 'ENG'],
])('maps region %s to %s', (regionCode, expectedCode) => {
  expect(getNationForRegion(regionCode)).toBe(expectedCode);
});
