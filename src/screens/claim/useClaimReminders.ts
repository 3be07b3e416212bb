import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/services/AdaptersContext';
import { useUserState } from '@/store';
import { subscribeToForeground } from '@/utils/foreground';

import { buildClaimReminders } from './claimReminders';

/** Keeps the phone's reminders in sync with all open claims. Mount it once. */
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
    return claimedItems.length > 0 ? subscribeToForeground(scheduleReminders) : undefined;
  }, [claimedItems, t, reminders, crashReporter]);
}
