import { useTranslation } from 'react-i18next';

import type { Flight } from '@/api/types';
import { Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { tones } from '@/theme';
import { toCalendarDate } from '@/utils/calendarDate';
import { formatFlightNumber } from '@/utils/flightNumber';
import { describeFlightStatus } from '@/utils/flightStatus';

/** "AF 1234 · Delayed 25 min" with the disruption emphasised, or "AF 1025 · Landed · Yesterday". */
export function FlightStatusText({ flight }: { flight: Flight }) {
  const { t } = useTranslation();
  const { now, formatDay } = useDateFormatter();
  const { label, tone } = describeFlightStatus(flight, now, t);

  function renderStatus() {
    if (tone === 'warning' || tone === 'danger') {
      return (
        <Text variant="small" weight="semibold" color={tones[tone].foreground}>
          {label}
        </Text>
      );
    }
    if (tone === 'neutral') return formatDay(flight.date);
    return flight.date === toCalendarDate(now) ? label : `${label} · ${formatDay(flight.date)}`;
  }

  return (
    <Text variant="small" color="secondaryText">
      {formatFlightNumber(flight.flightIata)} · {renderStatus()}
    </Text>
  );
}
