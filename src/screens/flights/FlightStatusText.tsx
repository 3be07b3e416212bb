import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Flight } from '@/api/types';
import { Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { tones } from '@/theme';
import { formatFlightNumber } from '@/utils/flightNumber';

import { describeFlightStatus } from './flightStatus';

/** "AF 1234 · Delayed 25 min". A disruption is emphasised; any other status has the flight's day. */
export function FlightStatusText({ flight }: { flight: Flight }) {
  const { t } = useTranslation();
  const { now, formatDay } = useDateFormatter();
  const { label, tone } = describeFlightStatus(flight, now, t);
  const isDisrupted = tone === 'warning' || tone === 'danger';
  const day = formatDay(flight.date);
  const isToday = day === t('common.dates.today');

  return (
    <Text variant="small" color="secondaryText" style={styles.text}>
      {formatFlightNumber(flight.flightIata)} ·{' '}
      {isDisrupted && (
        <Text variant="small" weight="semibold" color={tones[tone].foreground}>
          {label}
        </Text>
      )}
      {!isDisrupted &&
        [tone !== 'neutral' && label, (tone === 'neutral' || !isToday) && day]
          .filter(Boolean)
          .join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
