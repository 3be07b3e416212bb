import * as tagsApi from '@/api/tags';

import { containsId, replaceItem } from '../userData';
import { defineOperation } from './operationDefinition';

export const tagOperations = {
  linkTag: defineOperation<{ itemId: string; tagCode: string }>({
    getTargetKeys: ({ itemId }) => [`items/${itemId}/tag`],
    getRelatedKeys: ({ tagCode }) => [`tags/${tagCode}`],
    apply(data, { itemId, tagCode }) {
      if (!containsId(data.items, itemId)) return data;
      const items = data.items.map((item) => {
        if (item.id === itemId) return { ...item, idTagCode: tagCode };
        return item.idTagCode === tagCode ? { ...item, idTagCode: null } : item;
      });
      return { ...data, items };
    },
    send: ({ api }, { itemId, tagCode }) => tagsApi.linkTag(api, itemId, tagCode),
    collections: ['items'],
  }),

  unlinkTag: defineOperation<{ itemId: string }>({
    getTargetKeys: ({ itemId }) => [`items/${itemId}/tag`],
    apply: (data, { itemId }) =>
      replaceItem(data, itemId, (item) => ({ ...item, idTagCode: null })),
    send: ({ api }, { itemId }) => tagsApi.unlinkTag(api, itemId),
    collections: ['items'],
  }),
};
