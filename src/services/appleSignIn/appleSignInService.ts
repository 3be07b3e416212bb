import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw single-use value. `identityToken` carries its SHA-256 hash. */
  nonce: string;
  /** Apple provides the name on the first authorisation only. */
  displayName?: string;
}

export type AppleSignInResult =
  { outcome: 'authorized'; credential: AppleCredential } | { outcome: 'cancelled' | 'failed' };

export interface AppleButtonProps {
  colorScheme: 'light' | 'dark';
  height: number;
  cornerRadius: number;
  onPress: () => void;
}

export interface AppleSignInService {
  isAvailable(): Promise<boolean>;
  requestCredential(): Promise<AppleSignInResult>;
  /** The system's full-width "Continue with Apple" button. */
  Button: ComponentType<AppleButtonProps>;
}
