import { isTransientError, toAppError } from '@/api/appError';
import { signOut } from '@/api/auth';
import { createApiClient } from '@/api/client';
import { coalesceCalls, createMutex } from '@/utils/concurrency';

import { getBackoffDelayMs } from '../backoff';
import type { StoreEnvironment } from '../environment';
import { readValue, writeValue } from '../storage/versionedValue';

const STORAGE_KEY = 'sessions';
/** Secure storage holds about 2 kB per value. A token dropped from the list still expires. */
const MAX_UNREVOKED_TOKEN_COUNT = 4;

interface StoredSession {
  userId: string;
  token: string;
  isExpired: boolean;
}

interface StoredTokens {
  current: StoredSession | null;
  /** Sessions that ended on this device and that the server has not revoked yet. */
  unrevokedTokens: string[];
}

/** The session tokens in secure storage, and the delivery of sign-outs made offline. */
export function createSessionTokens(environment: StoreEnvironment) {
  const { tokenStorage, crashReporter } = environment;
  const runExclusively = createMutex();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function readTokens(): Promise<StoredTokens> {
    const tokens = await readValue<StoredTokens>(tokenStorage, STORAGE_KEY).catch(
      (error: unknown) => {
        crashReporter.recordError(error);
        return null;
      },
    );
    return tokens ?? { current: null, unrevokedTokens: [] };
  }

  function updateTokens(update: (tokens: StoredTokens) => StoredTokens) {
    return runExclusively(async () =>
      writeValue(tokenStorage, STORAGE_KEY, update(await readTokens())),
    );
  }

  async function revokeToken(token: string) {
    const error = await signOut(createApiClient(environment, { token })).then(
      () => null,
      toAppError,
    );
    if (error && isTransientError(error)) throw error;
    await updateTokens((tokens) => ({
      ...tokens,
      unrevokedTokens: tokens.unrevokedTokens.filter((other) => other !== token),
    }));
  }

  const revokeEndedSessions = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    try {
      await Promise.all((await readTokens()).unrevokedTokens.map(revokeToken));
      failureCount = 0;
    } catch {
      failureCount += 1;
      retryTimer = setTimeout(revokeEndedSessions, getBackoffDelayMs(failureCount));
    }
  });

  return {
    revokeEndedSessions,
    cancelRetry: () => clearTimeout(retryTimer),
    readCurrentSession: async () => (await readTokens()).current,

    /** Stores `next`, and has the server revoke the session that it replaces. */
    async replaceCurrentSession(next: StoredSession | null) {
      await updateTokens(({ current, unrevokedTokens }) => ({
        current: next,
        unrevokedTokens: (current ? [...unrevokedTokens, current.token] : unrevokedTokens).slice(
          -MAX_UNREVOKED_TOKEN_COUNT,
        ),
      }));
      void revokeEndedSessions();
    },

    /** An expired session is not revoked, because its push token must keep receiving alerts. */
    markCurrentSessionExpired: () =>
      updateTokens((tokens) => ({
        ...tokens,
        current: tokens.current && { ...tokens.current, isExpired: true },
      })),
  };
}
