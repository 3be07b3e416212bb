import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { toAirportTime } from '@/utils/airportTime';

/** A day without a clock change, so that every time of day exists in the device's zone. */
const REFERENCE_DATE = '2001-01-01';

/** Returns a function that formats an instant as the time at an airport, in the user's format. */
export function useAirportTimeFormatter() {
  const { formatTime } = useDateFormatter();
  return function formatAirportTime(instant: string, timeZone: string): string {
    const { time, isUtcFallback } = toAirportTime(instant, timeZone);
    return formatTime(`${REFERENCE_DATE}T${time}`) + (isUtcFallback ? ' UTC' : '');
  };
}
