import { File, Paths } from 'expo-file-system';

import { nativePhotoStore as store } from './nativePhotoStore';

// jest-expo replaces the file system's native module with one in memory.
jest.mock('expo-crypto', () => require('node:crypto'));

const key = { userId: 'user-1', photoId: 'photo-1' };
const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

afterEach(() => store.deleteUserPhotos(key.userId));

test('a picked photo outlives its temporary file', async () => {
  const pickedFile = new File(Paths.cache, 'picked.jpg');
  pickedFile.write(JPEG_BYTES);
  await store.savePickedPhoto(key, pickedFile.uri);
  pickedFile.delete();
  expect(await (await store.readBlob(key)).bytes()).toEqual(JPEG_BYTES);
});

test('stores photos in the document directory', async () => {
  await store.saveDownloadedPhoto(key, JPEG_BYTES);
  expect(await store.getUri(key)).toContain(Paths.document.uri);
});

test('encodes a photo as a JPEG data URI', async () => {
  await store.saveDownloadedPhoto(key, JPEG_BYTES);
  expect(await store.readDataUri(key)).toBe('data:image/jpeg;base64,/9j/');
});

test.each(['getUri', 'readBlob', 'readDataUri'])(
  '%s gives null for an absent photo',
  async (name) => {
    expect(await store[name](key)).toBeNull();
  },
);

test('saving a photo twice lists it once', async () => {
  await store.saveDownloadedPhoto(key, JPEG_BYTES);
  await store.saveDownloadedPhoto(key, JPEG_BYTES);
  expect(await store.listPhotoIds(key.userId)).toEqual(['photo-1']);
});

test('deleting a photo is idempotent', async () => {
  await store.saveDownloadedPhoto(key, JPEG_BYTES);
  await store.deletePhoto(key);
  await store.deletePhoto(key);
  expect(await store.listPhotoIds(key.userId)).toEqual([]);
});

test("deleting one user's photos keeps another's", async () => {
  await store.saveDownloadedPhoto(key, JPEG_BYTES);
  await store.saveDownloadedPhoto({ ...key, userId: 'user-2' }, JPEG_BYTES);
  await store.deleteUserPhotos('user-2');
  expect(await store.listPhotoIds('user-2')).toEqual([]);
  expect(await store.listPhotoIds('user-1')).toEqual(['photo-1']);
});
