import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '@/services/AdaptersContext';

/** Opens a tapped notification's screen. The adapters hold a cold-start tap until this mounts. */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { pushDevice, reminders } = useAdapters();

  useEffect(
    () => pushDevice.onTap(({ scanId }) => navigation.navigate('Conversation', { scanId })),
    [navigation, pushDevice],
  );

  useEffect(
    () => reminders.onTap(({ itemId }) => navigation.navigate('Claim', { itemId })),
    [navigation, reminders],
  );
}
