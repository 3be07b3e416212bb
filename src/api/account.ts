import type { PushToken } from '@/services/push/pushDevice';

import type { ApiClient } from './client';
import type { AccountPatch } from './types';

const EXPORT_TIMEOUT_MS = 120_000;

export function getAccount(api: ApiClient) {
  return api.request((http) => http.GET('/api/v1/account'));
}

export function updateAccount(api: ApiClient, body: AccountPatch) {
  return api.request((http) => http.PATCH('/api/v1/account', { body }));
}

export function deleteAccount(api: ApiClient) {
  return api.request((http) => http.DELETE('/api/v1/account'));
}

export function exportAccount(api: ApiClient) {
  return api.request((http) => http.GET('/api/v1/account/export'), EXPORT_TIMEOUT_MS);
}

export function changePassword(
  api: ApiClient,
  body: { currentPassword: string; password: string },
) {
  return api.request((http) => http.PUT('/api/v1/account/password', { body }));
}

export function requestAlertEmail(api: ApiClient, email: string) {
  return api.request((http) => http.POST('/api/v1/account/alert-email', { body: { email } }));
}

export function confirmAlertEmail(api: ApiClient, code: string) {
  return api.request((http) =>
    http.POST('/api/v1/account/alert-email/confirm', { body: { code } }),
  );
}

export function removeAlertEmail(api: ApiClient) {
  return api.request((http) => http.DELETE('/api/v1/account/alert-email'));
}

export function savePushToken(api: ApiClient, body: PushToken) {
  return api.request((http) => http.PUT('/api/v1/account/push-token', { body }));
}

export function deletePushToken(api: ApiClient) {
  return api.request((http) => http.DELETE('/api/v1/account/push-token'));
}
