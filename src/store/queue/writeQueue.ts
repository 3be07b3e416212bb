import { AppError } from '@/api/appError';

import type { Operation } from '../operations';
import { isOffline, type UserState, type UserStore } from '../userStore';
import { appendEntry, discardEntry, setRejection } from './queueRules';

const OUTCOME_TIMEOUT_MS = 8000;

export type WriteOutcome = 'saved' | 'queued';

export type WriteQueue = ReturnType<typeof createWriteQueue>;

export function createWriteQueue(store: UserStore, createId: () => string) {
  const createEntry = (operation: Operation) => ({ id: createId(), operation, rejection: null });
  const findEntry = ({ queue }: UserState, id: string) => queue.find((entry) => entry.id === id);

  function discard(entryId: string) {
    return store.commitQueueUpdate((queue) => discardEntry(queue, entryId));
  }

  function waitForOutcome(entryId: string) {
    return new Promise<void>((resolve) => {
      const timer = setTimeout(stopWaiting, OUTCOME_TIMEOUT_MS);
      const unsubscribe = store.subscribe(checkState);
      function stopWaiting() {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
      function checkState(state: UserState) {
        const entry = findEntry(state, entryId);
        if (!entry || entry.rejection || isOffline(state)) stopWaiting();
      }
      checkState(store.getState());
    });
  }

  return {
    /** Resolves once all `operations` are stored and visible. Sending happens afterwards. */
    enqueue(...operations: Operation[]) {
      return store.commitQueueUpdate((queue) =>
        operations.map(createEntry).reduce(appendEntry, queue),
      );
    },

    /**
     * Enqueues `operation` and, when online, waits for the server's response. A rejection is thrown
     * and leaves the queue, because the calling form shows it.
     */
    async submit(operation: Operation): Promise<WriteOutcome> {
      const entry = createEntry(operation);
      await store.commitQueueUpdate((queue) => appendEntry(queue, entry));
      await waitForOutcome(entry.id);

      const remaining = findEntry(store.getState(), entry.id);
      if (!remaining) return 'saved';
      if (!remaining.rejection) return 'queued';
      await discard(entry.id);
      throw new AppError(remaining.rejection.code, { field: remaining.rejection.field });
    },

    discard,

    retry(entryId: string) {
      return store.commitQueueUpdate((queue) => setRejection(queue, entryId, null));
    },
  };
}
