import * as Notifications from '../../../test/fakes/expoNotifications';
import { createNativePushDevice } from './nativePushDevice';

jest.mock('expo-notifications', () => require('../../../test/fakes/expoNotifications'));

const scan = { scanId: 'scan-1', itemId: 'item-1' };
const device = createNativePushDevice();

function recordEvents(subscribe, emitEvents = () => {}) {
  const events = [];
  const unsubscribe = subscribe((event) => events.push(event));
  emitEvents();
  unsubscribe();
  return events;
}

beforeEach(() => Notifications.clearLastNotificationResponse());

test('shows a banner for a notification that arrives in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test.each([
  ['lost-items', 'HIGH'],
  ['scans', 'DEFAULT'],
  ['scans-silent', 'LOW'],
  ['reminders', 'DEFAULT'],
])('creates the channel %s with its name and %s importance', async (id, importance) => {
  await device.configureChannels({ [id]: 'Nom traduit' });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(id, {
    name: 'Nom traduit',
    importance: Notifications.AndroidImportance[importance],
  });
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reports the permission as %s for %j', async (expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await device.getPermission()).toBe(expected);
});

test('returns the raw token with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'fcm-token' });
  expect(await device.getToken()).toEqual({ pushToken: 'fcm-token', platform: 'android' });
});

test('reports a rotated token', () => {
  const tokens = recordEvents(device.onTokenChange, () =>
    Notifications.emitToken({ type: 'ios', data: 'apns-token' }),
  );
  expect(tokens).toEqual([{ pushToken: 'apns-token', platform: 'ios' }]);
});

test('clears delivered notifications even when the token cannot be deleted', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));
  await expect(device.deleteToken()).rejects.toThrow('offline');
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('passes on only the notifications that name a scan', () => {
  const notifications = recordEvents(device.onReceive, () =>
    [undefined, { itemId: 'item-1' }, scan].forEach(Notifications.emitNotification),
  );
  expect(notifications).toEqual([scan]);
});

test('reports a tap while the app is running', () => {
  expect(recordEvents(device.onTap, () => Notifications.emitTap(scan))).toEqual([scan]);
});

test('reports a cold-start tap to the first handler only', () => {
  Notifications.emitTap(scan);
  expect(recordEvents(device.onTap)).toEqual([scan]);
  expect(recordEvents(device.onTap)).toEqual([]);
});
