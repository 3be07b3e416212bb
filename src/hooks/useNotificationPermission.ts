import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/services/AdaptersContext';
import type { NotificationPermission } from '@/services/push/pushDevice';
import { useActions } from '@/store';

/** The system permission; null until it is read. It can change on another screen or in Settings. */
export function useNotificationPermission() {
  const { pushDevice } = useAdapters();
  const { registerPushToken } = useActions();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const readPermission = () => void pushDevice.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [isFocused, pushDevice]);

  async function requestPermission(): Promise<NotificationPermission> {
    const result = await pushDevice.requestPermission();
    setPermission(result);
    void registerPushToken();
    return result;
  }

  return { permission, requestPermission };
}
