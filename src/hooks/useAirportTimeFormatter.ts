import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { toAirportTime } from '@/utils/airportTime';
import { DATE_WITHOUT_CLOCK_CHANGE } from '@/utils/calendarDate';

/** Returns a function that formats an instant as the time at an airport, in the user's format. */
export function useAirportTimeFormatter() {
  const { formatTime } = useDateFormatter();
  return function formatAirportTime(instant: string, timeZone: string): string {
    const { time, isUtcFallback } = toAirportTime(instant, timeZone);
    return formatTime(`${DATE_WITHOUT_CLOCK_CHANGE}T${time}`) + (isUtcFallback ? ' UTC' : '');
  };
}
