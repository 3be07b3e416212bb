import { z } from 'zod';

import { getBackoffDelayMs } from '../backoff';
import type { LiveSocket, StoreEnvironment } from '../environment';
import type { Collection } from '../userData';

/** The server pings every 25 seconds. A half-open connection sends no close event. */
const IDLE_TIMEOUT_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('changed'),
    collection: z.enum(['account', 'items', 'scans', 'flights', 'tracker']),
  }),
]);

interface LiveUpdateHandlers {
  /** Changes made while the socket was closed were missed. */
  onReady(): void;
  onChange(collections: Collection[]): void;
}

/** The WebSocket on which the server says which collection changed. It reconnects with backoff. */
export function createLiveUpdates(
  environment: StoreEnvironment,
  token: string,
  handlers: LiveUpdateHandlers,
) {
  const url = `${environment.apiUrl.replace(/^http/, 'ws')}/api/v1/live`;
  let socket: LiveSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect() {
    if (socket) return;
    socket = environment.openSocket(url);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => handleMessage(String(data));
    socket.onclose = ({ code }) => {
      reconnectLater();
      // The close code does not say why the session ended. The response to a request does.
      if (code === UNAUTHORIZED_CLOSE_CODE) handlers.onChange(['account']);
    };
    restartTimer(reconnectLater, IDLE_TIMEOUT_MS);
  }

  function handleMessage(json: string) {
    restartTimer(reconnectLater, IDLE_TIMEOUT_MS);
    const event = eventSchema.safeParse(JSON.parse(json)).data;
    if (event?.type === 'ready') {
      failureCount = 0;
      handlers.onReady();
    } else if (event?.type === 'changed') {
      handlers.onChange(event.collection === 'scans' ? ['scans', 'items'] : [event.collection]);
    }
  }

  function disconnect() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function reconnectLater() {
    disconnect();
    failureCount += 1;
    restartTimer(connect, getBackoffDelayMs(failureCount));
  }

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  return { connect, disconnect };
}
