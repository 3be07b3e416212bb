import { ignoreNotFound, type ApiClient } from './client';
import type { Schemas } from './types';

export function getTracker(api: ApiClient) {
  return api.request((http) => http.GET('/tracker'));
}

export function saveTracker(api: ApiClient, body: Schemas['TrackerRegistration']) {
  return api.request((http) => http.PUT('/tracker', { body }));
}

export function removeTracker(api: ApiClient) {
  return ignoreNotFound(api.request((http) => http.DELETE('/tracker')));
}

export function assignTracker(api: ApiClient, body: Schemas['NewTrackerAssignment']) {
  return api.request((http) => http.POST('/tracker/assignments', { body }));
}
