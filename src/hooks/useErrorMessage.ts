import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/appError';

/** Returns a function that gives the user's text for anything that an action throws. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => t(`errors.${getErrorCode(error)}`), [t]);
}
