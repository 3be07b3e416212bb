import * as flightsApi from '@/api/flights';
import type { NewFlight } from '@/api/types';

import { containsId, replaceById, type UserData } from '../userData';
import { defineOperation } from './operationDefinition';

interface FlightItemLink {
  flightId: string;
  itemId: string;
}

const linkKeys = {
  getTargetKeys: ({ flightId, itemId }: FlightItemLink) => [`flights/${flightId}/items/${itemId}`],
  getRelatedKeys: ({ flightId, itemId }: FlightItemLink) => [`items/${itemId}/flights/${flightId}`],
};

export const flightOperations = {
  // Items are linked by separate operations, so that the flight does not depend on them.
  createFlight: defineOperation<{ flightId: string; fields: Omit<NewFlight, 'id' | 'itemIds'> }>({
    getTargetKeys: ({ flightId }) => [`flights/${flightId}`],
    apply(data, { flightId, fields: { leg, ...fields } }) {
      if (containsId(data.flights, flightId)) return data;
      const flight = { ...leg, ...fields, id: flightId, ownerId: data.account.id, itemIds: [] };
      return { ...data, flights: [...data.flights, flight] };
    },
    send: ({ api }, { flightId, fields }) =>
      flightsApi.createFlight(api, { ...fields, id: flightId, itemIds: [] }),
    collections: ['flights'],
    isCreation: true,
  }),

  deleteFlight: defineOperation<{ flightId: string }>({
    getTargetKeys: ({ flightId }) => [`flights/${flightId}`],
    apply: (data, { flightId }) => ({
      ...data,
      flights: data.flights.filter((flight) => flight.id !== flightId),
      items: data.items.map((item) =>
        item.claim?.flightId === flightId
          ? { ...item, claim: { ...item.claim, flightId: null } }
          : item,
      ),
    }),
    send: ({ api }, { flightId }) => flightsApi.deleteFlight(api, flightId),
    collections: ['flights', 'items'],
  }),

  linkFlightItem: defineOperation<FlightItemLink>({
    ...linkKeys,
    apply(data, { flightId, itemId }) {
      if (!containsId(data.items, itemId)) return data;
      return replaceItemIds(data, flightId, (ids) =>
        ids.includes(itemId) ? ids : [...ids, itemId],
      );
    },
    send: ({ api }, { flightId, itemId }) => flightsApi.linkFlightItem(api, flightId, itemId),
    collections: ['flights'],
  }),

  unlinkFlightItem: defineOperation<FlightItemLink>({
    ...linkKeys,
    apply: (data, { flightId, itemId }) =>
      replaceItemIds(data, flightId, (ids) => ids.filter((id) => id !== itemId)),
    send: ({ api }, { flightId, itemId }) => flightsApi.unlinkFlightItem(api, flightId, itemId),
    collections: ['flights'],
  }),
};

function replaceItemIds(
  data: UserData,
  flightId: string,
  update: (ids: string[]) => string[],
): UserData {
  const flights = replaceById(data.flights, flightId, (flight) => ({
    ...flight,
    itemIds: update(flight.itemIds),
  }));
  return { ...data, flights };
}
