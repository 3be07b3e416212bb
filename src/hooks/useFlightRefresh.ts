import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useActions, useUserState } from '@/store';
import { isRefreshable } from '@/utils/flightSchedule';
import { subscribeToForeground } from '@/utils/foreground';

export const FLIGHT_REFRESH_INTERVAL_MS = 15 * 60_000;

/**
 * Refreshes the flights when the screen opens and at intervals while it is visible, provided that
 * one is within 24 hours of its departure. Returns the same refresh, for pull to refresh.
 */
export function useFlightRefresh(): () => Promise<void> {
  const { refreshFlights } = useActions();
  const { now } = useDateFormatter();
  const isFocused = useIsFocused();
  const canRefresh = useUserState(
    ({ isConnected, snapshot }) =>
      isConnected && snapshot.flights.some((flight) => isRefreshable(flight, now)),
  );

  const refresh = useCallback(async () => {
    // After a failure the last data stays on screen, and its timestamp shows its age.
    if (canRefresh) await refreshFlights().catch(() => {});
  }, [canRefresh, refreshFlights]);

  useEffect(() => {
    if (!isFocused) return;
    const refreshIfVisible = () => AppState.currentState === 'active' && refresh();
    void refresh();
    const intervalId = setInterval(refreshIfVisible, FLIGHT_REFRESH_INTERVAL_MS);
    const unsubscribe = subscribeToForeground(refresh);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [isFocused, refresh]);

  return refresh;
}
