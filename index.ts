import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import type { AppConfiguration } from '@/services/adapters';
import { createNativeAdapters } from '@/services/nativeAdapters';

// The first render is empty until the fonts and the session have loaded.
void preventAutoHideAsync();

const adapters = createNativeAdapters();
// app.config.ts validates this at build time.
const configuration = Constants.expoConfig?.extra as AppConfiguration;

registerRootComponent(() => createElement(App, { adapters, configuration }));
