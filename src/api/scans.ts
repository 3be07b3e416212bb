import { ignoreNotFound, type ApiClient } from './client';
import type { NewMessage } from './types';

export const MAX_SCAN_PAGE_SIZE = 500;

export interface ScanFilter {
  itemId?: string;
  createdAfter?: string;
  hasLocation?: boolean;
}

interface ScanQuery extends ScanFilter {
  hasUnread?: boolean;
  cursor?: string;
  limit: number;
}

export function listScans(api: ApiClient, query: ScanQuery) {
  return api.request((http) => http.GET('/scans', { params: { query } }));
}

/** Resolves with null when the scan was deleted with its item. */
export function getScan(api: ApiClient, id: string) {
  return ignoreNotFound(
    api.request((http) => http.GET('/scans/{id}', { params: { path: { id } } })),
  );
}

export async function listMessages(api: ApiClient, id: string) {
  const { messages } = await api.request((http) =>
    http.GET('/scans/{id}/messages', { params: { path: { id } } }),
  );
  return messages;
}

export function sendMessage(api: ApiClient, id: string, body: NewMessage) {
  return api.request((http) =>
    http.POST('/scans/{id}/messages', { params: { path: { id } }, body }),
  );
}

export function markScanRead(api: ApiClient, id: string, readUntil: string) {
  return ignoreNotFound(
    api.request((http) =>
      http.PUT('/scans/{id}/read', { params: { path: { id } }, body: { readUntil } }),
    ),
  );
}

export function closeConversation(api: ApiClient, id: string) {
  return ignoreNotFound(
    api.request((http) => http.POST('/scans/{id}/close', { params: { path: { id } } })),
  );
}
