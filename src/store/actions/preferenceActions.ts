import type { Language } from '@/api/types';

import type { Appearance, AppStateStore, Preferences } from '../appState';

const MAX_DISMISSED_REMINDER_COUNT = 100;

export function updatePreferences(store: AppStateStore, changes: Partial<Preferences>) {
  store.setState(({ preferences }) => ({ preferences: { ...preferences, ...changes } }));
}

export function createPreferenceActions(store: AppStateStore) {
  return {
    /** While signed in it changes the account's language, which notifications also use. */
    async setLanguage(language: Language) {
      const { status, userSession } = store.getState();
      if (status === 'signedIn') await userSession?.actions.updateAccount({ language });
      else updatePreferences(store, { language });
    },

    setAppearance: (appearance: Appearance) => updatePreferences(store, { appearance }),

    dismissReminder(reminderId: string) {
      const ids = [...store.getState().preferences.dismissedReminderIds, reminderId];
      updatePreferences(store, { dismissedReminderIds: ids.slice(-MAX_DISMISSED_REMINDER_COUNT) });
    },
  };
}
