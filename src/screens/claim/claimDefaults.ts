import { differenceInDays } from 'date-fns/differenceInDays';

import type { Flight, Item } from '@/api/types';
import { toCalendarDate } from '@/utils/calendarDate';
import { getArrivalDate, sortByLatestDeparture } from '@/utils/flightSchedule';

/** A linked flight that left longer than this before the loss belongs to another trip. */
const MAX_FLIGHT_AGE_DAYS = 7;

/** The flight and the arrival date that a new claim for `item` most likely concerns. */
export function suggestClaim(item: Item, flights: Flight[], now: Date) {
  const lossTime = item.status !== 'normal' && item.lostAt ? new Date(item.lostAt) : now;
  const flight = sortByLatestDeparture(flights).find(
    ({ itemIds, depScheduled }) =>
      itemIds.includes(item.id) &&
      new Date(depScheduled) <= lossTime &&
      differenceInDays(lossTime, new Date(depScheduled)) < MAX_FLIGHT_AGE_DAYS,
  );
  return {
    flightId: flight?.id ?? null,
    arrivalDate: flight ? getArrivalDate(flight) : toCalendarDate(lossTime),
  };
}
