import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useReducedMotion } from 'react-native-reanimated';

import { useNotificationChannels } from '@/hooks/useNotificationChannels';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { AddFlightScreen } from '@/screens/flights/add/AddFlightScreen';
import { FlightScreen } from '@/screens/flights/FlightScreen';
import { LinkFlightScreen } from '@/screens/flights/LinkFlightScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { RejectedChangesScreen } from '@/screens/sync/RejectedChangesScreen';
import { TrackerFormScreen } from '@/screens/tracker/TrackerFormScreen';
import { useOptionalAccount, useSessionStatus } from '@/store';
import { useTheme } from '@/theme';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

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
        {!account && (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignInScreen} />
          </Stack.Group>
        )}
        {account?.onboardingCompleted === false && (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {account?.onboardingCompleted && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />

            {/* Items and tags */}

            {/* Scans and claims */}

            {/* Flights and tracker */}
            <Stack.Screen name="Flight" component={FlightScreen} />
            <Stack.Screen name="AddFlight" component={AddFlightScreen} options={modalOptions} />
            <Stack.Screen name="LinkFlight" component={LinkFlightScreen} options={modalOptions} />
            <Stack.Screen name="TrackerForm" component={TrackerFormScreen} options={modalOptions} />

            {/* Settings */}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
