import * as Linking from 'expo-linking';

import type { SystemLinks } from './systemLinks';

/** `canOpenURL` needs this scheme in LSApplicationQueriesSchemes (app.config.ts). */
const FIND_MY_ITEMS_URL = 'findmy://items';

export const nativeSystemLinks: SystemLinks = {
  canOpenFindMy: () => Linking.canOpenURL(FIND_MY_ITEMS_URL).catch(() => false),
  async openFindMy() {
    await Linking.openURL(FIND_MY_ITEMS_URL);
  },
  openAppSettings: () => Linking.openSettings(),
};
