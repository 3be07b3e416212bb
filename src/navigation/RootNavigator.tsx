import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useReducedMotion } from 'react-native-reanimated';

import { useNotificationChannels } from '@/hooks/useNotificationChannels';
import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { AddFlightScreen } from '@/screens/flights/add/AddFlightScreen';
import { FlightScreen } from '@/screens/flights/FlightScreen';
import { LinkFlightScreen } from '@/screens/flights/LinkFlightScreen';
import { ClaimDescriptionScreen } from '@/screens/claim/ClaimDescriptionScreen';
import { ClaimFormScreen } from '@/screens/claim/ClaimFormScreen';
import { ClaimScreen } from '@/screens/claim/ClaimScreen';
import { ClaimSummaryScreen } from '@/screens/claim/summary/ClaimSummaryScreen';
import { ConversationScreen } from '@/screens/conversation/ConversationScreen';
import { ItemDetailScreen } from '@/screens/items/ItemDetailScreen';
import { ItemFormScreen } from '@/screens/items/ItemFormScreen';
import { LossDetailsScreen } from '@/screens/items/LossDetailsScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { AlertEmailCodeScreen } from '@/screens/settings/AlertEmailCodeScreen';
import { AlertEmailFormScreen } from '@/screens/settings/AlertEmailFormScreen';
import { ChangePasswordScreen } from '@/screens/settings/ChangePasswordScreen';
import { ContactDetailsScreen } from '@/screens/settings/ContactDetailsScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { EmailAlertsScreen } from '@/screens/settings/EmailAlertsScreen';
import { FinderPreviewScreen } from '@/screens/settings/finderPreview/FinderPreviewScreen';
import { UserGuideScreen } from '@/screens/settings/UserGuideScreen';
import { RejectedChangesScreen } from '@/screens/sync/RejectedChangesScreen';
import { ChooseTagScreen } from '@/screens/tags/ChooseTagScreen';
import { LinkTagScreen } from '@/screens/tags/LinkTagScreen';
import { MakeTagScreen } from '@/screens/tags/MakeTagScreen';
import { TagLabelScreen } from '@/screens/tags/TagLabelScreen';
import { WriteStickerScreen } from '@/screens/tags/WriteStickerScreen';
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
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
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
            <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
            <Stack.Group screenOptions={modalOptions}>
              <Stack.Screen name="ItemForm" component={ItemFormScreen} />
              <Stack.Screen name="LossDetails" component={LossDetailsScreen} />
              <Stack.Screen name="LinkTag" component={LinkTagScreen} />
              <Stack.Screen name="ChooseTag" component={ChooseTagScreen} />
              <Stack.Screen name="MakeTag" component={MakeTagScreen} />
              <Stack.Screen name="TagLabel" component={TagLabelScreen} />
              <Stack.Screen name="WriteSticker" component={WriteStickerScreen} />
            </Stack.Group>

            {/* Scans and claims. `getId` keeps a draft from moving to another scan's screen. */}
            <Stack.Screen
              name="Conversation"
              component={ConversationScreen}
              getId={({ params }) => params.scanId}
            />
            <Stack.Screen name="Claim" component={ClaimScreen} />
            <Stack.Screen name="ClaimForm" component={ClaimFormScreen} options={modalOptions} />
            <Stack.Screen
              name="ClaimDescription"
              component={ClaimDescriptionScreen}
              options={modalOptions}
            />
            <Stack.Screen name="ClaimSummary" component={ClaimSummaryScreen} />

            {/* Flights and tracker */}
            <Stack.Screen name="Flight" component={FlightScreen} />
            <Stack.Screen name="AddFlight" component={AddFlightScreen} options={modalOptions} />
            <Stack.Screen name="LinkFlight" component={LinkFlightScreen} options={modalOptions} />
            <Stack.Screen name="TrackerForm" component={TrackerFormScreen} options={modalOptions} />

            {/* Settings */}
            <Stack.Screen
              name="ContactDetails"
              component={ContactDetailsScreen}
              options={modalOptions}
            />
            <Stack.Screen name="FinderPreview" component={FinderPreviewScreen} />
            <Stack.Screen name="EmailAlerts" component={EmailAlertsScreen} />
            <Stack.Screen name="AlertEmailForm" component={AlertEmailFormScreen} />
            <Stack.Screen name="AlertEmailCode" component={AlertEmailCodeScreen} />
            <Stack.Screen name="UserGuide" component={UserGuideScreen} />
            <Stack.Screen
              name="ChangePassword"
              component={ChangePasswordScreen}
              options={modalOptions}
            />
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountScreen}
              options={modalOptions}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
