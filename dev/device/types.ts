import type { SavedDocument } from '@/services/documents/documentService';
import type { NfcAvailability, NfcSessionFailure } from '@/services/nfc/nfcService';
import type { PhotoSource } from '@/services/photos/photoPicker';
import type { NotificationPermission } from '@/services/push/pushDevice';

export const DEVICE_STORAGE_KEY = 'preview.device';
/** Dispatched on the page that holds the phone's iframe. */
export const DEVICE_CHANGE_EVENT = 'devicechange';

export interface DeviceSettings {
  /** `unresponsive` is connected without internet: requests get no response. */
  network: 'online' | 'offline' | 'unresponsive';
  nfc: NfcAvailability;
  notificationPermission: NotificationPermission;
  /** What the user answers when the app asks for the notification permission. */
  notificationPromptAnswer: 'granted' | 'denied';
  deniedPhotoSource: PhotoSource | null;
  hasFindMy: boolean;
  hasMapTiles: boolean;
  showsNotificationBanners: boolean;
  /** The Apple account's `sub`, or null on a device without Apple sign-in. */
  appleSubject: string | null;
}

export interface SimulatedTag {
  /** Null for a blank tag. */
  url: string | null;
  isReadOnly?: boolean;
  defect?: 'tooSmall' | 'notFormattable' | 'readBackMismatch';
}

/** `scanId` is null for a local reminder. */
export interface SimulatedNotification {
  title: string;
  body: string | null;
  itemId: string;
  scanId: string | null;
}

/** Something that the app handed to the system. `detail` is a file name or an error type. */
export interface SystemEvent {
  type: 'openFindMy' | 'openAppSettings' | 'openNfcSettings' | 'share' | 'print' | 'crashReport';
  detail?: string;
}

export interface DeviceState extends DeviceSettings {
  pushToken: string | null;
  /** Oldest first, like `documents` and `systemEvents`. */
  deliveredPushes: SimulatedNotification[];
  /** A tap that the app has not handled yet. */
  tappedNotification: SimulatedNotification | null;
  /** Becomes `tappedNotification` at the next launch, as on a cold start. */
  launchNotification: SimulatedNotification | null;
  reminders: (SimulatedNotification & { at: string })[];
  isNfcSessionOpen: boolean;
  /** The tag of the latest session, after any write or lock. */
  lastTag: SimulatedTag | null;
  /** `content` is the HTML of a rendered PDF, the text of a JSON file, or null for an asset. */
  documents: (SavedDocument & { content: string | null })[];
  systemEvents: SystemEvent[];
  tapCount: number;
}

/** Exposed as `window.revoirPreview` to the controls beside the phone and to tests. */
export interface PreviewControls {
  getState(): DeviceState;
  updateSettings(settings: Partial<DeviceSettings>): void;
  /** Throws unless an NFC session is open. */
  presentTag(tag: SimulatedTag | NfcSessionFailure): void;
  tapNotification(notification: SimulatedNotification): void;
  setLaunchNotification(notification: SimulatedNotification | null): void;
}

export interface PanelProps {
  state: DeviceState;
  controls: PreviewControls;
}

declare global {
  interface Window {
    revoirPreview: PreviewControls;
  }
}
