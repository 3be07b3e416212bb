import { isConnectionError, isSessionError, type AppError } from '@/api/appError';
import { createApiClient } from '@/api/client';

import { createAccountActions } from '../actions/accountActions';
import { createFlightActions } from '../actions/flightActions';
import { createItemActions } from '../actions/itemActions';
import { createScanActions } from '../actions/scanActions';
import { createTrackerActions } from '../actions/trackerActions';
import type { StoreEnvironment } from '../environment';
import { createQueueSender } from '../queue/queueSender';
import { createWriteQueue } from '../queue/writeQueue';
import type { StoredUserState, UserStorage } from '../storage/userStorage';
import { createLiveUpdates } from '../sync/liveUpdates';
import { createPhotoCache } from '../sync/photoCache';
import { createPushRegistration } from '../sync/pushRegistration';
import { createSynchronizer } from '../sync/synchronizer';
import { COLLECTIONS } from '../userData';
import { createUserStore } from '../userStore';

interface UserSessionOptions {
  environment: StoreEnvironment;
  token: string;
  storage: UserStorage;
  storedState: StoredUserState;
  /** The server responded 401. */
  onSessionError(error: AppError): void;
}

export type UserSession = ReturnType<typeof createUserSession>;

/** Connects the parts that serve one signed-in user. It starts once and cannot restart. */
export function createUserSession({
  environment,
  token,
  storage,
  storedState,
  onSessionError,
}: UserSessionOptions) {
  const { createId, connectivity, pushDevice } = environment;
  const controller = new AbortController();
  const { signal } = controller;

  const store = createUserStore(storage, storedState);
  const api = createApiClient(environment, { token, onSettled: handleRequestResult });
  const synchronizer = createSynchronizer(store, api, signal);
  const photoCache = createPhotoCache(store, api, environment, signal);
  const pushRegistration = createPushRegistration(pushDevice, api, signal);
  const queue = createWriteQueue(store, createId);
  const sender = createQueueSender(
    store,
    { api, readPhoto: photoCache.readBlob },
    synchronizer,
    signal,
  );
  const liveUpdates = createLiveUpdates(environment, token, {
    onReady: refresh,
    onChange: synchronizer.fetchCollections,
  });

  function handleRequestResult(error: AppError | null) {
    if (signal.aborted) return;
    if (error && isSessionError(error)) onSessionError(error);
    else store.setState({ isServerReachable: !error || !isConnectionError(error) });
  }

  function handleConnectivity(isConnected: boolean) {
    if (isConnected === store.getState().isConnected) return;
    if (isConnected) {
      store.setState({ isConnected, syncErrors: {} });
      void refresh();
    } else {
      store.setState({ isConnected });
      liveUpdates.disconnect();
    }
  }

  async function refresh() {
    if (signal.aborted) return;
    if (store.getState().isConnected) liveUpdates.connect();
    void store.retryQueueLoad();
    sender.sendNow();
    void pushRegistration.update();
    await synchronizer.fetchCollections(COLLECTIONS);
    void photoCache.update();
  }

  function start() {
    const cleanups = [
      connectivity.onChange(handleConnectivity),
      environment.onForeground(refresh),
      pushRegistration.onReceive(() => synchronizer.fetchCollections(['scans', 'items'])),
      liveUpdates.disconnect,
    ];
    cleanups.forEach((cleanup) => signal.addEventListener('abort', () => cleanup()));
    void photoCache.update();
    void refresh();
  }

  const context = { api, store, queue, synchronizer, photoCache, createId };
  const actions = {
    ...createAccountActions(context),
    ...createFlightActions(context),
    ...createItemActions(context),
    ...createScanActions(context),
    ...createTrackerActions(context),
    refresh,
    /** Call it after the notification permission was granted. */
    registerPushToken: pushRegistration.update,
    discardOperation: queue.discard,
    retryOperation: queue.retry,
    dismissStorageFailure: () => store.setState({ hasStorageFailure: false }),
  };

  return {
    api,
    store,
    storage,
    actions,
    watchScan: synchronizer.watchScan,
    start,
    stop: () => controller.abort(),
  };
}
