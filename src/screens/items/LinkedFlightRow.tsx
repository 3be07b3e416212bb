import { useNavigation } from '@react-navigation/native';
import Plane from 'lucide-react-native/icons/plane';
import { StyleSheet, View } from 'react-native';

import type { Flight } from '@/api/types';
import { FlightStatusBadge } from '@/components/shared/FlightStatusBadge';
import { IconTile, Text, Touchable } from '@/components/ui';
import { useFlightSummary } from '@/hooks/useFlightSummary';
import { sizes, spacing } from '@/theme';

/** A row that opens the flight. The badge moves below the text when the row is narrow. */
export function LinkedFlightRow({ flight }: { flight: Flight }) {
  const navigation = useNavigation();
  const { title, subtitle } = useFlightSummary(flight);
  return (
    <Touchable
      onPress={() => navigation.navigate('Flight', { flightId: flight.id })}
      style={styles.row}
    >
      <IconTile icon={Plane} size={sizes.rowTile} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          <Text variant="small" color="secondaryText">
            {subtitle}
          </Text>
        </View>
        <FlightStatusBadge flight={flight} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.l, padding: spacing.l },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.s,
  },
  texts: { flexShrink: 1 },
});
