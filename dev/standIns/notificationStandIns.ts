import type { PushDevice, PushToken } from '@/services/push/pushDevice';
import type { ReminderScheduler } from '@/services/reminders/reminderScheduler';

import { configuration } from '../configuration';
import { subscribeToDeviceField, useDeviceStore } from '../device/deviceStore';
import type { SimulatedNotification } from '../device/types';
import { fetchSentPushes } from '../outbox';

const { getState, setState } = useDeviceStore;

const toPushToken = (pushToken: string): PushToken => ({ pushToken, platform: 'ios' });

/** Takes the pushes that the dev server has sent to this device's token. */
export async function receivePushes(): Promise<void> {
  if (getState().pushToken === null || getState().network !== 'online') return;
  const sentPushes = await fetchSentPushes(configuration.apiUrl);
  const deliveredPushes = sentPushes.filter(({ token }) => token === getState().pushToken);
  if (deliveredPushes.length !== getState().deliveredPushes.length) setState({ deliveredPushes });
}

export function subscribeToPushes(handler: (push: SimulatedNotification) => void): () => void {
  return useDeviceStore.subscribe((state, previousState) =>
    state.deliveredPushes.slice(previousState.deliveredPushes.length).forEach(handler),
  );
}

/** `handleTap` returns whether the notification was of its kind. */
function subscribeToTaps(handleTap: (notification: SimulatedNotification) => boolean): () => void {
  const consumeTap = (notification: SimulatedNotification | null) => {
    if (notification && handleTap(notification)) setState({ tappedNotification: null });
  };
  consumeTap(getState().tappedNotification);
  return subscribeToDeviceField('tappedNotification', consumeTap);
}

export const pushStandIn: PushDevice = {
  configureChannels: async (names) => console.debug('Notification channels', names),
  getPermission: async () => getState().notificationPermission,
  async requestPermission() {
    if (getState().notificationPermission === 'undetermined') {
      setState({ notificationPermission: getState().notificationPromptAnswer });
    }
    return getState().notificationPermission;
  },
  async getToken() {
    const pushToken = getState().pushToken ?? crypto.randomUUID();
    setState({ pushToken });
    return toPushToken(pushToken);
  },
  deleteToken: async () => setState({ pushToken: null, deliveredPushes: [] }),
  onTokenChange: (handler) =>
    subscribeToDeviceField('pushToken', (token) => token && handler(toPushToken(token))),
  onReceive: (handler) =>
    subscribeToPushes(({ scanId, itemId }) => scanId && handler({ scanId, itemId })),
  onTap: (handler) =>
    subscribeToTaps(({ scanId, itemId }) => {
      if (scanId !== null) handler({ scanId, itemId });
      return scanId !== null;
    }),
};

export const reminderStandIn: ReminderScheduler = {
  replaceAll: async (reminders) =>
    setState({
      reminders: reminders
        .filter(({ at }) => at > new Date())
        .map(({ title, body, itemId, at }) => ({
          title,
          body,
          itemId,
          scanId: null,
          at: at.toISOString(),
        })),
    }),
  cancelAll: async () => setState({ reminders: [] }),
  onTap: (handler) =>
    subscribeToTaps(({ scanId, itemId }) => {
      if (scanId === null) handler({ itemId });
      return scanId === null;
    }),
};
