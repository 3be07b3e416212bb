import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { formatFlightNumber } from '@/utils/flightNumber';
import { getDeparture, type FlightDetails } from '@/utils/flightSchedule';

import { useAirportTimeFormatter } from './useAirportTimeFormatter';

/** "AF 1025 · LIS to CDG" and "Sun 10 Jan, 16:05", for a row. */
export function useFlightSummary(flight: FlightDetails) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useDateFormatter();
  const formatAirportTime = useAirportTimeFormatter();
  const route = t('flights.route', { departure: flight.depIata, arrival: flight.arrIata });
  return {
    title: `${formatFlightNumber(flight.flightIata)} · ${route}`,
    subtitle: t('common.dates.dayAndTime', {
      day: formatWeekdayDate(flight.date),
      time: formatAirportTime(getDeparture(flight), flight.depTimeZone),
    }),
  };
}
