import { getTimestamp, type ActionContext } from './actionContext';

export function createTrackerActions({ store, queue, createId }: ActionContext) {
  const getTracker = () => store.getState().view.tracker.tracker;

  return {
    /** Registers the account's tracker, or corrects its serial. */
    saveTracker(serial: string) {
      const trackerId = getTracker()?.id ?? createId();
      return queue.enqueue({
        type: 'saveTracker',
        payload: { trackerId, serial, changedAt: getTimestamp() },
      });
    },

    removeTracker: () => queue.enqueue({ type: 'removeTracker', payload: {} }),

    async assignTracker(itemId: string) {
      if (getTracker()?.currentItemId === itemId) return;
      await queue.enqueue({
        type: 'assignTracker',
        payload: { assignmentId: createId(), itemId, from: getTimestamp() },
      });
    },
  };
}
