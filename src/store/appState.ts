import type { StoreApi } from 'zustand/vanilla';

import type { Language, ServiceInfo } from '@/api/types';

import type { UserSession } from './session/userSession';

export type Appearance = 'system' | 'light' | 'dark';

/** Choices that belong to the device and survive sign-out. */
export interface Preferences {
  /** Null follows the device. While signed in it mirrors the account's language. */
  language: Language | null;
  appearance: Appearance;
  dismissedReminderIds: string[];
}

export type SignOutReason = 'session_expired' | 'account_deleted';

export interface AppState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  signOutReason: SignOutReason | null;
  /** A stopped session stays here after sign-out, for the screens that are still animating out. */
  userSession: UserSession | null;
  preferences: Preferences;
  serviceInfo: ServiceInfo | null;
}

export type AppStateStore = StoreApi<AppState>;

export const INITIAL_APP_STATE: AppState = {
  status: 'restoring',
  signOutReason: null,
  userSession: null,
  preferences: { language: null, appearance: 'system', dismissedReminderIds: [] },
  serviceInfo: null,
};
