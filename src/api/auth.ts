import type { ApiClient } from './client';
import type { Schemas } from './types';

export type Credentials = Schemas['SignInRequest'];

export function getServiceInfo(api: ApiClient) {
  return api.request((http) => http.GET('/service'));
}

export function signUp(api: ApiClient, body: Schemas['SignUpRequest']) {
  return api.request((http) => http.POST('/auth/sign-up', { body }));
}

export function signIn(api: ApiClient, body: Credentials) {
  return api.request((http) => http.POST('/auth/sign-in', { body }));
}

export function signInWithApple(api: ApiClient, body: Schemas['AppleSignInRequest']) {
  return api.request((http) => http.POST('/auth/apple', { body }));
}

export function signOut(api: ApiClient) {
  return api.request((http) => http.POST('/auth/sign-out'));
}

export function requestPasswordReset(api: ApiClient, email: string) {
  return api.request((http) => http.POST('/auth/password-reset', { body: { email } }));
}

export function confirmPasswordReset(api: ApiClient, body: Schemas['PasswordResetConfirmation']) {
  return api.request((http) => http.POST('/auth/password-reset/confirm', { body }));
}
