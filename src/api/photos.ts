import { ignoreNotFound, PHOTO_TIMEOUT_MS, type ApiClient } from './client';

export function uploadPhoto(api: ApiClient, id: string, photoId: string, file: Blob) {
  const form = new FormData();
  form.append('photoId', photoId);
  form.append('file', file);
  // The generated type describes the binary part as a string, so the serializer supplies the form.
  const options = {
    params: { path: { id } },
    body: { photoId, file: '' },
    bodySerializer: () => form,
  };
  return api.request((http) => http.PUT('/items/{id}/photo', options), PHOTO_TIMEOUT_MS);
}

export async function downloadPhoto(api: ApiClient, id: string, photoId: string) {
  const buffer = await api.request(
    (http) =>
      http.GET('/items/{id}/photos/{photoId}', {
        params: { path: { id, photoId } },
        parseAs: 'arrayBuffer',
      }),
    PHOTO_TIMEOUT_MS,
  );
  return new Uint8Array(buffer);
}

export function removePhoto(api: ApiClient, id: string) {
  return ignoreNotFound(
    api.request((http) => http.DELETE('/items/{id}/photo', { params: { path: { id } } })),
  );
}
