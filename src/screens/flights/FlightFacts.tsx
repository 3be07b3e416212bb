import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_TITLE_SCALE, Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { createThemedStyles, radii, spacing } from '@/theme';
import { getArrival, getDeparture, type FlightDetails } from '@/utils/flightSchedule';
import { formatDuration } from '@/utils/flightStatus';

const UNKNOWN_VALUE = '–';

/** The terminal, the gate and the time that remains. */
export function FlightFacts({ flight }: { flight: FlightDetails }) {
  const { t } = useTranslation();
  const { now } = useDateFormatter();
  const styles = useStyles();
  const facts = [
    { label: t('flights.terminal'), value: flight.depTerminal ?? UNKNOWN_VALUE },
    { label: t('flights.gate'), value: flight.depGate ?? UNKNOWN_VALUE },
    describeCountdown(flight, now, t),
  ].filter((fact) => fact !== null);

  return (
    <View style={styles.facts}>
      {facts.map(({ label, value }, index) => (
        <View key={label} style={[styles.fact, index > 0 && styles.laterFact]}>
          <Text variant="caption" color="secondaryText" align="center">
            {label}
          </Text>
          <Text variant="cardTitle" align="center" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

function describeCountdown(flight: FlightDetails, now: Date, t: TFunction) {
  const isAirborne = flight.status === 'departed';
  if (!isAirborne && flight.status !== 'scheduled' && flight.status !== 'boarding') return null;
  const minuteCount = differenceInMinutes(
    isAirborne ? getArrival(flight) : getDeparture(flight),
    now,
  );
  if (minuteCount <= 0) return null;
  return {
    label: t(isAirborne ? 'flights.landsIn' : 'flights.departsIn'),
    value: formatDuration(minuteCount, t),
  };
}

const useStyles = createThemedStyles((colors) => ({
  facts: {
    flexDirection: 'row',
    paddingVertical: spacing.m + spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  fact: { flex: 1, gap: spacing.xxs, paddingHorizontal: spacing.xs },
  laterFact: { borderStartWidth: 1, borderColor: colors.strongBorder },
}));
