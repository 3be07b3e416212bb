import { createContext, use, useEffect, type PropsWithChildren } from 'react';

import type { AppStore } from './appStore';

const StoreContext = createContext<AppStore | null>(null);

/** Runs `store` for as long as it is mounted. */
export function StoreProvider({ store, children }: PropsWithChildren<{ store: AppStore }>) {
  useEffect(() => {
    void store.start();
    return () => void store.stop();
  }, [store]);

  return <StoreContext value={store}>{children}</StoreContext>;
}

export function useAppStore(): AppStore {
  const store = use(StoreContext);
  if (!store) throw new Error('useAppStore must be called inside StoreProvider');
  return store;
}
