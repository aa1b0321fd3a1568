import { mustKeepCase, toUpperCase } from '../upperCase';

it.each([
  ['ilk on bir, yabancı', 'tr', 'İLK ON BİR, YABANCI'],
  ['line-up', 'en', 'LINE-UP'],
  ['Ομάδα', 'el', 'ΟΜΑΔΑ'],
  ['Παίκτες', 'el', 'ΠΑΙΚΤΕΣ'],
  ['Μάιος', 'el', 'ΜΑΪΟΣ'],
  ['Guéhi', 'el', 'GUÉHI'],
] as const)('upper-cases "%s" in %s as "%s"', (text, language, expectedText) => {
  expect(toUpperCase(text, language)).toBe(expectedText);
});

it.each([
  ['Liverpool', 'tr', true],
  ['Liverpool', 'en', false],
  ['Beşiktaş', 'en', true],
  ['Galatasaray', 'tr', false],
  ['Großkreutz', 'de', true],
  ['დინამო', 'en', true],
] as const)('keeps the case of "%s" in %s: %s', (text, language, expectedResult) => {
  expect(mustKeepCase(text, language)).toBe(expectedResult);
});
