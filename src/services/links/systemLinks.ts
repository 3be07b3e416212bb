export interface SystemLinks {
  canOpenFindMy(): Promise<boolean>;
  /** Opens the Items tab: Find My has no URL for one item or for pairing. */
  openFindMy(): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
