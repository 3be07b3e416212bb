import { ignoreNotFound, type ApiClient } from './client';
import type { ClaimPatch, NewClaim } from './types';

export function openClaim(api: ApiClient, id: string, body: NewClaim) {
  return api.request((http) =>
    http.PUT('/api/v1/items/{id}/claim', { params: { path: { id } }, body }),
  );
}

export function updateClaim(api: ApiClient, id: string, body: ClaimPatch) {
  return api.request((http) =>
    http.PATCH('/api/v1/items/{id}/claim', { params: { path: { id } }, body }),
  );
}

export function closeClaim(api: ApiClient, id: string) {
  return ignoreNotFound(
    api.request((http) => http.DELETE('/api/v1/items/{id}/claim', { params: { path: { id } } })),
  );
}
