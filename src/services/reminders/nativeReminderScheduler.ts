import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import { createMutex } from '@/utils/concurrency';

import { subscribeToNotificationTaps } from '../push/notificationTaps';
import type { Reminder, ReminderScheduler } from './reminderScheduler';

/** iOS keeps at most this many pending notifications for an app. */
const MAX_REMINDER_COUNT = 64;

const reminderDataSchema = z.object({ kind: z.literal('reminder'), itemId: z.string() });

const runExclusively = createMutex();

function scheduleReminder({ id, itemId, title, body, at }: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { kind: 'reminder', itemId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: 'reminders',
    },
  });
}

function replaceAll(reminders: readonly Reminder[]): Promise<void> {
  return runExclusively(async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    const upcomingReminders = reminders
      .filter(({ at }) => at.getTime() > Date.now())
      .sort((first, second) => first.at.getTime() - second.at.getTime())
      .slice(0, MAX_REMINDER_COUNT);
    await Promise.all(upcomingReminders.map(scheduleReminder));
  });
}

export const nativeReminderScheduler: ReminderScheduler = {
  replaceAll,
  cancelAll: () => replaceAll([]),
  onTap: (handler) =>
    subscribeToNotificationTaps(reminderDataSchema, ({ itemId }) => handler({ itemId })),
};
