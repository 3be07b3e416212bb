import { ignoreNotFound, type ApiClient } from './client';
import type { ClaimPatch, NewClaim } from './types';

export function openClaim(api: ApiClient, id: string, body: NewClaim) {
  return api.request((http) => http.PUT('/items/{id}/claim', { params: { path: { id } }, body }));
}

export function updateClaim(api: ApiClient, id: string, body: ClaimPatch) {
  return api.request((http) => http.PATCH('/items/{id}/claim', { params: { path: { id } }, body }));
}

export function closeClaim(api: ApiClient, id: string) {
  return ignoreNotFound(
    api.request((http) => http.DELETE('/items/{id}/claim', { params: { path: { id } } })),
  );
}
