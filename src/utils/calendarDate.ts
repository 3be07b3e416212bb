import { lightFormat } from 'date-fns/lightFormat';

/** The `YYYY-MM-DD` date of `date` in the device's time zone. `toISOString` would use UTC. */
export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
