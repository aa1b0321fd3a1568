import { toUpperCase } from '../upperCase';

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
