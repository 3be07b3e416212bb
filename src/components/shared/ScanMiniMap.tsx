import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/api/types';
import { Icon, Text, Touchable } from '@/components/ui';
import { useAdapters } from '@/services/AdaptersContext';
import type { MapMarker, MapTileStatus } from '@/services/map/mapView';
import { createThemedStyles, spacing, useTheme } from '@/theme';
import {
  fitRegionToWidth,
  getCoordinate,
  getEnclosingRegion,
  type LocatedScan,
} from '@/utils/scanLocation';

import { getAccuracyCircle, PIN_HEIGHT, PinDot, ScanPin } from './ScanPin';

const DOT_SIZE = 14;
const MAP_HEIGHT = 132;
const MAP_PADDING = { top: PIN_HEIGHT, right: spacing.m, bottom: spacing.xs, left: spacing.m };

interface ScanMiniMapProps {
  item: Item;
  latestScan: LocatedScan;
  earlierScans?: LocatedScan[];
  onPress: () => void;
}

/** A static map with a pin on the latest position and a dot on each earlier one. */
export function ScanMiniMap({ item, latestScan, earlierScans = [], onPress }: ScanMiniMapProps) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { isDark } = useTheme();
  const styles = useStyles();
  const [tileStatus, setTileStatus] = useState<MapTileStatus>('loaded');

  const scans = [latestScan, ...earlierScans];
  const enclosingRegion = getEnclosingRegion(scans);
  const region = scans.length === 1 ? fitRegionToWidth(enclosingRegion) : enclosingRegion;
  const markers = scans.map((scan): MapMarker => {
    const isLatest = scan === latestScan;
    return {
      id: [scan.id, item.type, item.colour, isLatest].join(),
      coordinate: getCoordinate(scan),
      pin: isLatest ? <ScanPin item={item} /> : <PinDot item={item} size={DOT_SIZE} />,
      anchor: isLatest ? 'bottom' : 'center',
      zIndex: Number(isLatest),
      accessibilityLabel: item.name,
    };
  });

  return (
    <View style={styles.frame}>
      <MapView
        // A map reads `initialRegion` only when it mounts.
        key={Object.values(region).join()}
        initialRegion={region}
        markers={markers}
        accuracyCircle={getAccuracyCircle(latestScan)}
        colorScheme={isDark ? 'dark' : 'light'}
        isInteractive={false}
        padding={MAP_PADDING}
        onTileStatusChange={setTileStatus}
        style={StyleSheet.absoluteFill}
      />
      {tileStatus === 'failed' && (
        <View style={styles.failure}>
          <Icon icon={MapPinOff} color="secondaryText" />
          <Text variant="small" color="secondaryText">
            {t('scans.map.unavailable')}
          </Text>
        </View>
      )}
      <Touchable
        aria-label={t('scans.map.open')}
        style={StyleSheet.absoluteFill}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { height: MAP_HEIGHT, backgroundColor: colors.fill },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.fill,
  },
}));
