import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import { subscribeToNotificationTaps } from './notificationTaps';
import type {
  NotificationChannelId,
  NotificationPermission,
  PushDevice,
  PushToken,
} from './pushDevice';

const { AndroidImportance, PermissionStatus } = Notifications;

const scanNotificationSchema = z.object({ scanId: z.string(), itemId: z.string() });

/** Android fixes a channel's importance when it is first created. */
const CHANNEL_IMPORTANCES: [NotificationChannelId, Notifications.AndroidImportance][] = [
  ['lost-items', AndroidImportance.HIGH],
  ['scans', AndroidImportance.DEFAULT],
  ['scans-silent', AndroidImportance.LOW],
  ['reminders', AndroidImportance.DEFAULT],
];

function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === PermissionStatus.GRANTED) return 'granted';
  // Android 13 and later report `denied` before the first prompt.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { pushToken: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

export function createNativePushDevice(): PushDevice {
  // Without a handler, notifications that arrive in the foreground are not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async configureChannels(names) {
      await Promise.all(
        CHANNEL_IMPORTANCES.map(([id, importance]) =>
          Notifications.setNotificationChannelAsync(id, { name: names[id], importance }),
        ),
      );
    },
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    getToken: async () => toPushToken(await Notifications.getDevicePushTokenAsync()),
    async deleteToken() {
      // In this order, because unregistering fails on Android while offline.
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener((token) =>
        handler(toPushToken(token)),
      );
      return () => subscription.remove();
    },
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
        const result = scanNotificationSchema.safeParse(request.content.data);
        if (result.success) handler(result.data);
      });
      return () => subscription.remove();
    },
    onTap: (handler) => subscribeToNotificationTaps(scanNotificationSchema, handler),
  };
}
