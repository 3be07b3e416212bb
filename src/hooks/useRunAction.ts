import { useCallback } from 'react';

import { showToast } from '@/components/shared/toasts';

import { useErrorMessage } from './useErrorMessage';

/**
 * Returns a function that awaits an action, shows its failure (or `successMessage`) as a toast and
 * resolves to whether it succeeded. Forms show their errors inline instead.
 */
export function useRunAction() {
  const getErrorMessage = useErrorMessage();
  return useCallback(
    async (action: Promise<unknown>, successMessage?: string): Promise<boolean> => {
      try {
        await action;
      } catch (error) {
        showToast('error', getErrorMessage(error));
        return false;
      }
      if (successMessage) showToast('success', successMessage);
      return true;
    },
    [getErrorMessage],
  );
}
