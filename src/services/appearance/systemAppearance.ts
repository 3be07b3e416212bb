export interface SystemAppearance {
  /** Sets the scheme of the system's pickers, sheets and bars. `system` follows the device. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}
