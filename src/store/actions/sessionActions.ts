import { deleteAccount } from '@/api/account';
import { getErrorCode } from '@/api/appError';
import * as authApi from '@/api/auth';
import type { ApiClient } from '@/api/client';
import type { Language } from '@/api/types';
import type { AppleCredential } from '@/services/appleSignIn/appleSignInService';

import type { AppStateStore } from '../appState';
import type { SessionManager } from '../session/sessionManager';

/** All of these need a connection, except `signOut`. */
export function createSessionActions(
  store: AppStateStore,
  api: ApiClient,
  { beginSession, endSession }: SessionManager,
) {
  return {
    signIn: (credentials: authApi.Credentials) =>
      authApi.signIn(api, credentials).then(beginSession),

    signUp: (credentials: authApi.Credentials, language: Language) =>
      authApi.signUp(api, { ...credentials, language }).then(beginSession),

    signInWithApple: (credential: AppleCredential, language: Language) =>
      authApi.signInWithApple(api, { ...credential, language }).then(beginSession),

    requestPasswordReset: (email: string) => authApi.requestPasswordReset(api, email),

    confirmPasswordReset: (values: authApi.Credentials & { code: string }) =>
      authApi.confirmPasswordReset(api, values).then(beginSession),

    /** Pending operations are lost, so the caller warns about them first. */
    signOut: () => endSession(null),

    async deleteAccount() {
      const { userSession } = store.getState();
      if (!userSession) return;
      try {
        await deleteAccount(userSession.api);
      } catch (error) {
        // An earlier attempt succeeded, and its response was lost.
        if (getErrorCode(error) !== 'account_deleted') throw error;
      }
      await endSession('account_deleted');
    },
  };
}
