import { getAge, isCalendarDate, toCalendarDate, toLocalNoon } from '../calendarDate';

it.each([0, 23])('reads the local date at %i:30', (hour) => {
  expect(toCalendarDate(new Date(2003, 0, 1, hour, 30))).toBe('2003-01-01');
});

it('converts a date to noon in the local time zone', () => {
  expect(toLocalNoon('2003-01-01')).toEqual(new Date(2003, 0, 1, 12));
});

it.each([
  ['2004-02-29', true],
  ['2003-02-29', false],
  ['2003-13-01', false],
  ['2003-01-00', false],
  ['2003-1-1', false],
  ['2003-01-01T00:00', false],
])('for "%s", isCalendarDate is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

it.each([
  ['2000-06-15', '2026-06-14', 25],
  ['2000-06-15', '2026-06-15', 26],
  ['2004-02-29', '2026-02-28', 21],
  ['2004-02-29', '2026-03-01', 22],
  ['2004-02-29', '2028-02-29', 24],
])('gives a player born on %s, on %s, the age %i', (birthDate, today, expectedAge) => {
  expect(getAge(birthDate, today)).toBe(expectedAge);
});
