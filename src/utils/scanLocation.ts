import type { Scan } from '@/api/types';
import type { Coordinate, MapRegion } from '@/services/map/mapView';

export type LocatedScan = Scan & { lat: number; lng: number; locatedAt: string };

const METRES_PER_DEGREE = 111_320;
/** About 600 metres: the streets around a single pin. */
const MIN_SPAN_DEGREES = 0.0055;
const MAX_LATITUDE_SPAN = 150;
const MARGIN_FACTOR = 1.3;

export function isLocated(scan: Scan): scan is LocatedScan {
  return scan.lat !== null && scan.lng !== null && scan.locatedAt !== null;
}

export function getCoordinate({ lat, lng }: LocatedScan): Coordinate {
  return { latitude: lat, longitude: lng };
}

/** The region that shows all of `scans` (not empty), and the accuracy circle of the first one. */
export function getEnclosingRegion(scans: readonly LocatedScan[]): MapRegion {
  const south = scans.reduce((minimum, { lat }) => Math.min(minimum, lat), Infinity);
  const north = scans.reduce((maximum, { lat }) => Math.max(maximum, lat), -Infinity);
  const { west, span } = getLongitudeRange(scans.map(({ lng }) => lng));
  const latitude = (south + north) / 2;
  const accuracyHeight = (2 * (scans[0]?.accuracyM ?? 0)) / METRES_PER_DEGREE;
  const accuracyWidth = accuracyHeight / Math.cos((latitude * Math.PI) / 180);
  const addMargin = (delta: number) => Math.max(MIN_SPAN_DEGREES, delta * MARGIN_FACTOR);

  return {
    latitude,
    longitude: ((west + span / 2 + 180) % 360) - 180,
    latitudeDelta: Math.min(addMargin(Math.max(north - south, accuracyHeight)), MAX_LATITUDE_SPAN),
    longitudeDelta: Math.min(addMargin(Math.max(span, accuracyWidth)), 360),
  };
}

/** Leaves the zoom to the map's width, however little of its height is uncovered. */
export function fitRegionToWidth(region: Omit<MapRegion, 'latitudeDelta'>): MapRegion {
  return { ...region, latitudeDelta: region.longitudeDelta / 1000 };
}

/** The shortest eastward range that holds all `longitudes`. It may cross the antimeridian. */
function getLongitudeRange(longitudes: number[]): { west: number; span: number } {
  const sorted = [...longitudes].sort((a, b) => a - b);
  let range = { west: 0, span: Infinity };
  let previous = (sorted.at(-1) ?? 0) - 360;
  for (const longitude of sorted) {
    const span = 360 - (longitude - previous);
    if (span < range.span) range = { west: longitude, span };
    previous = longitude;
  }
  return range;
}
