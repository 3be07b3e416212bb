import type { ApiClient } from './client';
import type { Language } from './types';

export interface Credentials {
  email: string;
  password: string;
}

interface AppleSignIn {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
  displayName?: string;
  language?: Language;
}

export function getServiceInfo(api: ApiClient) {
  return api.request((http) => http.GET('/api/v1/service'));
}

export function signUp(api: ApiClient, body: Credentials & { language?: Language }) {
  return api.request((http) => http.POST('/api/v1/auth/sign-up', { body }));
}

export function signIn(api: ApiClient, body: Credentials) {
  return api.request((http) => http.POST('/api/v1/auth/sign-in', { body }));
}

export function signInWithApple(api: ApiClient, body: AppleSignIn) {
  return api.request((http) => http.POST('/api/v1/auth/apple', { body }));
}

export function signOut(api: ApiClient) {
  return api.request((http) => http.POST('/api/v1/auth/sign-out'));
}

export function requestPasswordReset(api: ApiClient, email: string) {
  return api.request((http) => http.POST('/api/v1/auth/password-reset', { body: { email } }));
}

export function confirmPasswordReset(api: ApiClient, body: Credentials & { code: string }) {
  return api.request((http) => http.POST('/api/v1/auth/password-reset/confirm', { body }));
}
