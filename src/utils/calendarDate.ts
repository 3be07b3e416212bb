import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** No time zone changes its UTC offset on this date, so every wall-clock time exists on it. */
export const DATE_WITHOUT_CLOCK_CHANGE = '2001-01-15';

/** The `YYYY-MM-DD` date of `date` in the device's time zone. `toISOString` would use UTC. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}
