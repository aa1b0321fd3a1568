import { fitShirtText } from '../fitShirtText';

it('scales the number with a large shirt', () => {
  expect(fitShirtText('7', 'number', 100)).toBeCloseTo(41);
});

it('keeps the number of a small shirt at 10 pt', () => {
  expect(fitShirtText('44', 'numberOnPanel', 22)).toBe(10);
});

it('returns null for a shirt that is too small for a 10 pt number', () => {
  expect(fitShirtText('7', 'number', 20)).toBeNull();
});

it("returns null for a role that is wider than the shirt's body at 10 pt", () => {
  expect(fitShirtText('ЦАП', 'role', 36)).toBeNull();
});

it('shrinks a wide role below 10 pt when minFontSize is 0', () => {
  expect(fitShirtText('ЦАП', 'role', 36, 0)).toBeCloseTo(7.05);
});
