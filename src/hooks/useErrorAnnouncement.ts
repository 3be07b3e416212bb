import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver read `message` when it appears. iOS ignores `role="alert"` and `aria-live`. */
export function useErrorAnnouncement(message: string | undefined): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    // Screens in other tabs stay mounted, and can show the same error.
    if (Platform.OS !== 'ios' || !message || navigation?.isFocused() === false) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message, navigation]);
}
