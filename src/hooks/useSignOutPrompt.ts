import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { useAppActions, useRejectedOperations, useSyncStatus } from '@/store';

import { useRunAction } from './useRunAction';

/** Returns a function that signs out after a confirmation, which counts the unsent changes. */
export function useSignOutPrompt(): () => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialogs();
  const { signOut } = useAppActions();
  const runAction = useRunAction();
  const unsentCount = useSyncStatus().pendingCount + useRejectedOperations().length;

  return async function confirmSignOut() {
    const isConfirmed = await requestConfirmation(
      unsentCount > 0
        ? {
            title: t('settings.signOut.unsentTitle', { count: unsentCount }),
            message: t('settings.signOut.unsentMessage', { count: unsentCount }),
            confirmLabel: t('settings.signOut.confirmUnsent'),
            cancelLabel: t('settings.signOut.stay'),
            isDestructive: true,
          }
        : {
            title: t('settings.signOut.title'),
            message: t('settings.signOut.message'),
            confirmLabel: t('settings.signOut.action'),
          },
    );
    if (isConfirmed) await runAction(signOut());
  };
}
