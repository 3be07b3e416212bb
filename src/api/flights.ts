import { ignoreNotFound, type ApiClient } from './client';
import type { NewFlight } from './types';

export function lookUpFlight(api: ApiClient, query: { flightIata: string; date: string }) {
  return api.request((http) => http.GET('/api/v1/flight-legs', { params: { query } }));
}

export async function listFlights(api: ApiClient) {
  const { flights } = await api.request((http) => http.GET('/api/v1/flights'));
  return flights;
}

/** Makes the server read the flight source again for flights within 24 hours of departure. */
export function refreshFlights(api: ApiClient) {
  return api.request((http) => http.POST('/api/v1/flights/refresh'));
}

export function createFlight(api: ApiClient, body: NewFlight) {
  return api.request((http) => http.POST('/api/v1/flights', { body }));
}

export function deleteFlight(api: ApiClient, id: string) {
  return ignoreNotFound(
    api.request((http) => http.DELETE('/api/v1/flights/{id}', { params: { path: { id } } })),
  );
}

export function linkFlightItem(api: ApiClient, id: string, itemId: string) {
  return api.request((http) =>
    http.PUT('/api/v1/flights/{id}/items/{itemId}', { params: { path: { id, itemId } } }),
  );
}

export function unlinkFlightItem(api: ApiClient, id: string, itemId: string) {
  return ignoreNotFound(
    api.request((http) =>
      http.DELETE('/api/v1/flights/{id}/items/{itemId}', { params: { path: { id, itemId } } }),
    ),
  );
}
