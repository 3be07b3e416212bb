import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';

/**
 * Asks before the back button, a gesture or Android's back key discards a form. Call the returned
 * function after a successful save, before navigating away.
 */
export function useUnsavedChangesPrompt(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isPromptDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave =
      isPromptDisabled.current ||
      (await requestConfirmation({
        title: t('common.unsavedChanges.title'),
        message: t('common.unsavedChanges.message'),
        confirmLabel: t('common.unsavedChanges.discard'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return function disablePrompt() {
    isPromptDisabled.current = true;
  };
}
