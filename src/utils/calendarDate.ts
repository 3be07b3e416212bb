import { lightFormat } from 'date-fns/lightFormat';

/** No time zone changes its UTC offset on this date, so every wall-clock time exists on it. */
export const DATE_WITHOUT_CLOCK_CHANGE = '2001-01-15';

/** The `YYYY-MM-DD` date of `date` in the device's time zone. `toISOString` would use UTC. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
