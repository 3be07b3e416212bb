import CloudOff from 'lucide-react-native/icons/cloud-off';
import PenLine from 'lucide-react-native/icons/pen-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Flight } from '@/api/types';
import { SyncBadge } from '@/components/shared/SyncBadge';
import { Icon, Text } from '@/components/ui';
import { FLIGHT_REFRESH_INTERVAL_MS } from '@/hooks/useFlightRefresh';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useIsOffline } from '@/store';
import { iconSizes, spacing } from '@/theme';
import { isRefreshable } from '@/utils/flightSchedule';

/** How old the flight's data is. It is highlighted when a refresh is due and has not happened. */
export function FlightTimestamp({ flight }: { flight: Flight }) {
  const { t } = useTranslation();
  const { now, formatTimestamp } = useDateFormatter();
  const isOffline = useIsOffline();
  const hasMissedRefresh =
    now.getTime() - Date.parse(flight.fetchedAt) > 2 * FLIGHT_REFRESH_INTERVAL_MS;
  const isStale = isRefreshable(flight, now) && (isOffline || hasMissedRefresh);
  const color = isStale ? 'warningText' : 'mutedText';
  const statusIcon = isStale ? CloudOff : RefreshCw;

  return (
    <View style={styles.row}>
      <Icon icon={flight.isManual ? PenLine : statusIcon} size={iconSizes.s} color={color} />
      <Text variant="small" color={color} style={styles.text}>
        {flight.isManual
          ? t('flights.noLiveStatus')
          : t('flights.asOf', { timestamp: formatTimestamp(flight.fetchedAt) })}
      </Text>
      <SyncBadge operationKey={`flights/${flight.id}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  text: { flex: 1 },
});
