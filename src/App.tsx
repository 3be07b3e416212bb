import { useFonts } from 'expo-font';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/shared/CrashBoundary';
import { DialogProvider } from '@/components/shared/dialogs/DialogProvider';
import { ToastHost } from '@/components/shared/toasts';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Adapters, AppConfiguration } from '@/services/adapters';
import { AdaptersProvider } from '@/services/AdaptersContext';
import { createAppStore, createDeviceEnvironment, StoreProvider } from '@/store';
import { fontAssets } from '@/theme';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface AppProps {
  adapters: Adapters;
  configuration: AppConfiguration;
}

export function App({ adapters, configuration }: AppProps) {
  const [store] = useState(() => createAppStore(createDeviceEnvironment(adapters, configuration)));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersProvider adapters={adapters}>
            <StoreProvider store={store}>
              <LanguageProvider>
                <ThemeProvider>
                  <CrashBoundary crashReporter={adapters.crashReporter}>
                    <DialogProvider>
                      {(areFontsLoaded || fontError) && <RootNavigator />}
                    </DialogProvider>
                  </CrashBoundary>
                  <ToastHost />
                </ThemeProvider>
              </LanguageProvider>
            </StoreProvider>
          </AdaptersProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
