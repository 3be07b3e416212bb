import { AppError } from '@/api/appError';
import * as photosApi from '@/api/photos';

import { replaceItem } from '../userData';
import { defineOperation } from './operationDefinition';

export const photoOperations = {
  setPhoto: defineOperation<{ itemId: string; photoId: string }>({
    getTargetKeys: ({ itemId }) => [`items/${itemId}/photo`],
    apply: (data, { itemId, photoId }) =>
      replaceItem(data, itemId, (item) => ({ ...item, photoId })),
    async send({ api, readPhoto }, { itemId, photoId }) {
      const file = await readPhoto(photoId);
      if (!file) throw new AppError('photo_missing');
      return photosApi.uploadPhoto(api, itemId, photoId, file);
    },
    collections: ['items'],
    isUpload: true,
  }),

  removePhoto: defineOperation<{ itemId: string }>({
    getTargetKeys: ({ itemId }) => [`items/${itemId}/photo`],
    apply: (data, { itemId }) =>
      replaceItem(data, itemId, (item) => ({ ...item, photoId: null, photoUrl: null })),
    send: ({ api }, { itemId }) => photosApi.removePhoto(api, itemId),
    collections: ['items'],
  }),
};
