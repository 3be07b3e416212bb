import { AppError } from '@/api/appError';
import type { ApiClient } from '@/api/client';
import { downloadPhoto } from '@/api/photos';
import { coalesceCalls } from '@/utils/concurrency';

import type { StoreEnvironment } from '../environment';
import { isOffline, type UserState, type UserStore } from '../userStore';

export type PhotoCache = ReturnType<typeof createPhotoCache>;

/** Keeps a local file for every item's photo, so that photos are visible offline. */
export function createPhotoCache(
  store: UserStore,
  api: ApiClient,
  { photoStore, crashReporter, createId }: StoreEnvironment,
  signal: AbortSignal,
) {
  const userId = store.getState().snapshot.account.id;
  const importingPhotoIds = new Set<string>();

  async function publishUri(photoId: string) {
    const uri = await photoStore.getUri({ userId, photoId });
    if (uri) store.setState(({ photoUris }) => ({ photoUris: { ...photoUris, [photoId]: uri } }));
  }

  async function scanLocalFiles() {
    for (const photoId of await photoStore.listPhotoIds(userId)) {
      if (signal.aborted) return;
      const state = store.getState();
      if (importingPhotoIds.has(photoId) || isPhotoReferenced(state, photoId)) {
        if (!state.photoUris[photoId]) await publishUri(photoId);
      } else if (state.isQueueLoaded) {
        await photoStore.deletePhoto({ userId, photoId });
      }
    }
  }

  async function downloadMissingFiles() {
    for (const { id, photoId } of store.getState().snapshot.items) {
      const state = store.getState();
      if (signal.aborted || isOffline(state)) return;
      if (!photoId || state.photoUris[photoId]) continue;
      // A failed download is tried again at the next refresh.
      const bytes = await downloadPhoto(api, id, photoId).catch(() => null);
      if (!bytes || signal.aborted) continue;
      await photoStore.saveDownloadedPhoto({ userId, photoId }, bytes);
      await publishUri(photoId);
    }
  }

  const update = coalesceCalls(async () => {
    try {
      await scanLocalFiles();
      await downloadMissingFiles();
    } catch (error) {
      crashReporter.recordError(error);
    }
  });

  store.subscribe((state, previous) => {
    if (state.snapshot.items !== previous.snapshot.items) void update();
  });

  return {
    update,
    readBlob: (photoId: string) => photoStore.readBlob({ userId, photoId }),
    readDataUri: (photoId: string) => photoStore.readDataUri({ userId, photoId }),

    /** Stores a picked photo, and protects it from clean-up until `enqueue` has referenced it. */
    async importPhoto(pickedUri: string, enqueue: (photoId: string) => Promise<void>) {
      const photoId = createId();
      importingPhotoIds.add(photoId);
      try {
        await photoStore.savePickedPhoto({ userId, photoId }, pickedUri).catch((cause: unknown) => {
          throw new AppError('storage_failed', { cause });
        });
        await publishUri(photoId);
        await enqueue(photoId);
      } finally {
        importingPhotoIds.delete(photoId);
      }
    },
  };
}

function isPhotoReferenced({ snapshot, queue }: UserState, photoId: string): boolean {
  return (
    snapshot.items.some((item) => item.photoId === photoId) ||
    queue.some(
      ({ operation }) => operation.type === 'setPhoto' && operation.payload.photoId === photoId,
    )
  );
}
