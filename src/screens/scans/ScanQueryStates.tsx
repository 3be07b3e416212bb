import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanFilter } from '@/api/scans';
import { EmptyState } from '@/components/shared/EmptyState';
import { ErrorState } from '@/components/shared/ErrorState';
import { LoadingState } from '@/components/shared/LoadingState';
import { SyncGate } from '@/components/shared/SyncGate';
import { Notice } from '@/components/ui';
import { useIsOffline, type useScanQuery } from '@/store';

import { SCAN_TILE_SIZE } from './ScanRow';

type ScanQuery = ReturnType<typeof useScanQuery>;

interface EmptyScanQueryProps {
  query: ScanQuery;
  filter: ScanFilter;
  onClearFilters: () => void;
  /** The empty state of an account that has no such scan at all. */
  children: ReactNode;
}

/** Says why `query` has no result. It claims that none exists only once the server has said so. */
export function EmptyScanQuery({ query, filter, onClearFilters, children }: EmptyScanQueryProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isFiltered = Boolean(filter.itemId ?? filter.createdAfter);
  const clearAction = { label: t('scans.filters.clear'), onPress: onClearFilters };

  if (query.hasMore && isOffline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('scans.older.offlineTitle')}
        message={t('scans.older.offline')}
        action={isFiltered ? clearAction : undefined}
      />
    );
  }
  if (query.error)
    return <ErrorState message={t(`errors.${query.error}`)} onRetry={query.loadMore} />;
  if (query.hasMore) return <LoadingState tileSize={SCAN_TILE_SIZE} />;
  return (
    <SyncGate tileSize={SCAN_TILE_SIZE}>
      {isFiltered ? (
        <EmptyState
          icon={SearchX}
          title={t('scans.filters.noMatchTitle')}
          message={t('scans.filters.noMatchMessage')}
          action={clearAction}
        />
      ) : (
        children
      )}
    </SyncGate>
  );
}

/** Says why `query` lacks older scans. Renders `children` when they only remain to be requested. */
export function OlderScansNotice({ query, children }: { query: ScanQuery; children?: ReactNode }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!query.hasMore) return null;
  if (isOffline) return <Notice tone="neutral" message={t('scans.older.offline')} />;
  if (query.isLoadingMore) return <Notice message={t('scans.older.loading')} />;
  if (!query.error) return children;
  return (
    <Notice
      tone="danger"
      title={t('scans.older.failed')}
      message={t(`errors.${query.error}`)}
      actions={[{ label: t('common.retry'), onPress: query.loadMore }]}
    />
  );
}
