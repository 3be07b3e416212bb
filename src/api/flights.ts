import { ignoreNotFound, type ApiClient } from './client';
import type { NewFlight } from './types';

export function lookUpFlight(api: ApiClient, query: { flightIata: string; date: string }) {
  return api.request((http) => http.GET('/flight-legs', { params: { query } }));
}

export async function listFlights(api: ApiClient) {
  const { flights } = await api.request((http) => http.GET('/flights'));
  return flights;
}

/** Makes the server read the flight source again for flights within 24 hours of departure. */
export function refreshFlights(api: ApiClient) {
  return api.request((http) => http.POST('/flights/refresh'));
}

export function createFlight(api: ApiClient, body: NewFlight) {
  return api.request((http) => http.POST('/flights', { body }));
}

export function deleteFlight(api: ApiClient, id: string) {
  return ignoreNotFound(
    api.request((http) => http.DELETE('/flights/{id}', { params: { path: { id } } })),
  );
}

export function linkFlightItem(api: ApiClient, id: string, itemId: string) {
  return api.request((http) =>
    http.PUT('/flights/{id}/items/{itemId}', { params: { path: { id, itemId } } }),
  );
}

export function unlinkFlightItem(api: ApiClient, id: string, itemId: string) {
  return ignoreNotFound(
    api.request((http) =>
      http.DELETE('/flights/{id}/items/{itemId}', { params: { path: { id, itemId } } }),
    ),
  );
}
