import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getAccuracyCircle, PIN_HEIGHT } from '@/components/shared/ScanPin';
import { useAdapters } from '@/services/AdaptersContext';
import type { MapTileStatus } from '@/services/map/mapView';
import { spacing, useTheme } from '@/theme';
import { playSelectionHaptic } from '@/utils/haptics';
import type { LocatedScan } from '@/utils/scanLocation';

import { FILTER_BAR_HEIGHT } from '../ScanFilterBar';
import { MapControls } from './MapControls';
import { MapNotices } from './MapNotices';
import { PinListFallback, PinListSheet } from './PinList';
import { PinSheet } from './PinSheet';
import { createScanIndex, type ScanCluster } from './scanClusters';
import { useMapCamera } from './useMapCamera';
import { useScanMarkers } from './useScanMarkers';

/** The height that stays free above a sheet, for the selected pin. */
const MIN_VISIBLE_MAP_HEIGHT = 76;
/** Keeps the name above an outermost pin on screen. */
const SIDE_PADDING = spacing.xxl;

interface ScanMapProps {
  /** Newest first, and not empty. */
  scans: LocatedScan[];
  selectedScanId?: string;
  onSelect: (scanId?: string) => void;
  notices: ReactNode;
}

export function ScanMap({ scans, selectedScanId, onSelect, notices }: ScanMapProps) {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const { isDark } = useTheme();
  const windowSize = useWindowDimensions();
  const [height, setHeight] = useState(windowSize.height);
  const [noticesHeight, setNoticesHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [tileStatus, setTileStatus] = useState<MapTileStatus>('loaded');
  const [listedScanIds, setListedScanIds] = useState<Set<string> | 'all' | null>(null);

  const selectedScan = scans.find(({ id }) => id === selectedScanId);
  const { mapRef, initialRegion, moveToRegion, showOverview } = useMapCamera({
    scans,
    selectedScan,
    visibleHeight: height - noticesHeight,
    sheetHeight,
  });
  const [region, setRegion] = useState(initialRegion);
  const mapWidth = windowSize.width - 2 * SIDE_PADDING;
  const index = useMemo(() => createScanIndex(scans, mapWidth), [scans, mapWidth]);
  const markers = useScanMarkers({
    entries: useMemo(() => index.findMarkers(region), [index, region]),
    selectedScan,
    onScanPress: selectScan,
    onClusterPress: expandCluster,
  });
  const hasTiles = tileStatus === 'loaded';
  const listedScans =
    listedScanIds === 'all' ? scans : scans.filter(({ id }) => listedScanIds?.has(id));

  function selectScan(scanId: string) {
    playSelectionHaptic();
    onSelect(scanId);
  }

  function closeSheets() {
    onSelect(undefined);
    setListedScanIds(null);
  }

  function expandCluster(cluster: ScanCluster) {
    closeSheets();
    const expansionRegion = index.getExpansionRegion(cluster);
    if (expansionRegion) moveToRegion(expansionRegion);
    else setListedScanIds(index.getScanIds(cluster));
  }

  return (
    <View style={styles.container} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View aria-hidden={!hasTiles} style={[styles.map, !hasTiles && styles.hidden]}>
        <MapView
          ref={mapRef}
          initialRegion={initialRegion}
          markers={hasTiles ? markers : []}
          accuracyCircle={selectedScan && getAccuracyCircle(selectedScan)}
          colorScheme={isDark ? 'dark' : 'light'}
          padding={{
            // A pin is drawn above its coordinate.
            top: FILTER_BAR_HEIGHT + PIN_HEIGHT + (selectedScan ? 0 : noticesHeight),
            bottom: selectedScan ? sheetHeight : 0,
            left: SIDE_PADDING,
            right: SIDE_PADDING,
          }}
          onRegionChange={setRegion}
          onPress={closeSheets}
          onTileStatusChange={setTileStatus}
          style={styles.container}
        />
      </View>
      {!hasTiles && <PinListFallback scans={scans} onSelect={selectScan} notices={notices} />}
      {hasTiles && !selectedScan && listedScans.length === 0 && (
        <>
          <MapNotices height={noticesHeight} onHeightChange={setNoticesHeight}>
            {notices}
          </MapNotices>
          <MapControls
            pinCount={scans.length}
            onShowList={() => setListedScanIds('all')}
            onShowAll={showOverview}
          />
        </>
      )}
      {!selectedScan && listedScans.length > 0 && (
        <PinListSheet
          title={t(listedScanIds === 'all' ? 'scans.map.pinCount' : 'scans.map.scansHere', {
            count: listedScans.length,
          })}
          scans={listedScans}
          onSelect={selectScan}
          onClose={() => setListedScanIds(null)}
        />
      )}
      {selectedScanId && (
        <PinSheet
          scanId={selectedScanId}
          scan={selectedScan}
          maxHeight={height - MIN_VISIBLE_MAP_HEIGHT}
          onHeightChange={setSheetHeight}
          onClose={() => onSelect(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  map: { position: 'absolute', top: -FILTER_BAR_HEIGHT, bottom: 0, start: 0, end: 0 },
  hidden: { opacity: 0 },
});
