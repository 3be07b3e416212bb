import { Platform } from 'react-native';

import type { Adapters } from './adapters';
import { nativeSystemAppearance } from './appearance/nativeSystemAppearance';
import { nativeAppleSignInService } from './appleSignIn/nativeAppleSignInService';
import { createNativeConnectivity } from './connectivity/nativeConnectivity';
import { createNativeCrashReporter } from './crashReports/nativeCrashReporter';
import { AndroidDateTimePicker } from './dates/AndroidDateTimePicker';
import { IosDateTimePicker } from './dates/IosDateTimePicker';
import { nativeDocumentService } from './documents/nativeDocumentService';
import { NativePdfViewer } from './documents/NativePdfViewer';
import { nativeSystemLinks } from './links/nativeSystemLinks';
import { NativeMapView } from './map/NativeMapView';
import { nativeNfcService } from './nfc/nativeNfcService';
import { nativePhotoPicker } from './photos/nativePhotoPicker';
import { nativePhotoStore } from './photos/nativePhotoStore';
import { createNativePushDevice } from './push/nativePushDevice';
import { nativeReminderScheduler } from './reminders/nativeReminderScheduler';
import { nativeTokenStorage } from './session/nativeTokenStorage';

export function createNativeAdapters(): Adapters {
  return {
    crashReporter: createNativeCrashReporter(),
    appleSignIn: nativeAppleSignInService,
    connectivity: createNativeConnectivity(),
    documents: nativeDocumentService,
    nfc: nativeNfcService,
    photoPicker: nativePhotoPicker,
    photoStore: nativePhotoStore,
    pushDevice: createNativePushDevice(),
    reminders: nativeReminderScheduler,
    systemAppearance: nativeSystemAppearance,
    systemLinks: nativeSystemLinks,
    tokenStorage: nativeTokenStorage,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    MapView: NativeMapView,
    PdfViewer: NativePdfViewer,
  };
}
