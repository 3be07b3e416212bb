import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/shared/dialogs/DialogProvider';
import { LanguageProvider } from '@/i18n/LanguageProvider';
import { AdaptersProvider } from '@/services/AdaptersContext';
import { StoreProvider } from '@/store';

const Stack = createStackNavigator();

/** Renders `component` as the only screen of `app`, which `startSignedInApp` has started. */
export function renderScreen(app, component) {
  const runningStore = { ...app.store, start() {}, stop() {} };
  return render(
    <SafeAreaProvider>
      <AdaptersProvider adapters={app.device}>
        <StoreProvider store={runningStore}>
          <LanguageProvider>
            <DialogProvider>
              <NavigationContainer>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Screen" component={component} />
                </Stack.Navigator>
              </NavigationContainer>
            </DialogProvider>
          </LanguageProvider>
        </StoreProvider>
      </AdaptersProvider>
    </SafeAreaProvider>,
  );
}
