import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useReducedMotion } from 'react-native-reanimated';

import { useNotificationChannels } from '@/hooks/useNotificationChannels';
import { useOptionalAccount, useSessionStatus } from '@/store';
import { useTheme } from '@/theme';

import {
  renderOnboardingScreen,
  renderSignedInScreens,
  renderSignedOutScreens,
  Stack,
} from './stackScreens';

export function RootNavigator() {
  const sessionStatus = useSessionStatus();
  const account = useOptionalAccount();
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  useNotificationChannels();

  if (sessionStatus === 'restoring') return null;

  const screenOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };
  const modalOptions: StackNavigationOptions = {
    animation: isMotionReduced ? 'none' : 'slide_from_bottom',
    gestureEnabled: false,
  };
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };

  return (
    <NavigationContainer theme={navigationTheme} onReady={hideSplashScreen}>
      <Stack.Navigator screenOptions={screenOptions}>
        {!account && renderSignedOutScreens()}
        {account?.onboardingCompleted === false && renderOnboardingScreen()}
        {account?.onboardingCompleted && renderSignedInScreens(modalOptions)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
