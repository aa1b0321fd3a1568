import type { CalendarDate } from '../../types/player';

const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

/** Returns the date that the device's own time zone shows at the given instant. */
export function toCalendarDate(date: Date): CalendarDate {
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1, 2)}-${padNumber(date.getDate(), 2)}`;
}

export function parseCalendarDate(calendarDate: CalendarDate): {
  year: number;
  month: number;
  day: number;
} {
  return {
    year: Number(calendarDate.slice(0, 4)),
    month: Number(calendarDate.slice(5, 7)),
    day: Number(calendarDate.slice(8, 10)),
  };
}

/** Noon exists on every day, whereas daylight saving time can skip midnight. */
export function toLocalNoon(calendarDate: CalendarDate): Date {
  const { year, month, day } = parseCalendarDate(calendarDate);
  return new Date(year, month - 1, day, 12);
}

export function isCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE_PATTERN.test(text)) {
    return false;
  }
  const { year, month, day } = parseCalendarDate(text);
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
}

/** Returns whole years. A 29 February birthday falls on 1 March in other years. */
export function getAge(birthDate: CalendarDate, today: CalendarDate): number {
  const yearDifference = parseCalendarDate(today).year - parseCalendarDate(birthDate).year;
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

/** getAge is at least age for every birth date up to the result, which may be a 29 February. */
export function getLatestBirthDate(age: number, today: CalendarDate): CalendarDate {
  return padNumber(parseCalendarDate(today).year - age, 4) + today.slice(4);
}
