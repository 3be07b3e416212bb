import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Nfc from 'lucide-react-native/icons/nfc';
import Plane from 'lucide-react-native/icons/plane';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/api/types';
import { Icon, Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useItemFlights, useUserState } from '@/store';
import { iconSizes, spacing, type ColorName } from '@/theme';
import { selectNearestFlight } from '@/utils/flightSchedule';

import { FlightStatusText } from './FlightStatusText';

/** The item's last scan, then its flight or whether that scan has a location. */
export function ItemFacts({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { now, formatAge } = useDateFormatter();
  const flight = selectNearestFlight(useItemFlights(item.id), now);
  const isLastScanLocated = useUserState(({ view }) =>
    Boolean(view.scans.scans.find((scan) => scan.itemId === item.id)?.locatedAt),
  );

  return (
    <View style={styles.facts}>
      {!item.idTagCode && (
        <Fact icon={Tag} color="warningText">
          {t('dashboard.noTag')}
        </Fact>
      )}
      {item.lastScanAt && (
        <Fact icon={Nfc}>{t('dashboard.lastScan', { age: formatAge(item.lastScanAt) })}</Fact>
      )}
      {item.idTagCode && !item.lastScanAt && <Fact icon={Nfc}>{t('dashboard.neverScanned')}</Fact>}
      {flight && (
        <Fact icon={Plane}>
          <FlightStatusText flight={flight} />
        </Fact>
      )}
      {!flight && isLastScanLocated && <Fact icon={MapPin}>{t('dashboard.locationShared')}</Fact>}
    </View>
  );
}

interface FactProps {
  icon: LucideIcon;
  color?: ColorName;
  children: ReactNode;
}

function Fact({ icon, color = 'secondaryText', children }: FactProps) {
  return (
    <View style={styles.fact}>
      <Icon icon={icon} size={iconSizes.s} color={color} />
      <Text variant="small" color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.xxs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  text: { flex: 1 },
});
