import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView, { Marker } from 'react-native-maps';

import { PIN_RENDER_DELAY_MS } from './NativeMapMarker';
import { NativeMapView, TILE_TIMEOUT_MS } from './NativeMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends require('react').Component {
    animateToRegion = jest.fn();
    render = () => this.props.children;
  },
  Circle: 'Circle',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const PARIS = { latitude: 48.86, longitude: 2.35, latitudeDelta: 0.1, longitudeDelta: 0.1 };
const LISBON = { ...PARIS, latitude: 38.72, longitude: -9.14 };

function renderMap(props = {}) {
  render(<NativeMapView initialRegion={PARIS} markers={[]} colorScheme="light" {...props} />);
  return screen.UNSAFE_getByType(MapView);
}

const createMarker = () => ({
  id: 'scan-1',
  coordinate: PARIS,
  pin: null,
  accessibilityLabel: 'Bike',
  onPress: jest.fn(),
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('uses the Google provider', () => {
  expect(renderMap().props.provider).toBe('google');
});

test('applies a camera move made before the map was ready', () => {
  const ref = createRef();
  const map = renderMap({ ref });
  ref.current.moveToRegion(LISBON, 300);
  act(() => map.props.onMapReady());
  expect(map.instance.animateToRegion.mock.calls).toEqual([[LISBON, 0]]);
});

test('withholds the padding until the map is ready', () => {
  const padding = { top: 100, right: 0, bottom: 200, left: 0 };
  const map = renderMap({ padding });
  expect(map.props.mapPadding).toBeUndefined();
  act(() => map.props.onMapReady());
  expect(map.props.mapPadding).toEqual(padding);
});

test('reports a tile failure after the timeout, then tiles that arrive late', () => {
  const onTileStatusChange = jest.fn();
  const map = renderMap({ onTileStatusChange });
  act(() => jest.advanceTimersByTime(TILE_TIMEOUT_MS));
  act(() => map.props.onMapLoaded());
  expect(onTileStatusChange.mock.calls).toEqual([['failed'], ['loaded']]);
});

test('reports no failure once tiles have loaded', () => {
  const onTileStatusChange = jest.fn();
  const map = renderMap({ onTileStatusChange });
  act(() => map.props.onMapLoaded());
  act(() => jest.advanceTimersByTime(TILE_TIMEOUT_MS));
  expect(onTileStatusChange.mock.calls).toEqual([['loaded']]);
});

test('a press on a marker is not a press on the map', () => {
  const [marker, onPress] = [createMarker(), jest.fn()];
  const map = renderMap({ markers: [marker], onPress });
  screen.UNSAFE_getByType(Marker).props.onPress();
  map.props.onPress({ nativeEvent: { action: 'marker-press' } });
  expect(marker.onPress).toHaveBeenCalledTimes(1);
  expect(onPress).not.toHaveBeenCalled();
});

test('stops redrawing a pin once it has rendered', () => {
  renderMap({ markers: [createMarker()] });
  act(() => jest.advanceTimersByTime(PIN_RENDER_DELAY_MS));
  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});
