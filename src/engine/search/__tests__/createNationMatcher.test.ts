import { createNationMatcher } from '../createNationMatcher';

const NAMES: Record<string, string> = {
  CHN: '中国',
  CIV: 'Côte d’Ivoire',
  KOR: 'South Korea',
  ZAF: 'South Africa',
};

const findNationCodes = createNationMatcher(Object.keys(NAMES), (code) => NAMES[code] ?? code);

it.each([
  ['a prefix of several names', 'sou', ['KOR', 'ZAF']],
  ['a later word', 'korea', ['KOR']],
  ['a phrase', 'south af', ['ZAF']],
  ['a name with diacritics', 'cote divoire', ['CIV']],
  ['a whole name of two characters', '中国', ['CHN']],
  ['no prefix of two characters', 'so', []],
  ['no text inside a word', 'orea', []],
])('matches %s', (_, phrase, expectedCodes) => {
  expect(findNationCodes(phrase)).toEqual(expectedCodes);
});
