import { useIsFocused } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildFlight } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { advanceClock, installFakeClock, startSignedInApp } from '../../test/testApp';
import { useFlightRefresh } from './useFlightRefresh';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

const MINUTE_MS = 60_000;

installFakeClock();

beforeEach(() => {
  AppState.currentState = 'active';
  useIsFocused.mockReturnValue(true);
});

function RefreshingScreen() {
  useFlightRefresh();
  return null;
}

async function countRefreshes({ departsInHours, openMinutes }) {
  const depScheduled = new Date(Date.now() + departsInHours * 60 * MINUTE_MS).toISOString();
  const app = await startSignedInApp({ flights: [buildFlight({ depScheduled })] });
  renderScreen(app, RefreshingScreen);
  for (let minute = 0; minute <= openMinutes; minute += 1)
    await act(() => advanceClock(minute === 0 ? 0 : MINUTE_MS));
  return app.server.findRequests('POST /flights/refresh').length;
}

test('flights are refreshed once when the screen opens', async () => {
  expect(await countRefreshes({ departsInHours: 3, openMinutes: 14 })).toBe(1);
});

test('flights are refreshed every 15 minutes while the screen is visible', async () => {
  expect(await countRefreshes({ departsInHours: 3, openMinutes: 31 })).toBe(3);
});

test('flights are not refreshed while another screen is in front', async () => {
  useIsFocused.mockReturnValue(false);

  expect(await countRefreshes({ departsInHours: 3, openMinutes: 16 })).toBe(0);
});

test('the interval skips its refresh while the app is in the background', async () => {
  AppState.currentState = 'background';

  expect(await countRefreshes({ departsInHours: 3, openMinutes: 16 })).toBe(1);
});

test('a flight more than 24 hours away is not refreshed', async () => {
  expect(await countRefreshes({ departsInHours: 25, openMinutes: 16 })).toBe(0);
});
