import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActions, useSyncStatus } from '@/store';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

/** Wraps an empty state, which is only true once the account's data has been fetched. */
export function SyncGate({ tileSize, children }: { tileSize?: number; children: ReactNode }) {
  const { t } = useTranslation();
  const { isFirstLoad, loadError } = useSyncStatus();
  const { refresh } = useActions();
  if (isFirstLoad) return <LoadingState tileSize={tileSize} />;
  if (loadError) return <ErrorState message={t(`errors.${loadError}`)} onRetry={refresh} />;
  return children;
}
