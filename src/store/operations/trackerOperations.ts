import * as trackerApi from '@/api/tracker';

import { containsId } from '../userData';
import { defineOperation } from './operationDefinition';

export const trackerOperations = {
  saveTracker: defineOperation<{ trackerId: string; serial: string; changedAt: string }>({
    getTargetKeys: () => ['tracker/serial'],
    getRelatedKeys: () => ['tracker'],
    apply(data, { trackerId, serial, changedAt }) {
      const tracker = data.tracker.tracker ?? {
        id: trackerId,
        ownerId: data.account.id,
        currentItemId: null,
      };
      return {
        ...data,
        tracker: { ...data.tracker, tracker: { ...tracker, serial, updatedAt: changedAt } },
      };
    },
    send: ({ api }, { trackerId, serial }) =>
      trackerApi.saveTracker(api, { id: trackerId, serial }),
    collections: ['tracker'],
  }),

  removeTracker: defineOperation<Record<string, never>>({
    getTargetKeys: () => ['tracker'],
    apply: (data) => ({ ...data, tracker: { tracker: null, assignments: [] } }),
    send: ({ api }) => trackerApi.removeTracker(api),
    collections: ['tracker'],
  }),

  assignTracker: defineOperation<{ assignmentId: string; itemId: string; from: string }>({
    getTargetKeys: () => ['tracker/assignment'],
    getRelatedKeys: ({ itemId }) => [`items/${itemId}/tracker`],
    apply(data, { assignmentId, itemId, from }) {
      const { tracker, assignments } = data.tracker;
      if (!tracker || !containsId(data.items, itemId) || containsId(assignments, assignmentId)) {
        return data;
      }
      return {
        ...data,
        tracker: {
          tracker: { ...tracker, currentItemId: itemId, updatedAt: from },
          assignments: [
            { id: assignmentId, trackerId: tracker.id, itemId, from, to: null },
            ...assignments.map((assignment) => ({ ...assignment, to: assignment.to ?? from })),
          ],
        },
      };
    },
    send: ({ api }, { assignmentId, itemId, from }) =>
      trackerApi.assignTracker(api, { id: assignmentId, itemId, from }),
    collections: ['tracker'],
  }),
};
