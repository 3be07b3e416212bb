import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapHandle, MapRegion } from '@/services/map/mapView';
import { fitRegionToWidth, getEnclosingRegion, type LocatedScan } from '@/utils/scanLocation';

const MOVE_DURATION_MS = 400;

interface MapCameraOptions {
  scans: LocatedScan[];
  selectedScan?: LocatedScan;
  /** The height of the map below its notices. */
  visibleHeight: number;
  sheetHeight: number;
}

/**
 * Keeps `selectedScan` in view above its sheet, and otherwise fits all `scans` when their extent
 * or `visibleHeight` changes. Closing the sheet leaves the camera where it is.
 */
export function useMapCamera({
  scans,
  selectedScan,
  visibleHeight,
  sheetHeight,
}: MapCameraOptions) {
  const mapRef = useRef<MapHandle>(null);
  const isMotionReduced = useReducedMotion();
  const overview = useMemo(() => getEnclosingRegion(scans), [scans]);
  const selection = selectedScan && fitRegionToWidth(getEnclosingRegion([selectedScan]));
  const [initialRegion] = useState(selection ?? overview);

  const moveToRegion = (region: MapRegion) =>
    mapRef.current?.moveToRegion(region, isMotionReduced ? 0 : MOVE_DURATION_MS);

  const followOverview = useEffectEvent(() => {
    if (!selection) moveToRegion(overview);
  });
  const overviewKey = JSON.stringify(overview);
  useEffect(() => followOverview(), [overviewKey, visibleHeight]);

  const followSelection = useEffectEvent(() => {
    if (selection) moveToRegion(selection);
  });
  const selectionKey = JSON.stringify(selection);
  useEffect(() => followSelection(), [selectionKey, sheetHeight]);

  return { mapRef, initialRegion, moveToRegion, showOverview: () => moveToRegion(overview) };
}
