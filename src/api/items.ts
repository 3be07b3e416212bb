import { ignoreNotFound, type ApiClient } from './client';
import type { ItemPatch, ItemStatus, NewItem } from './types';

export async function listItems(api: ApiClient) {
  const { items } = await api.request((http) => http.GET('/api/v1/items'));
  return items;
}

export function createItem(api: ApiClient, body: NewItem) {
  return api.request((http) => http.POST('/api/v1/items', { body }));
}

export function updateItem(api: ApiClient, id: string, body: ItemPatch) {
  return api.request((http) =>
    http.PATCH('/api/v1/items/{id}', { params: { path: { id } }, body }),
  );
}

export function deleteItem(api: ApiClient, id: string) {
  return ignoreNotFound(
    api.request((http) => http.DELETE('/api/v1/items/{id}', { params: { path: { id } } })),
  );
}

export function setItemStatus(
  api: ApiClient,
  id: string,
  body: { status: ItemStatus; changedAt: string },
) {
  return api.request((http) =>
    http.PUT('/api/v1/items/{id}/status', { params: { path: { id } }, body }),
  );
}
