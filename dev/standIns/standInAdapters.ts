import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '@/services/adapters';

import { recordSystemEvent, subscribeToDeviceField, useDeviceStore } from '../device/deviceStore';
import { appleSignInStandIn } from './appleSignInStandIn';
import { DateTimePickerStandIn } from './DateTimePickerStandIn';
import { documentStandIn } from './documentStandIn';
import { MapViewStandIn } from './map/MapViewStandIn';
import { nfcStandIn } from './nfcStandIn';
import { pushStandIn, reminderStandIn } from './notificationStandIns';
import { PdfViewerStandIn } from './PdfViewerStandIn';
import { photoPickerStandIn, photoStoreStandIn } from './photoStandIns';
import { createTokenStorageStandIn } from './tokenStorageStandIn';

export const standInAdapters: Adapters = {
  appleSignIn: appleSignInStandIn,
  connectivity: {
    onChange(handler) {
      handler(useDeviceStore.getState().network !== 'offline');
      return subscribeToDeviceField('network', (network) => handler(network !== 'offline'));
    },
  },
  crashReporter: {
    recordError(error) {
      console.error(error);
      recordSystemEvent({ type: 'crashReport', detail: String(error) });
    },
  },
  documents: documentStandIn,
  nfc: nfcStandIn,
  photoPicker: photoPickerStandIn,
  photoStore: photoStoreStandIn,
  pushDevice: pushStandIn,
  reminders: reminderStandIn,
  // The preview has no system views whose scheme could differ from the app's.
  systemAppearance: { setColorScheme() {} },
  systemLinks: {
    canOpenFindMy: async () => useDeviceStore.getState().hasFindMy,
    openFindMy: async () => recordSystemEvent({ type: 'openFindMy' }),
    openAppSettings: async () => recordSystemEvent({ type: 'openAppSettings' }),
  },
  tokenStorage: createTokenStorageStandIn(AsyncStorage),
  DateTimePicker: DateTimePickerStandIn,
  MapView: MapViewStandIn,
  PdfViewer: PdfViewerStandIn,
};
