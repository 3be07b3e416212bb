import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';

import { MAP_STYLES } from './mapStyles';
import type { MapViewProps } from './mapView';
import { NativeMapMarker } from './NativeMapMarker';

/** Google Maps reports loaded tiles, but never a failure. */
export const TILE_TIMEOUT_MS = 10_000;

export function NativeMapView({ ref, isInteractive = true, ...props }: MapViewProps) {
  const { accuracyCircle } = props;
  const mapRef = useRef<MapView>(null);
  const regionBeforeReady = useRef(props.initialRegion);
  const [isReady, setIsReady] = useState(false);
  const [hasTiles, setHasTiles] = useState(false);

  useImperativeHandle(ref, () => ({
    moveToRegion(region, durationMs) {
      // The native map ignores camera commands until it is ready.
      if (isReady) mapRef.current?.animateToRegion(region, durationMs);
      else regionBeforeReady.current = region;
    },
  }));

  const reportTileFailure = useEffectEvent(() => props.onTileStatusChange?.('failed'));
  useEffect(() => {
    if (hasTiles) return;
    const timer = setTimeout(() => reportTileFailure(), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTiles]);

  // `initialRegion` is fitted before the padding applies.
  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(regionBeforeReady.current, 0);
  }, [isReady]);

  function handleMapLoaded() {
    setHasTiles(true);
    props.onTileStatusChange?.('loaded');
  }

  return (
    <View style={[props.style, !isInteractive && styles.inert]} aria-hidden={!isInteractive}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={props.initialRegion}
        // Google's own colour scheme otherwise follows the system, not the app's setting.
        userInterfaceStyle={props.colorScheme}
        customMapStyle={MAP_STYLES[props.colorScheme]}
        // Android defers an earlier padding to the next layout, which may never come.
        mapPadding={isReady ? props.padding : undefined}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={handleMapLoaded}
        onRegionChangeComplete={(region) => props.onRegionChange?.(region)}
        onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && props.onPress?.()}
      >
        {accuracyCircle && (
          <Circle
            center={accuracyCircle.center}
            radius={accuracyCircle.radiusM}
            fillColor={accuracyCircle.fillColor}
            strokeColor={accuracyCircle.strokeColor}
          />
        )}
        {props.markers.map((marker) => (
          <NativeMapMarker key={marker.id} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
