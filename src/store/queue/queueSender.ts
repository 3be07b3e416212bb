import { isSessionError, isTransientError, toAppError, type AppError } from '@/api/appError';

import { getBackoffDelayMs } from '../backoff';
import { applyOperation, getDefinition } from '../operations';
import type { SendContext } from '../operations/operationDefinition';
import type { Synchronizer } from '../sync/synchronizer';
import type { UserStore } from '../userStore';
import type { QueueEntry } from './queueEntry';
import { selectUnblockedEntries, setRejection } from './queueRules';

/** Sends each queued operation as soon as nothing that it depends on is left before it. */
export function createQueueSender(
  store: UserStore,
  context: SendContext,
  synchronizer: Synchronizer,
  signal: AbortSignal,
) {
  const entriesInFlight = new Map<string, QueueEntry>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();

  function sendReadyEntries() {
    const { queue, isConnected } = store.getState();
    if (signal.aborted || !isConnected) return;
    for (const entry of selectUnblockedEntries(queue)) {
      if (entriesInFlight.has(entry.id) || retryTimers.has(entry.id)) continue;
      if (isUpload(entry) && [...entriesInFlight.values()].some(isUpload)) continue;
      void sendEntry(entry);
    }
  }

  async function sendEntry(entry: QueueEntry) {
    const definition = getDefinition(entry.operation);
    entriesInFlight.set(entry.id, entry);
    const error = await definition
      .send(context, entry.operation.payload)
      .then(() => null, toAppError);
    // After a 401 the session has stopped, and the entry waits for the user's next sign-in.
    if (signal.aborted || (error && isSessionError(error))) return;

    if (!error) await acknowledgeEntry(entry);
    else if (isTransientError(error)) scheduleRetry(entry, error);
    else await rejectEntry(entry, error);

    entriesInFlight.delete(entry.id);
    void synchronizer.fetchCollections(definition.collections);
    sendReadyEntries();
  }

  async function acknowledgeEntry({ id, operation }: QueueEntry) {
    failureCounts.delete(id);
    synchronizer.discardResponsesInFlight(getDefinition(operation).collections);
    // The cache is written before the queue, so a crash in between causes a replay and no loss.
    await store.updateSnapshot((snapshot) => applyOperation(snapshot, operation));
    await store.recordQueueUpdate((queue) => queue.filter((entry) => entry.id !== id));
  }

  function rejectEntry({ id }: QueueEntry, { code, field }: AppError) {
    failureCounts.delete(id);
    return store.recordQueueUpdate((queue) => setRejection(queue, id, { code, field }));
  }

  function scheduleRetry({ id }: QueueEntry, { retryAfterMs = 0 }: AppError) {
    const failureCount = (failureCounts.get(id) ?? 0) + 1;
    failureCounts.set(id, failureCount);
    const retryEntry = () => {
      retryTimers.delete(id);
      sendReadyEntries();
    };
    retryTimers.set(
      id,
      setTimeout(retryEntry, Math.max(retryAfterMs, getBackoffDelayMs(failureCount))),
    );
  }

  function clearRetryTimers() {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  store.subscribe((state, previous) => {
    if (state.queue !== previous.queue) sendReadyEntries();
  });
  signal.addEventListener('abort', clearRetryTimers);

  return {
    /** Skips the remaining backoff of every entry. */
    sendNow() {
      clearRetryTimers();
      sendReadyEntries();
    },
  };
}

function isUpload({ operation }: QueueEntry): boolean {
  return getDefinition(operation).isUpload === true;
}
