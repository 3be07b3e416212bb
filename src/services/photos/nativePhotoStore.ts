import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfExists, saveFile } from '../nativeFiles';
import type { PhotoKey, PhotoStore } from './photoStore';

const EXTENSION = '.jpg';

// The document directory, since the system may empty the cache before a pending photo is uploaded.
const getUserDirectory = (userId: string) => new Directory(Paths.document, 'photos-v1', userId);

const getPhotoFile = ({ userId, photoId }: PhotoKey) =>
  new File(getUserDirectory(userId), photoId + EXTENSION);

function findPhotoFile(key: PhotoKey): File | null {
  const file = getPhotoFile(key);
  return file.exists ? file : null;
}

export const nativePhotoStore: PhotoStore = {
  savePickedPhoto: (key, pickedUri) => saveFile(getPhotoFile(key), new File(pickedUri)),
  saveDownloadedPhoto: (key, bytes) => saveFile(getPhotoFile(key), bytes),
  getUri: async (key) => findPhotoFile(key)?.uri ?? null,
  // expo/fetch accepts a File as a multipart part.
  readBlob: async (key) => findPhotoFile(key),
  async readDataUri(key) {
    const file = findPhotoFile(key);
    return file && `data:image/jpeg;base64,${await file.base64()}`;
  },
  async listPhotoIds(userId) {
    const directory = getUserDirectory(userId);
    return directory.exists ? directory.list().map(({ name }) => name.replace(EXTENSION, '')) : [];
  },
  deletePhoto: async (key) => deleteIfExists(getPhotoFile(key)),
  deleteUserPhotos: async (userId) => deleteIfExists(getUserDirectory(userId)),
};
