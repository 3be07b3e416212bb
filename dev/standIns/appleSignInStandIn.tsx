import type {
  AppleButtonProps,
  AppleSignInService,
} from '@/services/appleSignIn/appleSignInService';

import { useDeviceStore } from '../device/deviceStore';

function AppleButtonStandIn({ colorScheme, height, cornerRadius, onPress }: AppleButtonProps) {
  const isDark = colorScheme === 'dark';
  return (
    <button
      type="button"
      className="preview-apple-button"
      style={{
        height,
        borderRadius: cornerRadius,
        background: isDark ? '#fff' : '#000',
        color: isDark ? '#000' : '#fff',
      }}
      onClick={onPress}
    >
      {/* The system button follows the device's language, not the app's. */}
      {navigator.language.startsWith('fr') ? 'Continuer avec Apple' : 'Continue with Apple'}
    </button>
  );
}

export const appleSignInStandIn: AppleSignInService = {
  isAvailable: async () => useDeviceStore.getState().appleSubject !== null,
  requestCredential: async () => ({
    outcome: 'authorized',
    credential: {
      identityToken: `dev-apple:${useDeviceStore.getState().appleSubject}`,
      authorizationCode: crypto.randomUUID(),
      nonce: crypto.randomUUID(),
      displayName: 'Alex Moreau',
    },
  }),
  Button: AppleButtonStandIn,
};
