import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { IssuedTagCode } from '@/api/types';
import type { ItemSummary, TagChoice } from '@/utils/tagChoice';

export type TabParamList = {
  Home: undefined;
  /** `itemId` and `dayCount` filter the scans; `scanId` opens that scan's pin. */
  Scans:
    { view?: 'map' | 'history'; itemId?: string; dayCount?: number; scanId?: string } | undefined;
  Flights: undefined;
  Tracker: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  /** `email` carries what the user has typed from one form to the next. */
  SignIn: { email: string } | undefined;
  SignUp: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  Onboarding: undefined;

  ContactDetails: undefined;
  FinderPreview: undefined;
  EmailAlerts: { email: string };
  AlertEmailForm: undefined;
  AlertEmailCode: { email: string };
  ChangePassword: undefined;
  UserGuide: undefined;
  DeleteAccount: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  RejectedChanges: undefined;

  /** Without `itemId` the form adds an item. `ChooseTag` sets `tagChoice`. */
  ItemForm: { itemId?: string; tagChoice?: TagChoice } | undefined;
  ItemDetail: { itemId: string };
  LossDetails: { itemId: string };
  LinkTag: { itemId: string };
  /** `draft` holds the item form's unsaved values. */
  ChooseTag: { itemId?: string; draft: ItemSummary };
  MakeTag: { itemId: string };
  TagLabel: { itemId: string };
  /** Without `issuedTag` the sticker gets the item's current code. */
  WriteSticker: { itemId: string; issuedTag?: IssuedTagCode; shouldOverwrite?: boolean };

  Conversation: { scanId: string };
  Claim: { itemId: string };
  ClaimForm: { itemId: string };
  ClaimDescription: { itemId: string };
  ClaimSummary: { itemId: string };

  /** `itemId` preselects that item. */
  AddFlight: { itemId?: string } | undefined;
  LinkFlight: { itemId: string };
  Flight: { flightId: string };
  /** With `itemId` the tracker is also assigned to that item. */
  TrackerForm: { itemId?: string } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  Name
>;

/** For `useNavigation`, whose default type lacks stack actions such as `replace` and `popTo`. */
export type RootNavigation = StackNavigationProp<RootStackParamList>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
