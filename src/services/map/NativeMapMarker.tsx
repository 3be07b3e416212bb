import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from './mapView';

/** Long enough for the pin's SVG to draw. */
export const PIN_RENDER_DELAY_MS = 800;

const ANCHORS = { bottom: { x: 0.5, y: 1 }, center: { x: 0.5, y: 0.5 } };

export function NativeMapMarker({ marker }: { marker: MapMarker }) {
  // While it tracks changes, the map redraws the pin's bitmap on every frame.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), PIN_RENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={marker.coordinate}
      anchor={ANCHORS[marker.anchor ?? 'bottom']}
      zIndex={marker.zIndex}
      tracksViewChanges={tracksViewChanges}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      <View collapsable={false}>{marker.pin}</View>
    </Marker>
  );
}
