import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlightStatusBadge } from '@/components/shared/FlightStatusBadge';
import { Card, Gradient, Perforation, Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { gradients, radii, spacing } from '@/theme';
import { formatFlightNumber } from '@/utils/flightNumber';
import type { FlightDetails } from '@/utils/flightSchedule';

import { FlightFacts } from './FlightFacts';
import { FlightRoute } from './FlightRoute';

interface FlightPassProps {
  flight: FlightDetails;
  /** Leaves out the coloured header, the gate and the terminal. */
  isCompact?: boolean;
  /** The part below the tear line. */
  children?: ReactNode;
}

/** A flight drawn as a boarding pass. */
export function FlightPass({ flight, isCompact = false, children }: FlightPassProps) {
  const { formatDay, formatDate, formatWeekdayDate } = useDateFormatter();
  const [day, date] = [formatDay(flight.date), formatDate(flight.date)];
  const hasFacts = !isCompact && !flight.isManual && flight.status !== 'cancelled';

  return (
    <Card style={styles.pass}>
      <View style={[styles.header, isCompact && styles.compactHeader]}>
        {!isCompact && <Gradient colors={gradients.pass} direction="horizontal" />}
        <View style={styles.title}>
          <Text variant="cardTitle" color={isCompact ? 'text' : 'onPrimary'}>
            {formatFlightNumber(flight.flightIata)}
          </Text>
          <Text weight="medium" color={isCompact ? 'secondaryText' : 'onPrimary'}>
            {day === date ? formatWeekdayDate(flight.date) : day}
          </Text>
        </View>
        <FlightStatusBadge flight={flight} />
      </View>
      <View style={[styles.body, isCompact && styles.compactBody, !children && styles.lastPart]}>
        <FlightRoute flight={flight} isCompact={isCompact} />
        {hasFacts && <FlightFacts flight={flight} />}
      </View>
      {children && (
        <>
          <Perforation />
          <View style={styles.stub}>{children}</View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The notches cover the card's border, so the header clips itself.
  pass: { overflow: 'visible' },
  header: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.s,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.l + spacing.xxs,
  },
  compactHeader: { paddingBottom: 0 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'baseline',
    columnGap: spacing.m,
  },
  body: { gap: spacing.l, padding: spacing.xl, paddingBottom: spacing.xs },
  compactBody: { paddingTop: spacing.m, paddingBottom: 0 },
  lastPart: { paddingBottom: spacing.xl },
  stub: {
    gap: spacing.m,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.l,
  },
});
