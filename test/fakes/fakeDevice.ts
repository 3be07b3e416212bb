import { randomUUID } from 'node:crypto';

import { createEmitter } from './emitter';
import { createMemoryStorage } from './memoryStorage';

function createMemoryPhotoStore() {
  const files = new Map();
  const getPath = ({ userId, photoId }) => `${userId}/${photoId}`;
  const listPaths = (userId) => [...files.keys()].filter((path) => path.startsWith(`${userId}/`));
  return {
    files,
    /** A picked URI is a `data:` URI here. */
    savePickedPhoto: async (key, uri) =>
      void files.set(getPath(key), Buffer.from(uri.split(',')[1], 'base64')),
    saveDownloadedPhoto: async (key, bytes) => void files.set(getPath(key), bytes),
    getUri: async (key) => (files.has(getPath(key)) ? `file:///${getPath(key)}` : null),
    readBlob: async (key) =>
      files.has(getPath(key)) ? new Blob([files.get(getPath(key))], { type: 'image/jpeg' }) : null,
    readDataUri: async (key) =>
      files.has(getPath(key))
        ? `data:image/jpeg;base64,${Buffer.from(files.get(getPath(key))).toString('base64')}`
        : null,
    listPhotoIds: async (userId) => listPaths(userId).map((path) => path.split('/')[1]),
    deletePhoto: async (key) => void files.delete(getPath(key)),
    deleteUserPhotos: async (userId) => listPaths(userId).forEach((path) => files.delete(path)),
  };
}

function createFakePushDevice() {
  const tokenChanges = createEmitter();
  const notifications = createEmitter();
  const taps = createEmitter();
  const pushDevice = {
    permission: 'undetermined',
    configureChannels: async () => {},
    getPermission: async () => pushDevice.permission,
    requestPermission: async () => (pushDevice.permission = 'granted'),
    getToken: async () => ({ pushToken: 'device-token', platform: 'ios' }),
    deleteToken: async () => {},
    onTokenChange: tokenChanges.subscribe,
    onReceive: notifications.subscribe,
    onTap: taps.subscribe,
    emitTokenChange: tokenChanges.emit,
    emitNotification: notifications.emit,
    emitTap: taps.emit,
  };
  return pushDevice;
}

/** The device half of a `StoreEnvironment`, in memory. Its contents survive a relaunch. */
export function createFakeDevice() {
  const connectivityChanges = createEmitter();
  const foregroundEvents = createEmitter();

  const device = {
    isConnected: true,
    sockets: [],
    recordedErrors: [],
    scheduledReminders: [],

    setConnected(isConnected) {
      device.isConnected = isConnected;
      connectivityChanges.emit(isConnected);
    },
    emitForeground: foregroundEvents.emit,
    emitLiveEvent: (event) => device.sockets.at(-1).onmessage({ data: JSON.stringify(event) }),

    storage: createMemoryStorage(),
    tokenStorage: createMemoryStorage(),
    photoStore: createMemoryPhotoStore(),
    pushDevice: createFakePushDevice(),
    createId: randomUUID,
    onForeground: foregroundEvents.subscribe,
    connectivity: {
      onChange(handler) {
        handler(device.isConnected);
        return connectivityChanges.subscribe(handler);
      },
    },
    openSocket(url) {
      const socket = {
        url,
        sentMessages: [],
        send: (message) => socket.sentMessages.push(message),
        close() {},
      };
      device.sockets.push(socket);
      return socket;
    },
    crashReporter: { recordError: (error) => device.recordedErrors.push(error) },
    documents: { deleteAllDocuments: async () => {} },
    reminders: {
      replaceAll: async (reminders) => void (device.scheduledReminders = [...reminders]),
      cancelAll: async () => void (device.scheduledReminders = []),
      onTap: createEmitter().subscribe,
    },
  };
  return device;
}
