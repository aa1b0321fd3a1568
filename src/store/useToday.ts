import { toCalendarDate } from '../engine/formatting/calendarDate';
import { useServices } from './StoreProvider';
import type { CalendarDate } from '../types/player';

export function useToday(): CalendarDate {
  return toCalendarDate(useServices().clock.getNow());
}
