const CREATED_AT = '2027-01-04T09:00:00Z';

export const buildUser = (fields = {}) => ({
  id: 'ana',
  displayName: 'Ana',
  phone: null,
  email: null,
  sharePhone: false,
  shareEmail: false,
  language: 'en',
  pushTokens: [],
  createdAt: CREATED_AT,
  signInEmail: 'ana@example.com',
  notificationsEnabled: true,
  alertEmail: null,
  onboardingCompleted: true,
  ...fields,
});

export const buildItem = (fields = {}) => ({
  id: 'suitcase',
  ownerId: 'ana',
  name: 'Suitcase',
  type: 'suitcase',
  colour: 'blue',
  photoId: null,
  photoUrl: null,
  receiptNumber: null,
  brand: null,
  contents: null,
  idTagCode: null,
  status: 'normal',
  lostNote: null,
  lastKnownLocation: null,
  lostAt: null,
  lastScanAt: null,
  claim: null,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...fields,
});

export const buildScan = (fields = {}) => ({
  id: 'scan',
  tagCode: 'AAA-7K2Q',
  itemId: 'suitcase',
  ownerId: 'ana',
  at: '2027-01-10T10:00:00Z',
  lat: null,
  lng: null,
  accuracyM: null,
  locatedAt: null,
  finderConsent: false,
  message: null,
  messagePreset: null,
  latestMessage: null,
  lastMessageAt: null,
  unreadCount: 0,
  isClosed: false,
  ...fields,
});

export const buildMessage = (fields = {}) => ({
  id: 'message',
  scanId: 'scan',
  sender: 'finder',
  text: 'It is at belt 4',
  preset: null,
  at: '2027-01-10T10:01:00Z',
  ...fields,
});

export const buildFlightLeg = (fields = {}) => ({
  status: 'scheduled',
  depIata: 'CDG',
  arrIata: 'BER',
  depCity: 'Paris',
  arrCity: 'Berlin',
  depTimeZone: 'Europe/Paris',
  arrTimeZone: 'Europe/Berlin',
  depScheduled: '2027-01-11T14:50:00Z',
  depEstimated: null,
  arrScheduled: '2027-01-11T16:35:00Z',
  arrEstimated: null,
  depGate: 'F24',
  depTerminal: '2F',
  ...fields,
});

export const buildFlight = (fields = {}) => ({
  ...buildFlightLeg(),
  id: 'flight',
  ownerId: 'ana',
  flightIata: 'AF1234',
  date: '2027-01-11',
  itemIds: [],
  isManual: false,
  fetchedAt: '2027-01-11T13:32:00Z',
  ...fields,
});

export const buildClaim = (fields = {}) => ({
  arrivalDate: '2027-01-10',
  flightId: null,
  fileReference: null,
  reportedOn: null,
  returnedOn: null,
  createdAt: CREATED_AT,
  ...fields,
});
