import type { Coordinate, MapPadding, MapRegion } from '@/services/map/mapView';

export interface Point {
  x: number;
  y: number;
}

/** `center` is in Web Mercator units (0 to 1), and `worldSize` is the world's width in pixels. */
export interface Camera {
  center: Point;
  worldSize: number;
}

/** The part of the view that no overlay covers, in pixels. */
export interface Viewport {
  center: Point;
  width: number;
  height: number;
}

const EARTH_CIRCUMFERENCE_M = 40_075_017;
const MAX_LATITUDE = 85;
const MIN_WORLD_SIZE = 512;
const MAX_WORLD_SIZE = 256 * 2 ** 20;

const clampValue = (value: number, minimum: number, maximum: number) =>
  Math.min(maximum, Math.max(minimum, value));
const clampWorldSize = (size: number) => clampValue(size, MIN_WORLD_SIZE, MAX_WORLD_SIZE);
const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

function projectCoordinate({ latitude, longitude }: Coordinate): Point {
  const radians = toRadians(clampValue(latitude, -MAX_LATITUDE, MAX_LATITUDE));
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

const toLatitude = (y: number) => (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;

export function getViewport(width: number, height: number, padding?: MapPadding): Viewport {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding ?? {};
  return {
    center: { x: (width + left - right) / 2, y: (height + top - bottom) / 2 },
    width: Math.max(1, width - left - right),
    height: Math.max(1, height - top - bottom),
  };
}

export function fitRegion(region: MapRegion, viewport: Viewport): Camera {
  const north = projectCoordinate({
    ...region,
    latitude: region.latitude + region.latitudeDelta / 2,
  });
  const south = projectCoordinate({
    ...region,
    latitude: region.latitude - region.latitudeDelta / 2,
  });
  const worldSize = Math.min(
    viewport.width / (region.longitudeDelta / 360),
    viewport.height / (south.y - north.y),
  );
  return { center: projectCoordinate(region), worldSize: clampWorldSize(worldSize) };
}

export function getVisibleRegion({ center, worldSize }: Camera, viewport: Viewport): MapRegion {
  const halfHeight = viewport.height / worldSize / 2;
  return {
    latitude: toLatitude(center.y),
    longitude: (center.x - 0.5) * 360,
    latitudeDelta: toLatitude(center.y - halfHeight) - toLatitude(center.y + halfHeight),
    longitudeDelta: (viewport.width / worldSize) * 360,
  };
}

export function toScreenPoint(coordinate: Coordinate, camera: Camera, viewport: Viewport): Point {
  const { x, y } = projectCoordinate(coordinate);
  return {
    x: viewport.center.x + (x - camera.center.x) * camera.worldSize,
    y: viewport.center.y + (y - camera.center.y) * camera.worldSize,
  };
}

export function getPixelsPerMetre(latitude: number, camera: Camera): number {
  return camera.worldSize / (EARTH_CIRCUMFERENCE_M * Math.cos(toRadians(latitude)));
}

export function panCamera({ center, worldSize }: Camera, offset: Point): Camera {
  const x = clampValue(center.x - offset.x / worldSize, 0, 1);
  const y = clampValue(center.y - offset.y / worldSize, 0, 1);
  return { center: { x, y }, worldSize };
}

/** Keeps the point at `focus`, measured from the viewport's centre, in place. */
export function zoomCamera(camera: Camera, factor: number, focus: Point): Camera {
  const worldSize = clampWorldSize(camera.worldSize * factor);
  const growth = worldSize / camera.worldSize - 1;
  return panCamera({ ...camera, worldSize }, { x: -focus.x * growth, y: -focus.y * growth });
}
