import { createLetterPattern } from '../createLetterPattern';

it.each(['ab', 'Øé', 'صل', '三𠮷'])('repeats a whole letter in %s', (text) => {
  expect(text).toMatch(createLetterPattern(String.raw`^\p{L}{2}$`));
});

it.each(['7', '-', '⚽', '😀'])('finds no letter in %s', (text) => {
  expect(text).not.toMatch(createLetterPattern(String.raw`\p{L}`));
});

it('matches every occurrence with the g flag', () => {
  expect('a1 ş2'.match(createLetterPattern(String.raw`\p{L}\d`, 'g'))).toEqual(['a1', 'ş2']);
});
