import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

/** A centre and the span around it, in degrees. */
export interface MapRegion extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker {
  /** Phones draw `pin` once into a bitmap, so the id must change when the pin's appearance does. */
  id: string;
  coordinate: Coordinate;
  /** Purely visual: the map handles presses and accessibility. At least 44 by 44 points. */
  pin: ReactNode;
  /** The point of `pin` that sits on `coordinate`. Defaults to `bottom`. */
  anchor?: 'bottom' | 'center';
  zIndex?: number;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface AccuracyCircle {
  center: Coordinate;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapHandle {
  /** Fits `region` into the padded area. A `durationMs` of 0 moves without animation. */
  moveToRegion(region: MapRegion, durationMs: number): void;
}

export type MapTileStatus = 'loaded' | 'failed';

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  accuracyCircle?: AccuracyCircle;
  colorScheme: 'light' | 'dark';
  /** False gives a static image that ignores touches and is hidden from screen readers. */
  isInteractive?: boolean;
  /** The edges that overlays cover. */
  padding?: MapPadding;
  style?: StyleProp<ViewStyle>;
  /** Called with the visible region whenever the camera becomes idle. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called for a press that hits no marker. */
  onPress?: () => void;
  /** `failed` can be followed by `loaded` when tiles arrive late. */
  onTileStatusChange?: (status: MapTileStatus) => void;
}
