import type { Unsubscribe } from '../subscription';

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The raw APNs or FCM token, in the shape that the server takes. */
export interface PushToken {
  pushToken: string;
  platform: 'ios' | 'android';
}

export interface ScanNotification {
  scanId: string;
  itemId: string;
}

export type NotificationChannelId = 'scans' | 'lost-items' | 'scans-silent' | 'reminders';

/** The device's side of push notifications. `PushGateway` joins it to the server. */
export interface PushDevice {
  /** Creates or renames the Android channels. Call it before `requestPermission`. */
  configureChannels(names: Record<NotificationChannelId, string>): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Rejects when APNs or FCM cannot be reached. */
  getToken(): Promise<PushToken>;
  /** Invalidates the token and clears delivered notifications. */
  deleteToken(): Promise<void>;
  onTokenChange(handler: (token: PushToken) => void): Unsubscribe;
  /** A notification arrived while the app was in the foreground; the system shows its banner. */
  onReceive(handler: (notification: ScanNotification) => void): Unsubscribe;
  /** A tap made before any handler existed, as on a cold start, goes to the first handler. */
  onTap(handler: (notification: ScanNotification) => void): Unsubscribe;
}
