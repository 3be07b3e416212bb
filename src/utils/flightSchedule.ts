import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Flight, FlightLeg } from '@/api/types';

import { toAirportTime } from './airportTime';

const HOUR_MS = 3_600_000;
const REFRESH_WINDOW_MS = 24 * HOUR_MS;
/** A flight stays current while its bags are being collected. */
const CURRENT_AFTER_ARRIVAL_MS = 6 * HOUR_MS;
/** A manual flight's times have no zone, and local clocks are up to 12 hours behind UTC. */
const MANUAL_TIME_MARGIN_MS = 12 * HOUR_MS;

/** A stored flight, or a leg that the user has not added yet. */
export type FlightDetails = FlightLeg &
  Pick<Flight, 'flightIata' | 'date' | 'isManual' | 'fetchedAt'>;

export const getDeparture = (leg: FlightLeg) => leg.depEstimated ?? leg.depScheduled;
export const getArrival = (leg: FlightLeg) => leg.arrEstimated ?? leg.arrScheduled;

/** The day of arrival at the destination, as `YYYY-MM-DD`. */
export const getArrivalDate = (leg: FlightLeg) =>
  toAirportTime(getArrival(leg), leg.arrTimeZone).date;

export const getDelayMinutes = (leg: FlightLeg) =>
  differenceInMinutes(getDeparture(leg), leg.depScheduled);

/** Null for a manual flight, whose two times can be in different zones. */
export function getDurationMinutes(flight: FlightDetails): number | null {
  if (flight.isManual) return null;
  return flight.depEstimated && flight.arrEstimated
    ? differenceInMinutes(flight.arrEstimated, flight.depEstimated)
    : differenceInMinutes(flight.arrScheduled, flight.depScheduled);
}

export function isRefreshable(flight: FlightDetails, now: Date): boolean {
  return (
    !flight.isManual &&
    Math.abs(Date.parse(flight.depScheduled) - now.getTime()) <= REFRESH_WINDOW_MS
  );
}

export function isPastFlight(flight: FlightDetails, now: Date): boolean {
  const marginMs = flight.isManual ? MANUAL_TIME_MARGIN_MS : CURRENT_AFTER_ARRIVAL_MS;
  return now.getTime() > Date.parse(getArrival(flight)) + marginMs;
}

/** Current flights, the next one first; then past flights, the latest one first. */
export function groupFlights(flights: readonly Flight[], now: Date) {
  const sorted = [...flights].sort(
    (a, b) => Date.parse(a.depScheduled) - Date.parse(b.depScheduled),
  );
  return {
    current: sorted.filter((flight) => !isPastFlight(flight, now)),
    past: sorted.filter((flight) => isPastFlight(flight, now)).reverse(),
  };
}

/** The flight that is in the air, or else the one whose departure or arrival is nearest. */
export function selectNearestFlight(flights: readonly Flight[], now: Date): Flight | undefined {
  const getDistanceMs = (flight: Flight) =>
    Math.max(
      Date.parse(getDeparture(flight)) - now.getTime(),
      now.getTime() - Date.parse(getArrival(flight)),
    );
  return [...flights].sort((a, b) => getDistanceMs(a) - getDistanceMs(b))[0];
}

export function findSameFlight(
  flights: readonly Flight[],
  { flightIata, date, depIata }: FlightDetails,
) {
  return flights.find(
    (flight) =>
      flight.flightIata === flightIata && flight.date === date && flight.depIata === depIata,
  );
}

export function sortByLatestDeparture(flights: Flight[]): Flight[] {
  return [...flights].sort((a, b) => Date.parse(b.depScheduled) - Date.parse(a.depScheduled));
}
