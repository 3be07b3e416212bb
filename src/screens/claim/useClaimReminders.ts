import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAdapters } from '@/services/AdaptersContext';
import { useUserState } from '@/store';

import { buildClaimReminders } from './claimReminders';

/** Keeps the phone's reminders in step with all open claims. Mount it once. */
export function useClaimReminders(): void {
  const { t } = useTranslation();
  const { reminders, crashReporter } = useAdapters();
  const claimedItems = useUserState(({ view }) => view.items.filter(({ claim }) => claim));

  useEffect(() => {
    function scheduleReminders() {
      const upcoming = claimedItems.flatMap((item) => buildClaimReminders(t, item, new Date()));
      reminders.replaceAll(upcoming).catch(crashReporter.recordError);
    }
    scheduleReminders();
    // The time zone or the notification permission can change while the app is inactive.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && claimedItems.length > 0) scheduleReminders();
    });
    return () => subscription.remove();
  }, [claimedItems, t, reminders, crashReporter]);
}
