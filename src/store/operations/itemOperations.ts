import * as itemsApi from '@/api/items';
import type { Item, ItemPatch, ItemStatus, NewItem } from '@/api/types';

import { containsId, replaceItem, type UserData } from '../userData';
import { defineOperation, getFieldKeys } from './operationDefinition';

export const itemOperations = {
  createItem: defineOperation<{ itemId: string; fields: Omit<NewItem, 'id'>; createdAt: string }>({
    getTargetKeys: ({ itemId }) => [`items/${itemId}`],
    apply(data, { itemId, fields, createdAt }) {
      if (containsId(data.items, itemId)) return data;
      const item = buildItem({ id: itemId, ...fields }, data.account.id, createdAt);
      return { ...data, items: [...data.items, item] };
    },
    send: ({ api }, { itemId, fields }) => itemsApi.createItem(api, { id: itemId, ...fields }),
    collections: ['items'],
    isCreation: true,
  }),

  updateItem: defineOperation<{ itemId: string; patch: ItemPatch }>({
    getTargetKeys: ({ itemId, patch }) => getFieldKeys(`items/${itemId}`, patch),
    apply: (data, { itemId, patch }) =>
      replaceItem(data, itemId, (item) => ({ ...item, ...patch })),
    send: ({ api }, { itemId, patch }) => itemsApi.updateItem(api, itemId, patch),
    collections: ['items'],
  }),

  setItemStatus: defineOperation<{ itemId: string; status: ItemStatus; changedAt: string }>({
    getTargetKeys: ({ itemId }) => [`items/${itemId}/status`],
    // A new loss report resets these two fields.
    getRelatedKeys: ({ itemId }) => [
      `items/${itemId}/lostNote`,
      `items/${itemId}/lastKnownLocation`,
    ],
    apply: (data, { itemId, status, changedAt }) =>
      replaceItem(data, itemId, (item) =>
        status === 'lost' && item.status !== 'lost'
          ? { ...item, status, lostAt: changedAt, lostNote: null, lastKnownLocation: null }
          : { ...item, status },
      ),
    send: ({ api }, { itemId, status, changedAt }) =>
      itemsApi.setItemStatus(api, itemId, { status, changedAt }),
    collections: ['items'],
  }),

  deleteItem: defineOperation<{ itemId: string }>({
    getTargetKeys: ({ itemId }) => [`items/${itemId}`],
    apply: (data, { itemId }) => removeItem(data, itemId),
    send: ({ api }, { itemId }) => itemsApi.deleteItem(api, itemId),
    collections: ['items', 'scans', 'flights', 'tracker'],
  }),
};

function buildItem(fields: NewItem, ownerId: string, createdAt: string): Item {
  return {
    id: fields.id,
    ownerId,
    name: fields.name,
    type: fields.type,
    colour: fields.colour ?? null,
    receiptNumber: fields.receiptNumber ?? null,
    photoId: null,
    photoUrl: null,
    brand: null,
    contents: null,
    idTagCode: null,
    status: 'normal',
    lostNote: null,
    lastKnownLocation: null,
    lostAt: null,
    lastScanAt: null,
    claim: null,
    createdAt,
    updatedAt: createdAt,
  };
}

function removeItem(data: UserData, itemId: string): UserData {
  const { tracker, assignments } = data.tracker;
  return {
    ...data,
    items: data.items.filter((item) => item.id !== itemId),
    scans: { ...data.scans, scans: data.scans.scans.filter((scan) => scan.itemId !== itemId) },
    flights: data.flights.map((flight) => ({
      ...flight,
      itemIds: flight.itemIds.filter((id) => id !== itemId),
    })),
    tracker: {
      tracker: tracker?.currentItemId === itemId ? { ...tracker, currentItemId: null } : tracker,
      assignments: assignments.filter((assignment) => assignment.itemId !== itemId),
    },
  };
}
