import type { ServerConnection } from '@/api/client';
import type { Adapters } from '@/services/adapters';
import type { Unsubscribe } from '@/services/subscription';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type LiveSocket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

/** Everything that the store reaches outside itself. It imports no native module, so it runs in Node. */
export interface StoreEnvironment
  extends
    ServerConnection,
    Pick<
      Adapters,
      | 'connectivity'
      | 'crashReporter'
      | 'documents'
      | 'photoStore'
      | 'pushDevice'
      | 'reminders'
      | 'tokenStorage'
    > {
  storage: KeyValueStorage;
  createId(): string;
  openSocket(url: string): LiveSocket;
  onForeground(handler: () => void): Unsubscribe;
}
