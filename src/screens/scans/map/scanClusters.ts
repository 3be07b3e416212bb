import Supercluster from 'supercluster';

import type { Coordinate, MapRegion } from '@/services/map/mapView';
import { fitRegionToWidth, type LocatedScan } from '@/utils/scanLocation';

/** The width of the world at zoom 0, in points. */
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 52;
/** A cluster spans about 30 metres at this zoom. It never splits further, and opens as a list. */
const MAX_ZOOM = 18;
/** After a move to a whole zoom level, rounding and padding can widen the reported region. */
const ZOOM_TOLERANCE = 0.25;
/** Markers also cover a quarter of a screen beyond each edge, so a short pan finds them in place. */
const MARKER_AREA_SCALE = 1.5;

export interface ScanCluster {
  clusterId: number;
  coordinate: Coordinate;
  scanCount: number;
  /** Such as "1.3k". */
  countLabel: string;
  /** Null when the scans belong to several items. */
  itemId: string | null;
}

/** Clusters `scans` for a map that is `mapWidth` points wide. */
export function createScanIndex(scans: LocatedScan[], mapWidth: number) {
  const index = new Supercluster<{ scan: LocatedScan }, Pick<ScanCluster, 'itemId'>>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
    map: ({ scan }) => ({ itemId: scan.itemId }),
    reduce(cluster, { itemId }) {
      if (cluster.itemId !== itemId) cluster.itemId = null;
    },
  }).load(
    scans.map((scan) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [scan.lng, scan.lat] },
      properties: { scan },
    })),
  );
  const spanAtZoomZero = (360 * mapWidth) / TILE_SIZE;

  /** The single scans and the clusters to draw in `region`. */
  function findMarkers(region: MapRegion): (LocatedScan | ScanCluster)[] {
    const zoom = Math.floor(Math.log2(spanAtZoomZero / region.longitudeDelta) + ZOOM_TOLERANCE);
    const features = index.getClusters(getBoundingBox(region), Math.min(zoom, MAX_ZOOM));
    return features.map(({ properties, geometry }) => {
      if ('scan' in properties) return properties.scan;
      const [longitude = 0, latitude = 0] = geometry.coordinates;
      return {
        clusterId: properties.cluster_id,
        coordinate: { latitude, longitude },
        scanCount: properties.point_count,
        countLabel: String(properties.point_count_abbreviated),
        itemId: properties.itemId,
      };
    });
  }

  /** The region in which `cluster` splits, or null when its scans are all at one position. */
  function getExpansionRegion({ clusterId, coordinate }: ScanCluster): MapRegion | null {
    const zoom = index.getClusterExpansionZoom(clusterId);
    if (zoom > MAX_ZOOM) return null;
    return fitRegionToWidth({ ...coordinate, longitudeDelta: spanAtZoomZero / 2 ** zoom });
  }

  const getScanIds = ({ clusterId }: ScanCluster) =>
    new Set(index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.scan.id));

  return { findMarkers, getExpansionRegion, getScanIds };
}

function getBoundingBox(region: MapRegion): [number, number, number, number] {
  const halfWidth = (region.longitudeDelta * MARKER_AREA_SCALE) / 2;
  const halfHeight = (region.latitudeDelta * MARKER_AREA_SCALE) / 2;
  const { latitude, longitude } = region;
  return [
    longitude - halfWidth,
    latitude - halfHeight,
    longitude + halfWidth,
    latitude + halfHeight,
  ];
}
