/** A replacement for the expo-notifications module, with `emit` functions for the system's side. */
import { createEmitter } from './emitter';

const createAddListener = (emitter) => (listener) => ({ remove: emitter.subscribe(listener) });

const [notifications, responses, tokens] = [createEmitter(), createEmitter(), createEmitter()];
const toNotification = (data: unknown) => ({ request: { content: { data } } });
let lastResponse: unknown = null;

export const scheduledRequests = new Map<string, unknown>();
export const emitToken = tokens.emit;
export const emitNotification = (data: unknown) => notifications.emit(toNotification(data));
export function emitTap(data: unknown) {
  lastResponse = { notification: toNotification(data) };
  responses.emit(lastResponse);
}

export const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6 };
export const PermissionStatus = { GRANTED: 'granted' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const addNotificationReceivedListener = createAddListener(notifications);
export const addNotificationResponseReceivedListener = createAddListener(responses);
export const addPushTokenListener = createAddListener(tokens);
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);
export const cancelAllScheduledNotificationsAsync = async () => scheduledRequests.clear();
export const scheduleNotificationAsync = async (request: { identifier: string }) =>
  scheduledRequests.set(request.identifier, request);
export const dismissAllNotificationsAsync = jest.fn();
export const getDevicePushTokenAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const unregisterForNotificationsAsync = jest.fn();
