import { issueTagCode } from '@/api/tags';
import type { ClaimPatch, ItemPatch, ItemStatus, NewClaim, NewItem } from '@/api/types';

import { getChangedFields, getTimestamp, type ActionContext } from './actionContext';

export function createItemActions({ api, store, queue, photoCache, createId }: ActionContext) {
  const findItem = (itemId: string) => store.getState().view.items.find(({ id }) => id === itemId);

  return {
    /** Resolves with the new item's id. */
    async createItem({ name, type, colour, receiptNumber }: Omit<NewItem, 'id'>) {
      const itemId = createId();
      const fields = { name, type, colour, receiptNumber };
      await queue.enqueue({
        type: 'createItem',
        payload: { itemId, fields, createdAt: getTimestamp() },
      });
      return itemId;
    },

    async updateItem(itemId: string, values: ItemPatch) {
      const patch = getChangedFields(findItem(itemId), values);
      if (patch) await queue.enqueue({ type: 'updateItem', payload: { itemId, patch } });
    },

    setItemStatus: (itemId: string, status: ItemStatus) =>
      queue.enqueue({
        type: 'setItemStatus',
        payload: { itemId, status, changedAt: getTimestamp() },
      }),

    deleteItem: (itemId: string) => queue.enqueue({ type: 'deleteItem', payload: { itemId } }),

    /** Online, it waits for the server and throws its rejection, such as `tag_claimed`. */
    linkTag: (itemId: string, tagCode: string) =>
      queue.submit({ type: 'linkTag', payload: { itemId, tagCode } }),

    unlinkTag: (itemId: string) => queue.enqueue({ type: 'unlinkTag', payload: { itemId } }),

    /** Needs a connection. */
    issueTagCode: () => issueTagCode(api),

    setPhoto: (itemId: string, pickedUri: string) =>
      photoCache.importPhoto(pickedUri, (photoId) =>
        queue.enqueue({ type: 'setPhoto', payload: { itemId, photoId } }),
      ),

    removePhoto: (itemId: string) => queue.enqueue({ type: 'removePhoto', payload: { itemId } }),

    readPhotoDataUri: photoCache.readDataUri,

    openClaim: (itemId: string, fields: NewClaim) =>
      queue.enqueue({ type: 'openClaim', payload: { itemId, fields, createdAt: getTimestamp() } }),

    async updateClaim(itemId: string, values: ClaimPatch) {
      const patch = getChangedFields(findItem(itemId)?.claim, values);
      if (patch) await queue.enqueue({ type: 'updateClaim', payload: { itemId, patch } });
    },

    closeClaim: (itemId: string) => queue.enqueue({ type: 'closeClaim', payload: { itemId } }),
  };
}
