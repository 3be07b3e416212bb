import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { hasErrorCode } from '../errorCode';
import type { AppleButtonProps, AppleSignInResult, AppleSignInService } from './appleSignInService';

function NativeAppleButton({ colorScheme, height, cornerRadius, onPress }: AppleButtonProps) {
  const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;
  return (
    <Apple.AppleAuthenticationButton
      // The system button takes its style only when it is created.
      key={colorScheme}
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={cornerRadius}
      style={{ width: '100%', height }}
      onPress={onPress}
    />
  );
}

async function requestCredential(): Promise<AppleSignInResult> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.FULL_NAME],
      // Apple copies this into the token unchanged, and the server hashes the raw value to compare.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode) return { outcome: 'failed' };
    const displayName = (fullName && Apple.formatFullName(fullName)) || undefined;
    return {
      outcome: 'authorized',
      credential: { identityToken, authorizationCode, nonce, displayName },
    };
  } catch (error) {
    return { outcome: hasErrorCode(error, 'ERR_REQUEST_CANCELED') ? 'cancelled' : 'failed' };
  }
}

export const nativeAppleSignInService: AppleSignInService = {
  isAvailable: () => Apple.isAvailableAsync(),
  requestCredential,
  Button: NativeAppleButton,
};
