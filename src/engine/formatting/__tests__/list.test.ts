import { RIGHT_TO_LEFT_MARK } from '../bidi';
import { formatList } from '../list';

it.each([
  ['en', 'Saka, Rice'],
  ['ja', 'Saka、Rice'],
  ['zh', 'Saka、Rice'],
] as const)('joins items with the separator of %s', (language, expectedText) => {
  expect(formatList(['Saka', 'Rice'], language)).toBe(expectedText);
});

it('joins items from right to left with the Arabic comma', () => {
  expect(formatList(['Saka', 'Rice'], 'ar')).toBe(
    `${RIGHT_TO_LEFT_MARK}Saka، ${RIGHT_TO_LEFT_MARK}Rice`,
  );
});

it('returns a single item unchanged', () => {
  expect(formatList(['Saka'], 'ar')).toBe('Saka');
});
