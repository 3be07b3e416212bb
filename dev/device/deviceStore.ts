import { create } from 'zustand';

import { DEVICE_STORAGE_KEY, type DeviceState, type SystemEvent } from './types';

const defaultState: DeviceState = {
  network: 'online',
  nfc: 'available',
  notificationPermission: 'undetermined',
  notificationPromptAnswer: 'granted',
  deniedPhotoSource: null,
  hasFindMy: true,
  hasMapTiles: true,
  showsNotificationBanners: true,
  appleSubject: 'preview-user',
  pushToken: null,
  deliveredPushes: [],
  tappedNotification: null,
  launchNotification: null,
  reminders: [],
  isNfcSessionOpen: false,
  lastTag: null,
  documents: [],
  systemEvents: [],
  tapCount: 0,
};

const storedState: Partial<DeviceState> = JSON.parse(
  localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}',
);

/** The simulated phone. A reload restarts the app, which ends its NFC session and object URLs. */
export const useDeviceStore = create<DeviceState>(() => ({
  ...defaultState,
  ...storedState,
  tappedNotification: storedState.launchNotification ?? null,
  launchNotification: null,
  isNfcSessionOpen: false,
  documents: [],
}));

useDeviceStore.subscribe((state) =>
  localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify({ ...state, documents: [] })),
);

export function recordSystemEvent(event: SystemEvent): void {
  useDeviceStore.setState(({ systemEvents }) => ({ systemEvents: [...systemEvents, event] }));
}

export function subscribeToDeviceField<Key extends keyof DeviceState>(
  key: Key,
  handler: (value: DeviceState[Key]) => void,
): () => void {
  return useDeviceStore.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) handler(state[key]);
  });
}
