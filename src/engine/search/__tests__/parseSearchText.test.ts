import { createNationMatcher } from '../createNationMatcher';
import { findNationPhrases, getSearchWords } from '../parseSearchText';

const findNationCodes = createNationMatcher(['SAU', 'BEN'], (code) =>
  code === 'SAU' ? 'Saudi Arabia' : 'Benin',
);

it('limits the word count of pasted text', () => {
  expect(getSearchWords('word '.repeat(2_000))).toHaveLength(12);
});

it('reads the whole text as one nation when it can', () => {
  expect(findNationPhrases(['saudi', 'arabia'], findNationCodes)).toEqual([
    { nationCodes: ['SAU'], remainingWords: [] },
  ]);
});

it('reads the longest nation phrase at each end', () => {
  expect(findNationPhrases(['ben', 'saudi', 'arabia'], findNationCodes)).toEqual([
    { nationCodes: ['SAU'], remainingWords: ['ben'] },
    { nationCodes: ['BEN'], remainingWords: ['saudi', 'arabia'] },
  ]);
});

it('finds no phrase in text that names no nation', () => {
  expect(findNationPhrases(['bukayo', 'saka'], findNationCodes)).toEqual([]);
});
