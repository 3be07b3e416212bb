import * as claimsApi from '@/api/claims';
import type { ClaimPatch, NewClaim } from '@/api/types';

import { replaceItem } from '../userData';
import { defineOperation, getFieldKeys } from './operationDefinition';

export const claimOperations = {
  openClaim: defineOperation<{ itemId: string; fields: NewClaim; createdAt: string }>({
    getTargetKeys: ({ itemId }) => [`items/${itemId}/claim`],
    getRelatedKeys: ({ itemId, fields }) => getFlightKeys(itemId, fields.flightId),
    apply: (data, { itemId, fields, createdAt }) =>
      replaceItem(data, itemId, (item) => ({
        ...item,
        claim: item.claim ?? {
          arrivalDate: fields.arrivalDate,
          flightId: fields.flightId ?? null,
          fileReference: null,
          reportedOn: null,
          returnedOn: null,
          createdAt,
        },
      })),
    send: ({ api }, { itemId, fields }) => claimsApi.openClaim(api, itemId, fields),
    collections: ['items'],
    isCreation: true,
  }),

  updateClaim: defineOperation<{ itemId: string; patch: ClaimPatch }>({
    getTargetKeys: ({ itemId, patch }) => getFieldKeys(`items/${itemId}/claim`, patch),
    // The server checks the claim's dates against each other.
    getRelatedKeys: ({ itemId, patch }) => [
      `items/${itemId}/claim`,
      ...getFlightKeys(itemId, patch.flightId),
    ],
    apply: (data, { itemId, patch }) =>
      replaceItem(data, itemId, (item) => ({
        ...item,
        claim: item.claim && { ...item.claim, ...patch },
      })),
    send: ({ api }, { itemId, patch }) => claimsApi.updateClaim(api, itemId, patch),
    collections: ['items'],
  }),

  closeClaim: defineOperation<{ itemId: string }>({
    getTargetKeys: ({ itemId }) => [`items/${itemId}/claim`],
    apply: (data, { itemId }) => replaceItem(data, itemId, (item) => ({ ...item, claim: null })),
    send: ({ api }, { itemId }) => claimsApi.closeClaim(api, itemId),
    collections: ['items'],
  }),
};

function getFlightKeys(itemId: string, flightId: string | null | undefined): string[] {
  return flightId ? [`flights/${flightId}/claims/${itemId}`] : [];
}
