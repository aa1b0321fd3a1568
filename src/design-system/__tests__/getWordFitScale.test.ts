import { createTheme } from '../themes/createTheme';
import { getWordFitScale } from '../themes/getWordFitScale';

const theme = createTheme({ colorScheme: 'light', language: 'en', textScale: 1 });

it('shrinks a title whose longest word is wider than maxWidth', () => {
  expect(getWordFitScale(theme, 'Трансферный план', 130)).toBeLessThan(1);
});

it('does not shrink a long title of short words', () => {
  expect(getWordFitScale(theme, 'The best team that we have ever had', 130)).toBeGreaterThan(1);
});

it('does not shrink a title that can wrap between any two characters', () => {
  expect(getWordFitScale(theme, '来季のチャンピオンズリーグ決勝', 130)).toBeGreaterThan(1);
});
