import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type MouseEvent,
  type PointerEvent,
} from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '@/services/map/mapView';

import { useDeviceStore } from '../../device/deviceStore';
import {
  fitRegion,
  getViewport,
  getVisibleRegion,
  panCamera,
  zoomCamera,
  type Camera,
} from './camera';
import { MapOverlays } from './MapOverlays';
import { MapTiles } from './MapTiles';

import './map.css';

const CAMERA_IDLE_DELAY_MS = 120;
const MAX_PRESS_DISTANCE_PX = 4;

/** An offline map: drag to pan, scroll or double-click to zoom. */
export function MapViewStandIn({ ref, isInteractive = true, ...props }: MapViewProps) {
  const hasTiles = useDeviceStore((state) => state.hasMapTiles);
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [region, setRegion] = useState(props.initialRegion);
  const [fixedCamera, setFixedCamera] = useState<Camera>();
  const dragDistance = useRef(0);
  const viewport = getViewport(size?.width ?? 0, size?.height ?? 0, props.padding);
  // The camera is fixed at its first layout, so that later padding changes do not zoom it.
  if (size && !fixedCamera) setFixedCamera(fitRegion(region, viewport));
  const camera = fixedCamera ?? fitRegion(region, viewport);

  useImperativeHandle(ref, () => ({
    moveToRegion(nextRegion) {
      setRegion(nextRegion);
      setFixedCamera(undefined);
    },
  }));

  const reportRegion = useEffectEvent(() =>
    props.onRegionChange?.(getVisibleRegion(camera, viewport)),
  );
  useEffect(() => {
    if (!fixedCamera) return;
    const timer = setTimeout(() => reportRegion(), CAMERA_IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [fixedCamera]);

  const reportTileStatus = useEffectEvent(() =>
    props.onTileStatusChange?.(hasTiles ? 'loaded' : 'failed'),
  );
  useEffect(() => reportTileStatus(), [hasTiles]);

  function handlePointerMove({ buttons, movementX, movementY }: PointerEvent) {
    if (buttons !== 1) return;
    dragDistance.current += Math.hypot(movementX, movementY);
    setFixedCamera((current) => current && panCamera(current, { x: movementX, y: movementY }));
  }

  function handleClick({ target }: MouseEvent) {
    const isMarkerPress = (target as Element).closest('.map-marker') !== null;
    if (!isMarkerPress && dragDistance.current < MAX_PRESS_DISTANCE_PX) props.onPress?.();
  }

  function zoomAtPointer({ currentTarget, clientX, clientY }: MouseEvent, factor: number) {
    const { left, top } = currentTarget.getBoundingClientRect();
    const focus = { x: clientX - left - viewport.center.x, y: clientY - top - viewport.center.y };
    setFixedCamera((current) => current && zoomCamera(current, factor, focus));
  }

  return (
    <View
      style={props.style}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
    >
      <div
        className={`map map-${props.colorScheme}`}
        data-testid="map"
        inert={!isInteractive}
        aria-hidden={!isInteractive}
        onPointerDown={() => (dragDistance.current = 0)}
        onPointerMove={handlePointerMove}
        onClick={handleClick}
        onDoubleClick={(event) => zoomAtPointer(event, 2)}
        onWheel={(event) => zoomAtPointer(event, 2 ** (-event.deltaY / 250))}
      >
        {size && hasTiles && <MapTiles camera={camera} viewport={viewport} />}
        {size && <MapOverlays {...props} camera={camera} viewport={viewport} />}
      </div>
    </View>
  );
}
