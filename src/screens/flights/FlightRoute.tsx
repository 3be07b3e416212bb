import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useAirportTimeFormatter } from '@/hooks/useAirportTimeFormatter';
import { iconSizes, radii, spacing, useTheme } from '@/theme';
import { toAirportTime } from '@/utils/airportTime';
import { getDurationMinutes, type FlightDetails } from '@/utils/flightSchedule';
import { formatDuration } from '@/utils/flightStatus';

interface FlightRouteProps {
  flight: FlightDetails;
  isCompact: boolean;
}

/** The two airports, with their local times. */
export function FlightRoute({ flight, isCompact }: FlightRouteProps) {
  const { t } = useTranslation();
  const durationMinutes = getDurationMinutes(flight);
  const codeVariant = isCompact ? 'heading' : 'display';
  const timeProps = { flightDate: flight.date, isCompact };

  return (
    <View style={styles.route}>
      <View style={styles.row}>
        <Text variant={codeVariant}>{flight.depIata}</Text>
        <RouteLine isMuted={isCompact} />
        <Text variant={codeVariant}>{flight.arrIata}</Text>
      </View>
      {durationMinutes !== null && (
        <View style={styles.row}>
          <Text color="secondaryText" numberOfLines={1} style={styles.city}>
            {flight.depCity}
          </Text>
          <Text variant="small" color="mutedText">
            {formatDuration(durationMinutes, t)}
          </Text>
          <Text color="secondaryText" align="right" numberOfLines={1} style={styles.city}>
            {flight.arrCity}
          </Text>
        </View>
      )}
      <View style={[styles.times, !isCompact && styles.timesWithMargin]}>
        <EndpointTime
          {...timeProps}
          scheduled={flight.depScheduled}
          estimated={flight.depEstimated}
          timeZone={flight.depTimeZone}
        />
        <EndpointTime
          {...timeProps}
          isArrival
          scheduled={flight.arrScheduled}
          estimated={flight.arrEstimated}
          timeZone={flight.arrTimeZone}
        />
      </View>
    </View>
  );
}

function RouteLine({ isMuted }: { isMuted: boolean }) {
  const { colors } = useTheme();
  const color = isMuted ? colors.mutedText : colors.accent;
  const dot = <View style={[styles.dot, { backgroundColor: color }]} />;
  const line = (
    <View style={[styles.line, { backgroundColor: isMuted ? colors.border : colors.strongTint }]} />
  );
  return (
    <View aria-hidden style={styles.routeLine}>
      {dot}
      {line}
      <View style={styles.plane}>
        <Plane size={iconSizes.xl} color={color} fill={color} strokeWidth={1} />
      </View>
      {line}
      {dot}
    </View>
  );
}

interface EndpointTimeProps {
  scheduled: string;
  estimated: string | null;
  timeZone: string;
  flightDate: string;
  isCompact: boolean;
  isArrival?: boolean;
}

/** The expected time, with the scheduled one struck through when they differ. */
function EndpointTime({
  scheduled,
  estimated,
  timeZone,
  flightDate,
  isCompact,
  isArrival = false,
}: EndpointTimeProps) {
  const { t } = useTranslation();
  const formatAirportTime = useAirportTimeFormatter();
  const expectedTime = formatAirportTime(estimated ?? scheduled, timeZone);
  const scheduledTime = formatAirportTime(scheduled, timeZone);
  const { date } = toAirportTime(estimated ?? scheduled, timeZone);
  const dayOffset = differenceInCalendarDays(parseISO(date), parseISO(flightDate));

  return (
    <View style={[styles.endpoint, isArrival && styles.arrivalEndpoint]}>
      <View style={styles.expectedTime}>
        <Text variant={isCompact ? 'cardTitle' : 'heading'} weight="bold">
          {expectedTime}
        </Text>
        {dayOffset !== 0 && (
          <Text variant="chip" color="link">
            {t('flights.dayOffset', { offset: dayOffset > 0 ? `+${dayOffset}` : `−${-dayOffset}` })}
          </Text>
        )}
      </View>
      {scheduledTime !== expectedTime && (
        <Text
          color="mutedText"
          accessibilityLabel={t('flights.scheduledTime', { time: scheduledTime })}
          style={styles.replacedTime}
        >
          {scheduledTime}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  route: { gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.l },
  city: { flex: 1 },
  routeLine: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  line: { flex: 1, height: 2, borderRadius: radii.pill },
  plane: { marginHorizontal: spacing.xs, transform: [{ rotate: '45deg' }] },
  times: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.l },
  timesWithMargin: { marginTop: spacing.s },
  endpoint: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.s,
  },
  arrivalEndpoint: { flexDirection: 'row-reverse' },
  expectedTime: { flexDirection: 'row', gap: spacing.xxs },
  replacedTime: { textDecorationLine: 'line-through' },
});
