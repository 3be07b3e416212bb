import { ignoreNotFound, type ApiClient } from './client';

export function linkTag(api: ApiClient, id: string, tagCode: string) {
  return api.request((http) =>
    http.PUT('/api/v1/items/{id}/tag', { params: { path: { id } }, body: { tagCode } }),
  );
}

export function unlinkTag(api: ApiClient, id: string) {
  return ignoreNotFound(
    api.request((http) => http.DELETE('/api/v1/items/{id}/tag', { params: { path: { id } } })),
  );
}

export function issueTagCode(api: ApiClient) {
  return api.request((http) => http.POST('/api/v1/tag-codes'));
}
