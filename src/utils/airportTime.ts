export interface AirportTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
  /** The device does not know the airport's time zone, so this is the time in UTC. */
  isUtcFallback: boolean;
}

// Constructing a DateTimeFormat is slow on Hermes.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** What the clocks at an airport show at `instant`. */
export function toAirportTime(instant: string, timeZone: string): AirportTime {
  const format = getFormat(timeZone);
  if (!format) return { ...toAirportTime(instant, 'UTC'), isUtcFallback: true };
  return { ...parseFormattedTime(format.format(new Date(instant))), isUtcFallback: false };
}

/**
 * Reads "31/01/2027, 14:05". Hermes's `formatToParts` is unreliable on iOS, where the device's
 * 12-hour setting can also override `hourCycle` and give "2:05 pm".
 */
function parseFormattedTime(text: string) {
  const [day, month, year, hourDigits, minute] = text.match(/\d+/g) ?? [];
  const dayPeriod = /[ap]m/i.exec(text)?.[0].toLowerCase();
  const hour = dayPeriod
    ? (Number(hourDigits) % 12) + (dayPeriod === 'pm' ? 12 : 0)
    : Number(hourDigits);
  return { date: `${year}-${month}-${day}`, time: `${String(hour).padStart(2, '0')}:${minute}` };
}

/** Null for a zone that is newer than the device's database, such as Europe/Kyiv on Android 11. */
function getFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    const format =
      formatsByTimeZone.get(timeZone) ??
      new Intl.DateTimeFormat('en-GB', {
        timeZone,
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
        hour: '2-digit',
        minute: '2-digit',
        hourCycle: 'h23',
      });
    formatsByTimeZone.set(timeZone, format);
    return format;
  } catch {
    return null;
  }
}
