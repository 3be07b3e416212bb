import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Item } from '@/api/types';
import { ScanMiniMap } from '@/components/shared/ScanMiniMap';
import { Card, Row } from '@/components/ui';
import { useOpenScan } from '@/hooks/useOpenScan';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { formatAccuracy } from '@/i18n/formatAccuracy';
import { radii } from '@/theme';
import type { LocatedScan } from '@/utils/scanLocation';

export function LocationCard({ scan, item }: { scan: LocatedScan; item: Item }) {
  const { t } = useTranslation();
  const { openScan } = useOpenScan();
  const { formatTimestamp } = useDateFormatter();
  const showPin = () => openScan(scan);
  return (
    <Card style={styles.card}>
      <ScanMiniMap item={item} latestScan={scan} onPress={showPin} />
      <Row
        title={t('scans.locationShared')}
        subtitle={`${formatTimestamp(scan.locatedAt)} · ${formatAccuracy(t, scan.accuracyM)}`}
        onPress={showPin}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '82%', borderRadius: radii.bubble },
});
