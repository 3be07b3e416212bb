import type { Unsubscribe } from '../subscription';

export interface Reminder {
  id: string;
  itemId: string;
  title: string;
  body: string;
  at: Date;
}

/** Local notifications. They share the permission and the channels of `PushDevice`. */
export interface ReminderScheduler {
  /** Makes `reminders` the whole scheduled set. Those in the past are skipped. */
  replaceAll(reminders: readonly Reminder[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** A tap made before any handler existed, as on a cold start, goes to the first handler. */
  onTap(handler: (reminder: { itemId: string }) => void): Unsubscribe;
}
