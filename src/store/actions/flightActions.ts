import * as flightsApi from '@/api/flights';
import type { NewFlight } from '@/api/types';

import type { Operation } from '../operations';
import type { ActionContext } from './actionContext';

export function createFlightActions({ api, queue, synchronizer, createId }: ActionContext) {
  const createLink = (flightId: string, itemId: string): Operation => ({
    type: 'linkFlightItem',
    payload: { flightId, itemId },
  });

  return {
    /** Needs a connection. */
    lookUpFlight: (flightIata: string, date: string) =>
      flightsApi.lookUpFlight(api, { flightIata, date }),

    /** Needs a connection. */
    async refreshFlights() {
      await flightsApi.refreshFlights(api);
      await synchronizer.fetchCollections(['flights']);
    },

    /** Resolves with the new flight's id. */
    async createFlight({ itemIds, ...fields }: Omit<NewFlight, 'id'>) {
      const flightId = createId();
      await queue.enqueue(
        { type: 'createFlight', payload: { flightId, fields } },
        ...itemIds.map((itemId) => createLink(flightId, itemId)),
      );
      return flightId;
    },

    deleteFlight: (flightId: string) =>
      queue.enqueue({ type: 'deleteFlight', payload: { flightId } }),

    linkFlightItem: (flightId: string, itemId: string) =>
      queue.enqueue(createLink(flightId, itemId)),

    unlinkFlightItem: (flightId: string, itemId: string) =>
      queue.enqueue({ type: 'unlinkFlightItem', payload: { flightId, itemId } }),
  };
}
