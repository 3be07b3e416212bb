import type { TFunction } from 'i18next';

import type { Tone } from '@/theme';

import { getDelayMinutes, isPastFlight, type FlightDetails } from './flightSchedule';

const MIN_REPORTED_DELAY_MINUTES = 5;

const STATUS_TONES = {
  scheduled: 'info',
  boarding: 'success',
  departed: 'info',
  landed: 'success',
  cancelled: 'danger',
  diverted: 'warning',
  unknown: 'neutral',
} as const;

export function describeFlightStatus(
  flight: FlightDetails,
  now: Date,
  t: TFunction,
): { label: string; tone: Tone } {
  if (flight.isManual) return { label: t('flights.statuses.manual'), tone: 'neutral' };

  // A flight that was not refreshed around its departure would otherwise stay "scheduled" indefinitely.
  const isFinal = ['landed', 'cancelled', 'diverted'].includes(flight.status);
  const status = !isFinal && isPastFlight(flight, now) ? 'unknown' : flight.status;

  const delayMinutes = getDelayMinutes(flight);
  if (status === 'scheduled' && delayMinutes >= MIN_REPORTED_DELAY_MINUTES) {
    return {
      label: t('flights.statuses.delayed', { duration: formatDuration(delayMinutes, t) }),
      tone: 'warning',
    };
  }
  return { label: t(`flights.statuses.${status}`), tone: STATUS_TONES[status] };
}

/** "25 min", "13 h 06" or "3 days". */
export function formatDuration(minuteCount: number, t: TFunction): string {
  const hours = Math.floor(minuteCount / 60);
  if (hours === 0) return t('flights.duration.minutes', { minutes: minuteCount });
  if (hours >= 48) return t('flights.duration.days', { days: Math.floor(hours / 24) });
  return t('flights.duration.hours', { hours, minutes: String(minuteCount % 60).padStart(2, '0') });
}
