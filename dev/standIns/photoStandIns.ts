import type { PhotoPicker } from '@/services/photos/photoPicker';
import type { PhotoKey, PhotoStore } from '@/services/photos/photoStore';
import { shrinkPhoto } from '@/services/photos/shrinkPhoto';

import { useDeviceStore } from '../device/deviceStore';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const photoPickerStandIn: PhotoPicker = {
  async pickPhoto(source) {
    if (useDeviceStore.getState().deniedPhotoSource === source) {
      return { outcome: 'permissionDenied' };
    }
    const file = await chooseFile();
    return file ? shrinkPhoto(URL.createObjectURL(file)) : { outcome: 'cancelled' };
  },
};

const getCacheName = (userId: string) => `photos-${userId}`;
const openUserCache = (userId: string) => caches.open(getCacheName(userId));

async function writeBlob({ userId, photoId }: PhotoKey, blob: Blob): Promise<void> {
  await (await openUserCache(userId)).put(`/${photoId}`, new Response(blob));
}

async function readBlob({ userId, photoId }: PhotoKey): Promise<Blob | null> {
  const response = await caches.match(`/${photoId}`, { cacheName: getCacheName(userId) });
  return response?.blob() ?? null;
}

async function readDataUri(key: PhotoKey): Promise<string | null> {
  const blob = await readBlob(key);
  if (!blob) return null;
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps photos in the browser's Cache Storage, which survives a reload. */
export const photoStoreStandIn: PhotoStore = {
  savePickedPhoto: async (key, pickedUri) => writeBlob(key, await (await fetch(pickedUri)).blob()),
  saveDownloadedPhoto: (key, bytes) => writeBlob(key, new Blob([bytes], { type: 'image/jpeg' })),
  getUri: readDataUri,
  readBlob,
  readDataUri,
  async listPhotoIds(userId) {
    const requests = await (await openUserCache(userId)).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async deletePhoto({ userId, photoId }) {
    await (await openUserCache(userId)).delete(`/${photoId}`);
  },
  async deleteUserPhotos(userId) {
    await caches.delete(getCacheName(userId));
  },
};
