import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { ScanPin } from '@/components/shared/ScanPin';
import { Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import type { MapMarker } from '@/services/map/mapView';
import { useItems } from '@/store';
import { createThemedStyles, radii, sizes, useTheme } from '@/theme';
import { getCoordinate, type LocatedScan } from '@/utils/scanLocation';

import type { ScanCluster } from './scanClusters';

interface ScanMarkersOptions {
  entries: (LocatedScan | ScanCluster)[];
  selectedScan?: LocatedScan;
  onScanPress: (scanId: string) => void;
  onClusterPress: (cluster: ScanCluster) => void;
}

/** The markers for `entries`. `selectedScan` has its own pin, even from inside a cluster. */
export function useScanMarkers(options: ScanMarkersOptions): MapMarker[] {
  const { entries, selectedScan, onScanPress, onClusterPress } = options;
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { formatDayAndTime } = useDateFormatter();
  const itemIds = new Set(entries.map(({ itemId }) => itemId)).add(selectedScan?.itemId ?? null);
  const items = useItems().filter(({ id }) => itemIds.has(id));

  const findItem = (itemId: string | null) => items.find(({ id }) => id === itemId);
  const getPinName = (item: Item) =>
    items.some((other) => other !== item && other.type === item.type) ? item.name : undefined;
  const getAppearanceKey = (item?: Item) =>
    [item?.type, item?.colour, item && getPinName(item), isDark].join();

  function buildScanMarker(scan: LocatedScan): MapMarker {
    const item = findItem(scan.itemId);
    const isSelected = scan === selectedScan;
    return {
      id: [scan.id, isSelected, getAppearanceKey(item)].join(),
      coordinate: getCoordinate(scan),
      pin: item && (
        <ScanPin
          item={item}
          name={isSelected ? undefined : getPinName(item)}
          isSelected={isSelected}
        />
      ),
      zIndex: isSelected ? 2 : 1,
      accessibilityLabel: `${item?.name}, ${formatDayAndTime(scan.at)}`,
      onPress: () => onScanPress(scan.id),
    };
  }

  function buildClusterMarker(cluster: ScanCluster): MapMarker {
    const { coordinate, countLabel, scanCount } = cluster;
    const item = findItem(cluster.itemId);
    return {
      id: [coordinate.latitude, coordinate.longitude, scanCount, getAppearanceKey(item)].join(),
      coordinate,
      pin: item ? (
        <ScanPin item={item} name={getPinName(item)} countLabel={countLabel} />
      ) : (
        <MixedCluster countLabel={countLabel} />
      ),
      anchor: item ? 'bottom' : 'center',
      accessibilityLabel: [item?.name, t('scans.map.scanCount', { count: scanCount })]
        .filter(Boolean)
        .join(', '),
      onPress: () => onClusterPress(cluster),
    };
  }

  const markers = entries
    .filter((entry) => entry !== selectedScan)
    .map((entry) => ('clusterId' in entry ? buildClusterMarker(entry) : buildScanMarker(entry)));
  return selectedScan ? [...markers, buildScanMarker(selectedScan)] : markers;
}

function MixedCluster({ countLabel }: { countLabel: string }) {
  const styles = useStyles();
  return (
    <View style={styles.cluster}>
      <Text variant="section" color="page" allowFontScaling={false}>
        {countLabel}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cluster: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
