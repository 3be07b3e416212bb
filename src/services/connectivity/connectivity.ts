import type { Unsubscribe } from '../subscription';

export interface Connectivity {
  /**
   * Reports the current state, then every change. Being connected to a network does not mean that
   * the server responds.
   */
  onChange(handler: (isConnected: boolean) => void): Unsubscribe;
}
