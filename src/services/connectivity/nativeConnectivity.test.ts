import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNativeConnectivity } from './nativeConnectivity';

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %p as %p', (isConnected, expected) => {
  const handler = jest.fn();
  createNativeConnectivity().onChange(handler);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(handler).toHaveBeenCalledWith(expected);
});

test("disables NetInfo's requests to a third party", () => {
  createNativeConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('reads the state again when the app returns to the foreground', () => {
  createNativeConnectivity();
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
