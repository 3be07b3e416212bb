import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';

export function ResendCodeButton({ requestCode }: { requestCode: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [isSending, setIsSending] = useState(false);

  async function resendCode() {
    setIsSending(true);
    await runAction(requestCode(), t('auth.code.resent'));
    setIsSending(false);
  }

  return (
    <Button
      label={t('auth.code.resend')}
      variant="ghost"
      shape="compact"
      isLoading={isSending}
      onPress={resendCode}
    />
  );
}
