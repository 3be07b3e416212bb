import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, type AppErrorCode } from '@/api/appError';
import { FailureNotice } from '@/components/shared/forms/FailureNotice';
import { Button } from '@/components/ui';
import { useLanguage } from '@/i18n/useLanguage';
import { useAdapters } from '@/services/AdaptersContext';
import { useAppActions, useServiceInfo } from '@/store';
import { radii, sizes, useTheme } from '@/theme';

/** Renders nothing unless both the device and the service support Apple sign-in. */
export function AppleSignInButton() {
  const { t } = useTranslation();
  const { appleSignIn } = useAdapters();
  const { signInWithApple } = useAppActions();
  const { isDark } = useTheme();
  const language = useLanguage();
  const serviceInfo = useServiceInfo();
  const [isAvailable, setIsAvailable] = useState(false);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [failureCode, setFailureCode] = useState<AppErrorCode | null>(null);

  useEffect(() => void appleSignIn.isAvailable().then(setIsAvailable), [appleSignIn]);

  async function signIn() {
    setFailureCode(null);
    setIsSigningIn(true);
    try {
      const result = await appleSignIn.requestCredential();
      if (result.outcome === 'authorized') await signInWithApple(result.credential, language);
      if (result.outcome === 'failed') setFailureCode('invalid_apple_token');
    } catch (error) {
      setFailureCode(getErrorCode(error));
    }
    setIsSigningIn(false);
  }

  if (!isAvailable || !serviceInfo?.hasAppleSignIn) return null;
  if (isSigningIn)
    return <Button label={t('auth.signIn.inProgress')} variant="neutral" isLoading />;
  return (
    <>
      <FailureNotice code={failureCode} />
      <appleSignIn.Button
        colorScheme={isDark ? 'dark' : 'light'}
        height={sizes.button}
        cornerRadius={radii.control}
        onPress={signIn}
      />
    </>
  );
}
