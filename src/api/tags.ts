import { ignoreNotFound, type ApiClient } from './client';

export function linkTag(api: ApiClient, id: string, tagCode: string) {
  return api.request((http) =>
    http.PUT('/items/{id}/tag', { params: { path: { id } }, body: { tagCode } }),
  );
}

export function unlinkTag(api: ApiClient, id: string) {
  return ignoreNotFound(
    api.request((http) => http.DELETE('/items/{id}/tag', { params: { path: { id } } })),
  );
}

export function issueTagCode(api: ApiClient) {
  return api.request((http) => http.POST('/tag-codes'));
}
