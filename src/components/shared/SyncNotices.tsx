import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useActions, useRejectedOperations, useSyncStatus, useUserState } from '@/store';

interface SyncNoticesProps {
  /** Limits the rejected-change notice to the writes under this key, such as `items/{id}`. */
  operationKey?: string;
}

/** The offline banner, and the notices for rejected changes and a storage failure. */
export function SyncNotices({ operationKey }: SyncNoticesProps) {
  const { t } = useTranslation();
  const { hasStorageFailure } = useSyncStatus();
  const { dismissStorageFailure } = useActions();
  return (
    <>
      <OfflineNotice />
      <RejectionNotice operationKey={operationKey} />
      {hasStorageFailure && (
        <Notice
          tone="danger"
          message={t('sync.storageFailure')}
          onDismiss={dismissStorageFailure}
        />
      )}
    </>
  );
}

function OfflineNotice() {
  const { t } = useTranslation();
  const { formatTimestamp } = useDateFormatter();
  const { isOffline, syncError, loadError, lastSyncAt, pendingCount } = useSyncStatus();
  const hasItems = useUserState(({ view }) => view.items.length > 0);
  // With nothing to list, the screen's error state already names the cause.
  const isErrorStateShown = loadError !== null && !hasItems;
  if (isErrorStateShown || !(isOffline || syncError)) return null;

  const titleParts = [
    t(isOffline ? 'sync.offline' : 'sync.unavailable'),
    pendingCount > 0 && t('sync.pendingCount', { count: pendingCount }),
  ];
  return (
    <Notice
      tone="neutral"
      icon={CloudOff}
      title={titleParts.filter(Boolean).join(' · ')}
      message={
        lastSyncAt
          ? t('sync.lastSync', { timestamp: formatTimestamp(lastSyncAt) })
          : t('sync.neverSynced')
      }
    />
  );
}

function RejectionNotice({ operationKey }: SyncNoticesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejectedEntries = useRejectedOperations(operationKey);
  const [firstEntry] = rejectedEntries;
  if (!firstEntry) return null;
  return (
    <Notice
      tone="danger"
      title={t('sync.rejectedCount', { count: rejectedEntries.length })}
      message={t(`errors.${firstEntry.rejection.code}`)}
      actions={[{ label: t('sync.review'), onPress: () => navigation.navigate('RejectedChanges') }]}
    />
  );
}
