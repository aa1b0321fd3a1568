import fc from 'fast-check';
import { normalizeSearchText } from '../normalizeSearchText';

it.each([
  ['İlkay Gündoğan', 'ilkay gundogan'],
  ['YILMAZ Yılmaz', 'yilmaz yilmaz'],
  ['Ødegaard', 'odegaard'],
  ['Gue\u0301hi', 'guehi'],
  ['Łukasz Đorđević Groß', 'lukasz dordevic gross'],
  ['Nguyễn Quang Hải', 'nguyen quang hai'],
  ["N'Golo N’Dicka", 'ngolo ndicka'],
  ['  Alexander-Arnold\u00a0– Jr. ', 'alexander arnold jr'],
  ['ΦΟΡΤΟΥΝΗΣ Φορτούνης', 'φορτουνησ φορτουνησ'],
  ['Довбик', 'довбик'],
  ['الأَهْلِي', 'الاهلي'],
  ['ＦＣ東京', 'fc東京'],
  ['Mo 🦁', 'mo 🦁'],
  ['"%*-§', ''],
])('normalizes %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

it('returns only words separated by single spaces', () => {
  const word = '[a-z0-9\\u00c0-\\uffff]+';

  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(normalizeSearchText(text)).toMatch(new RegExp(`^(${word}( ${word})*)?$`));
    }),
    { seed: 1 },
  );
});
