import type { ApiClient } from './client';
import type { AccountPatch, Schemas } from './types';

const EXPORT_TIMEOUT_MS = 120_000;

export function getAccount(api: ApiClient) {
  return api.request((http) => http.GET('/account'));
}

export function updateAccount(api: ApiClient, body: AccountPatch) {
  return api.request((http) => http.PATCH('/account', { body }));
}

export function deleteAccount(api: ApiClient) {
  return api.request((http) => http.DELETE('/account'));
}

export function exportAccount(api: ApiClient) {
  return api.request((http) => http.GET('/account/export'), EXPORT_TIMEOUT_MS);
}

export function changePassword(api: ApiClient, body: Schemas['PasswordChange']) {
  return api.request((http) => http.PUT('/account/password', { body }));
}

export function requestAlertEmail(api: ApiClient, email: string) {
  return api.request((http) => http.POST('/account/alert-email', { body: { email } }));
}

export function confirmAlertEmail(api: ApiClient, code: string) {
  return api.request((http) => http.POST('/account/alert-email/confirm', { body: { code } }));
}

export function removeAlertEmail(api: ApiClient) {
  return api.request((http) => http.DELETE('/account/alert-email'));
}

export function savePushToken(api: ApiClient, body: Schemas['PushTokenRegistration']) {
  return api.request((http) => http.PUT('/account/push-token', { body }));
}

export function deletePushToken(api: ApiClient) {
  return api.request((http) => http.DELETE('/account/push-token'));
}
