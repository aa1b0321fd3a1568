import type { CalendarDate } from '../../types/player';
import type { Lineup } from '../../types/squad';
import { getAge } from '../formatting/calendarDate';
import { sumNumbers } from '../math/arithmetic';
import { getCountedMembers } from './selectors';

/** Covers the counted members with a known birth date, and is null when there is none. */
export function getAverageAge(lineup: Lineup, today: CalendarDate): number | null {
  const ages = getCountedMembers(lineup).flatMap(({ player }) =>
    player.birthDate === null ? [] : getAge(player.birthDate, today),
  );
  return ages.length === 0 ? null : sumNumbers(ages) / ages.length;
}

/** Euro cents. Covers the counted members with a known value, and is null when there is none. */
export function getTotalValue(lineup: Lineup): number | null {
  const values = getCountedMembers(lineup).flatMap(({ player }) => player.marketValue ?? []);
  return values.length === 0 ? null : sumNumbers(values);
}
