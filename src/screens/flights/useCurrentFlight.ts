import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useItemFlights } from '@/store';

import { selectNearestFlight } from './flightSchedule';

/** The item's linked flight that is nearest in time. */
export function useCurrentFlight(itemId: string) {
  return selectNearestFlight(useItemFlights(itemId), useDateFormatter().now);
}
