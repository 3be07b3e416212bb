export type ErrorCode =
  | 'invalid_request'
  | 'validation_failed'
  | 'unauthorized'
  | 'session_expired'
  | 'account_deleted'
  | 'invalid_credentials'
  | 'invalid_apple_token'
  | 'wrong_password'
  | 'not_found'
  | 'flight_not_found'
  | 'method_not_allowed'
  | 'request_timeout'
  | 'account_exists'
  | 'tag_claimed'
  | 'superseded'
  | 'conversation_closed'
  | 'id_conflict'
  | 'payload_too_large'
  | 'invalid_code'
  | 'invalid_image'
  | 'image_too_large'
  | 'item_limit_reached'
  | 'flight_limit_reached'
  | 'message_limit_reached'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable'
  | 'flight_source_unavailable'
  | 'mail_unavailable'
  | 'apple_sign_in_unavailable';
export interface ErrorBody {
  code: ErrorCode;
  message: string;
  field?: string | null;
}
export type Language = 'en' | 'fr';
export interface ServiceInfo {
  publicUrl: string;
  hasPush: boolean;
  hasMail: boolean;
  hasFlightSource: boolean;
  hasAppleSignIn: boolean;
}
export interface User {
  id: string;
  displayName: string;
  phone: string | null;
  email: string | null;
  sharePhone: boolean;
  shareEmail: boolean;
  language: Language;
  pushTokens: string[];
  createdAt: string;
  signInEmail: string | null;
  notificationsEnabled: boolean;
  alertEmail: string | null;
  onboardingCompleted: boolean;
}
export interface AuthSession {
  token: string;
  user: User;
}
export type AccountExport = Record<string, unknown>;
export type ItemType = 'suitcase' | 'bag' | 'bike' | 'scooter' | 'backpack' | 'camera' | 'other';
export type ItemStatus = 'normal' | 'lost' | 'found';
export type ItemColour =
  | 'black'
  | 'grey'
  | 'white'
  | 'beige'
  | 'brown'
  | 'red'
  | 'orange'
  | 'yellow'
  | 'green'
  | 'blue'
  | 'purple'
  | 'pink';
export interface Claim {
  arrivalDate: string;
  flightId: string | null;
  fileReference: string | null;
  reportedOn: string | null;
  returnedOn: string | null;
  createdAt: string;
}
export interface NewClaim {
  arrivalDate: string;
  flightId?: string | null;
}
export interface Item {
  id: string;
  ownerId: string;
  name: string;
  type: ItemType;
  colour: ItemColour | null;
  photoId: string | null;
  photoUrl: string | null;
  receiptNumber: string | null;
  brand: string | null;
  contents: string | null;
  idTagCode: string | null;
  status: ItemStatus;
  lostNote: string | null;
  lastKnownLocation: string | null;
  lostAt: string | null;
  lastScanAt: string | null;
  claim: Claim | null;
  createdAt: string;
  updatedAt: string;
}
export interface NewItem {
  id: string;
  name: string;
  type: ItemType;
  colour?: ItemColour | null;
  receiptNumber?: string | null;
}
export interface IssuedTagCode {
  tagCode: string;
  url: string;
}
export interface Tracker {
  id: string;
  ownerId: string;
  serial: string;
  currentItemId: string | null;
  updatedAt: string;
}
export interface TrackerAssignment {
  id: string;
  trackerId: string;
  itemId: string;
  from: string;
  to: string | null;
}
export interface TrackerState {
  tracker: Tracker | null;
  assignments: TrackerAssignment[];
}
export type FlightStatus =
  'scheduled' | 'boarding' | 'departed' | 'landed' | 'cancelled' | 'diverted' | 'unknown';
export interface FlightLeg {
  status: FlightStatus;
  depIata: string;
  arrIata: string;
  depCity: string | null;
  arrCity: string | null;
  depTimeZone: string;
  arrTimeZone: string;
  depScheduled: string;
  depEstimated: string | null;
  arrScheduled: string;
  arrEstimated: string | null;
  depGate: string | null;
  depTerminal: string | null;
}
export interface Flight extends FlightLeg {
  id: string;
  ownerId: string;
  flightIata: string;
  date: string;
  itemIds: string[];
  isManual: boolean;
  fetchedAt: string;
}
export interface NewFlight {
  id: string;
  flightIata: string;
  date: string;
  leg: FlightLeg;
  isManual: boolean;
  fetchedAt: string;
  itemIds: string[];
}
export interface FlightLookup {
  legs: FlightLeg[];
  fetchedAt: string;
}
export type MessageSender = 'finder' | 'owner';
export type MessagePreset =
  | 'at_baggage_office'
  | 'with_finder'
  | 'at_hotel_reception'
  | 'with_police'
  | 'thank_you'
  | 'keep_it_safe'
  | 'on_my_way'
  | 'call_me';
export interface Message {
  id: string;
  scanId: string;
  sender: MessageSender;
  text: string | null;
  preset: MessagePreset | null;
  at: string;
}
export interface NewMessage {
  id: string;
  text?: string | null;
  preset?: MessagePreset | null;
}
export interface Scan {
  id: string;
  tagCode: string;
  itemId: string;
  ownerId: string;
  at: string;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  locatedAt: string | null;
  finderConsent: boolean;
  message: string | null;
  messagePreset: MessagePreset | null;
  latestMessage: Message | null;
  lastMessageAt: string | null;
  unreadCount: number;
  isClosed: boolean;
}
export interface ScanPage {
  scans: Scan[];
  nextCursor: string | null;
}

/** In a patch an absent field is unchanged, and null clears the field. */
export type AccountPatch = Partial<
  Pick<
    User,
    | 'displayName'
    | 'phone'
    | 'email'
    | 'sharePhone'
    | 'shareEmail'
    | 'language'
    | 'notificationsEnabled'
    | 'onboardingCompleted'
  >
>;
export type ItemPatch = Partial<
  Pick<
    Item,
    | 'name'
    | 'type'
    | 'colour'
    | 'receiptNumber'
    | 'brand'
    | 'contents'
    | 'lostNote'
    | 'lastKnownLocation'
  >
>;
export type ClaimPatch = Partial<Omit<Claim, 'createdAt'>>;
