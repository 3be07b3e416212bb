import type { Unsubscribe } from '../subscription';
import type { PushDevice, PushToken, ScanNotification } from './pushDevice';

export interface PushGateway {
  /** Asks the server to send this session's notifications to `token`. */
  register(token: PushToken): Promise<void>;
  /** Stops notifications to `token`, on the server and on the device. */
  unregister(token: PushToken): Promise<void>;
  onReceive(handler: (notification: ScanNotification) => void): Unsubscribe;
}

export interface PushTokenApi {
  savePushToken(token: PushToken): Promise<unknown>;
  deletePushToken(token: PushToken): Promise<unknown>;
}

export function createPushGateway(device: PushDevice, api: PushTokenApi): PushGateway {
  return {
    async register(token) {
      await api.savePushToken(token);
    },
    async unregister(token) {
      await Promise.all([api.deletePushToken(token), device.deleteToken()]);
    },
    onReceive: (handler) => device.onReceive(handler),
  };
}
