import { emitTap, scheduledRequests } from '../../../test/fakes/expoNotifications';
import { createNativePushDevice } from '../push/nativePushDevice';
import { nativeReminderScheduler as scheduler } from './nativeReminderScheduler';

jest.mock('expo-notifications', () => require('../../../test/fakes/expoNotifications'));

function createReminder(dayOffset) {
  const at = new Date(Date.now() + dayOffset * 86_400_000);
  return { id: `day ${dayOffset}`, itemId: 'item-1', title: 'Write to the airline', body: '', at };
}

test('schedules a reminder for its date on the reminders channel', async () => {
  const reminder = createReminder(1);
  await scheduler.replaceAll([reminder]);
  expect(scheduledRequests.get('day 1')).toMatchObject({
    content: { title: 'Write to the airline' },
    trigger: { type: 'date', date: reminder.at, channelId: 'reminders' },
  });
});

test('skips reminders in the past', async () => {
  await scheduler.replaceAll([createReminder(-1), createReminder(1)]);
  expect([...scheduledRequests.keys()]).toEqual(['day 1']);
});

test('keeps the earliest 64 reminders', async () => {
  await scheduler.replaceAll(Array.from({ length: 70 }, (_, index) => createReminder(70 - index)));
  expect([...scheduledRequests.keys()]).toEqual(
    Array.from({ length: 64 }, (_, index) => `day ${index + 1}`),
  );
});

test('cancelling during a replacement leaves nothing scheduled', async () => {
  await Promise.all([scheduler.replaceAll([createReminder(1)]), scheduler.cancelAll()]);
  expect(scheduledRequests.size).toBe(0);
});

test('a cold-start tap reaches the reminder handler although the push handler subscribed first', async () => {
  await scheduler.replaceAll([createReminder(1)]);
  emitTap(scheduledRequests.get('day 1').content.data);
  const [handlePushTap, handleReminderTap] = [jest.fn(), jest.fn()];
  createNativePushDevice().onTap(handlePushTap);
  scheduler.onTap(handleReminderTap);
  expect(handlePushTap).not.toHaveBeenCalled();
  expect(handleReminderTap).toHaveBeenCalledWith({ itemId: 'item-1' });
});
