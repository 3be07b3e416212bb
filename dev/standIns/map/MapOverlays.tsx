import type { MapViewProps } from '@/services/map/mapView';

import { getPixelsPerMetre, toScreenPoint, type Camera, type Viewport } from './camera';

interface MapOverlaysProps extends Pick<MapViewProps, 'markers' | 'accuracyCircle'> {
  camera: Camera;
  viewport: Viewport;
}

export function MapOverlays({ markers, accuracyCircle, camera, viewport }: MapOverlaysProps) {
  const circleCenter = accuracyCircle && toScreenPoint(accuracyCircle.center, camera, viewport);
  return (
    <>
      {circleCenter && (
        <svg className="map-layer" aria-hidden>
          <circle
            data-testid="map-accuracy-circle"
            cx={circleCenter.x}
            cy={circleCenter.y}
            r={accuracyCircle.radiusM * getPixelsPerMetre(accuracyCircle.center.latitude, camera)}
            fill={accuracyCircle.fillColor}
            stroke={accuracyCircle.strokeColor}
          />
        </svg>
      )}
      {markers.map((marker) => {
        const { x, y } = toScreenPoint(marker.coordinate, camera, viewport);
        const translate = marker.anchor === 'center' ? '-50% -50%' : '-50% -100%';
        return (
          <button
            key={marker.id}
            type="button"
            className="map-marker"
            aria-label={marker.accessibilityLabel}
            data-latitude={marker.coordinate.latitude}
            data-longitude={marker.coordinate.longitude}
            style={{ left: x, top: y, translate, zIndex: marker.zIndex }}
            onClick={marker.onPress}
          >
            {marker.pin}
          </button>
        );
      })}
    </>
  );
}
