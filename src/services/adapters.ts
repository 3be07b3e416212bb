import type { ComponentType } from 'react';

import type { SystemAppearance } from './appearance/systemAppearance';
import type { AppleSignInService } from './appleSignIn/appleSignInService';
import type { Connectivity } from './connectivity/connectivity';
import type { CrashReporter } from './crashReports/crashReporter';
import type { DateTimePickerProps } from './dates/dateTimePicker';
import type { DocumentService } from './documents/documentService';
import type { PdfViewerProps } from './documents/pdfViewer';
import type { SystemLinks } from './links/systemLinks';
import type { MapViewProps } from './map/mapView';
import type { NfcService } from './nfc/nfcService';
import type { PhotoPicker } from './photos/photoPicker';
import type { PhotoStore } from './photos/photoStore';
import type { PushDevice } from './push/pushDevice';
import type { ReminderScheduler } from './reminders/reminderScheduler';
import type { TokenStorage } from './session/tokenStorage';

/** Every device capability that the app uses. An entry point builds them and passes them in. */
export interface Adapters {
  appleSignIn: AppleSignInService;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  documents: DocumentService;
  nfc: NfcService;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  pushDevice: PushDevice;
  reminders: ReminderScheduler;
  systemAppearance: SystemAppearance;
  systemLinks: SystemLinks;
  tokenStorage: TokenStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
}

export interface AppConfiguration {
  /** The server's origin, without `/api/v1` or a trailing slash. */
  apiUrl: string;
}
