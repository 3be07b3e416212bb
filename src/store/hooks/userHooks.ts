import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Item } from '@/api/types';

import type { UserState } from '../userStore';
import { useAppState } from './appHooks';

export function useUserSession() {
  const userSession = useAppState((state) => state.userSession);
  if (!userSession) throw new Error('useUserSession must be called on a signed-in screen');
  return userSession;
}

/** `selector` may build an array or an object: results are compared one level deep. */
export function useUserState<Value>(selector: (state: UserState) => Value): Value {
  return useStore(useUserSession().store, useShallow(selector));
}

export const useActions = () => useUserSession().actions;
export const useAccount = () => useUserState(({ view }) => view.account);
export const useItems = () => useUserState(({ view }) => view.items);
export const useFlights = () => useUserState(({ view }) => view.flights);
export const useTracker = () => useUserState(({ view }) => view.tracker);

export function useItem(itemId: string | null | undefined) {
  return useUserState(({ view }) => view.items.find(({ id }) => id === itemId));
}

export function useFlight(flightId: string | null | undefined) {
  return useUserState(({ view }) => view.flights.find(({ id }) => id === flightId));
}

export function useItemFlights(itemId: string) {
  return useUserState(({ view }) => view.flights.filter(({ itemIds }) => itemIds.includes(itemId)));
}

/** A local file, or null when the item has no photo or it is not downloaded yet. */
export function usePhotoUri(item: Pick<Item, 'photoId'> | undefined): string | null {
  return useUserState(({ photoUris }) => (item?.photoId && photoUris[item.photoId]) || null);
}
