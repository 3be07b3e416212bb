import { ignoreNotFound, type ApiClient } from './client';
import type { ItemPatch, NewItem, Schemas } from './types';

export async function listItems(api: ApiClient) {
  const { items } = await api.request((http) => http.GET('/items'));
  return items;
}

export function createItem(api: ApiClient, body: NewItem) {
  return api.request((http) => http.POST('/items', { body }));
}

export function updateItem(api: ApiClient, id: string, body: ItemPatch) {
  return api.request((http) => http.PATCH('/items/{id}', { params: { path: { id } }, body }));
}

export function deleteItem(api: ApiClient, id: string) {
  return ignoreNotFound(
    api.request((http) => http.DELETE('/items/{id}', { params: { path: { id } } })),
  );
}

export function setItemStatus(api: ApiClient, id: string, body: Schemas['StatusChange']) {
  return api.request((http) => http.PUT('/items/{id}/status', { params: { path: { id } }, body }));
}
