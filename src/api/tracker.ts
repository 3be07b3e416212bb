import { ignoreNotFound, type ApiClient } from './client';

export function getTracker(api: ApiClient) {
  return api.request((http) => http.GET('/api/v1/tracker'));
}

export function saveTracker(api: ApiClient, body: { id: string; serial: string }) {
  return api.request((http) => http.PUT('/api/v1/tracker', { body }));
}

export function removeTracker(api: ApiClient) {
  return ignoreNotFound(api.request((http) => http.DELETE('/api/v1/tracker')));
}

export function assignTracker(api: ApiClient, body: { id: string; itemId: string; from: string }) {
  return api.request((http) => http.POST('/api/v1/tracker/assignments', { body }));
}
