import * as Notifications from 'expo-notifications';
import type { ZodType } from 'zod';

import type { Unsubscribe } from '../subscription';

/** Calls `handler` for each tapped notification whose data matches `dataSchema`. */
export function subscribeToNotificationTaps<Data>(
  dataSchema: ZodType<Data>,
  handler: (data: Data) => void,
): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    const result = dataSchema.safeParse(response?.notification.request.content.data);
    if (!result.success) return;
    // Otherwise the next subscriber would receive the same tap.
    Notifications.clearLastNotificationResponse();
    handler(result.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
