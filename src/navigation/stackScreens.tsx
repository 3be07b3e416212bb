import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';

import { ForgotPasswordScreen } from '@/screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { ClaimDescriptionScreen } from '@/screens/claim/ClaimDescriptionScreen';
import { ClaimFormScreen } from '@/screens/claim/ClaimFormScreen';
import { ClaimScreen } from '@/screens/claim/ClaimScreen';
import { ClaimSummaryScreen } from '@/screens/claim/summary/ClaimSummaryScreen';
import { ConversationScreen } from '@/screens/conversation/ConversationScreen';
import { AddFlightScreen } from '@/screens/flights/add/AddFlightScreen';
import { FlightScreen } from '@/screens/flights/FlightScreen';
import { LinkFlightScreen } from '@/screens/flights/LinkFlightScreen';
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

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

export const Stack = createStackNavigator<RootStackParamList>();

// These are functions, not components: a navigator accepts only screens and groups as children.

export function renderSignedOutScreens() {
  return (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </>
  );
}

export function renderOnboardingScreen() {
  return <Stack.Screen name="Onboarding" component={OnboardingScreen} />;
}

export function renderSignedInScreens(modalOptions: StackNavigationOptions) {
  return (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen
        name="Conversation"
        component={ConversationScreen}
        // One screen for each scan, so that a draft never moves to another conversation.
        getId={({ params }) => params.scanId}
      />
      <Stack.Screen name="Claim" component={ClaimScreen} />
      <Stack.Screen name="ClaimSummary" component={ClaimSummaryScreen} />
      <Stack.Screen name="Flight" component={FlightScreen} />
      <Stack.Screen name="FinderPreview" component={FinderPreviewScreen} />
      <Stack.Screen name="EmailAlerts" component={EmailAlertsScreen} />
      <Stack.Screen name="AlertEmailForm" component={AlertEmailFormScreen} />
      <Stack.Screen name="AlertEmailCode" component={AlertEmailCodeScreen} />
      <Stack.Screen name="UserGuide" component={UserGuideScreen} />
      <Stack.Group screenOptions={modalOptions}>
        <Stack.Screen name="ItemForm" component={ItemFormScreen} />
        <Stack.Screen name="LossDetails" component={LossDetailsScreen} />
        <Stack.Screen name="LinkTag" component={LinkTagScreen} />
        <Stack.Screen name="ChooseTag" component={ChooseTagScreen} />
        <Stack.Screen name="MakeTag" component={MakeTagScreen} />
        <Stack.Screen name="TagLabel" component={TagLabelScreen} />
        <Stack.Screen name="WriteSticker" component={WriteStickerScreen} />
        <Stack.Screen name="ClaimForm" component={ClaimFormScreen} />
        <Stack.Screen name="ClaimDescription" component={ClaimDescriptionScreen} />
        <Stack.Screen name="AddFlight" component={AddFlightScreen} />
        <Stack.Screen name="LinkFlight" component={LinkFlightScreen} />
        <Stack.Screen name="TrackerForm" component={TrackerFormScreen} />
        <Stack.Screen name="ContactDetails" component={ContactDetailsScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>
    </>
  );
}
