import type { AppError } from '@/api/appError';
import type { AuthSession } from '@/api/types';
import { createMutex } from '@/utils/concurrency';

import type { AppStateStore, SignOutReason } from '../appState';
import type { StoreEnvironment } from '../environment';
import { createUserStorage, type UserStorage } from '../storage/userStorage';
import { createSessionTokens } from './sessionTokens';
import { createUserSession, type UserSession } from './userSession';

export type SessionManager = ReturnType<typeof createSessionManager>;

/** Moves the app between signed in and signed out, and decides what each transition erases. */
export function createSessionManager(store: AppStateStore, environment: StoreEnvironment) {
  const { crashReporter } = environment;
  const tokens = createSessionTokens(environment);
  const runTransition = createMutex();

  async function openSession({ token, user }: AuthSession, storage: UserStorage) {
    const storedState = await storage.readState(user);
    const userSession: UserSession = createUserSession({
      environment,
      token,
      storage,
      storedState,
      onSessionError: (error) => handleSessionError(userSession, error),
    });
    store.setState({ status: 'signedIn', signOutReason: null, userSession });
    userSession.start();
  }

  function handleSessionError(userSession: UserSession, { code }: AppError) {
    userSession.stop();
    const transition = code === 'account_deleted' ? endSession(code) : expireSession();
    transition.catch(crashReporter.recordError);
  }

  /** Keeps the cache and the queue for the same user's next sign-in. */
  function expireSession() {
    return runTransition(async () => {
      if (store.getState().status !== 'signedIn') return;
      store.setState({ status: 'signedOut', signOutReason: 'session_expired' });
      await tokens.markCurrentSessionExpired();
    });
  }

  /** Erases the user's data from the device. It works offline. */
  function endSession(signOutReason: SignOutReason | null) {
    return runTransition(async () => {
      const { status, userSession } = store.getState();
      if (status !== 'signedIn' || !userSession) return;
      userSession.stop();
      const results = await Promise.allSettled([
        tokens.replaceCurrentSession(null),
        userSession.storage.erase(),
        environment.photoStore.deleteUserPhotos(userSession.store.getState().view.account.id),
        environment.documents.deleteAllDocuments(),
        environment.reminders.cancelAll(),
      ]);
      results.forEach(
        (result) => result.status === 'rejected' && crashReporter.recordError(result.reason),
      );
      // This needs the network. Revoking the session removes the token on the server in any case.
      environment.pushDevice.deleteToken().catch(() => {});
      store.setState({ status: 'signedOut', signOutReason });
    });
  }

  return {
    endSession,
    revokeEndedSessions: tokens.revokeEndedSessions,

    /** The status leaves `restoring` only after `prerequisite`, so that the first screen has it. */
    restoreSession: (prerequisite: Promise<void>) =>
      runTransition(async () => {
        await prerequisite;
        const current = await tokens.readCurrentSession();
        if (!current) return store.setState({ status: 'signedOut' });
        const storage = createUserStorage(environment.storage, current.userId);
        const user = await storage.readAccount();
        // iOS keeps the keychain when the app is uninstalled, so a token can outlive its cache.
        if (!user) return store.setState({ status: 'signedOut' });
        if (current.isExpired)
          return store.setState({ status: 'signedOut', signOutReason: 'session_expired' });
        await openSession({ token: current.token, user }, storage);
      }),

    beginSession: ({ token, user }: AuthSession) =>
      runTransition(async () => {
        store.getState().userSession?.stop();
        const storage = createUserStorage(environment.storage, user.id);
        await storage.write('account', user);
        await tokens.replaceCurrentSession({ userId: user.id, token, isExpired: false });
        await openSession({ token, user }, storage);
      }),

    stop: () =>
      runTransition(async () => {
        store.getState().userSession?.stop();
        tokens.cancelRetry();
      }),
  };
}
