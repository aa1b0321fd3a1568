import { NATION_CODES } from '../../data/nations';
import { LANGUAGE_CODES } from '../../types/settings';
import { getLocaleData } from '../localeData/getLocaleData';
import { findNationCodes, getNationName, listNationCodes } from '../nationNames';

it.each(LANGUAGE_CODES)('has a name for every nation in %s', (language) => {
  const { nationNames } = getLocaleData(language);

  expect(Object.keys(nationNames)).toEqual(NATION_CODES);
});

it.each(LANGUAGE_CODES)('gives no two nations the same name in %s', (language) => {
  const { nationNames } = getLocaleData(language);

  expect(new Set(Object.values(nationNames)).size).toBe(NATION_CODES.length);
});

it('translates Northern Ireland', () => {
  expect(getNationName('NIR', 'tr')).toBe('Kuzey İrlanda');
});

it.each([
  ['brazil', 'en', 'BRA'],
  ['brazil', 'tr', 'BRA'],
  ['brezilya', 'tr', 'BRA'],
  ['İNGİL', 'tr', 'ENG'],
  ['turkey', 'en', 'TUR'],
  ['turkiye', 'en', 'TUR'],
  ['holland', 'de', 'NLD'],
  ['usa', 'en', 'USA'],
  ['ivory coast', 'fr', 'CIV'],
  ['korea', 'en', 'KOR'],
  ['السعودية', 'ar', 'SAU'],
  ['브라질', 'ko', 'BRA'],
  ['韓国', 'ja', 'KOR'],
  ['Brazilians', 'de', 'BRA'],
  ['brezilyalılar', 'tr', 'BRA'],
  ['brasileños', 'es', 'BRA'],
  ['бразильцы', 'en', 'BRA'],
  ['ブラジル人', 'ja', 'BRA'],
  ['مصري', 'ar', 'EGY'],
] as const)('matches "%s" in %s to %s', (searchWord, language, expectedCode) => {
  expect(findNationCodes(searchWord, language)).toContain(expectedCode);
});

it.each(['', '%', 'br', 'razil'])('matches no nation to "%s"', (searchWord) => {
  expect(findNationCodes(searchWord, 'en')).toEqual([]);
});

it('sorts nations by their names in the language', () => {
  const codes = listNationCodes('tr').filter((code) => ['BRA', 'DEU', 'CZE', 'DZA'].includes(code));

  expect(codes).toEqual(['DEU', 'BRA', 'DZA', 'CZE']);
});
