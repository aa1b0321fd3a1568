import { toCalendarDate } from '../../engine/formatting/calendarDate';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns a function that formats an ISO 8601 instant as its date in the device's time zone. */
export function useFormatInstant(): (instant: string) => string {
  const { formatDate } = useFormatters();
  return (instant) => formatDate(toCalendarDate(new Date(instant)));
}
