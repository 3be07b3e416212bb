import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { ScanFilter } from '@/api/scans';
import { EmptyState } from '@/components/shared/EmptyState';
import { useContentStyle } from '@/components/shared/Screen';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { SyncRefreshControl } from '@/components/shared/SyncRefreshControl';
import { Notice } from '@/components/ui';
import { useScanQuery } from '@/store';
import { isLocated } from '@/utils/scanLocation';

import { EmptyScanQuery, OlderScansNotice } from '../ScanQueryStates';
import { ScanMap } from './ScanMap';

/** Beyond this count, older pins load on request. */
const AUTOMATIC_PIN_COUNT = 5000;

interface ScanMapViewProps {
  filter: ScanFilter;
  selectedScanId?: string;
  onSelect: (scanId?: string) => void;
  onClearFilters: () => void;
  onShowHistory: () => void;
}

/** Loads the located scans that match `filter`, and shows their map or why there is none. */
export function ScanMapView({ filter, onClearFilters, onShowHistory, ...props }: ScanMapViewProps) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const query = useScanQuery({ ...filter, hasLocation: true }, AUTOMATIC_PIN_COUNT);
  const scans = useMemo(() => query.scans.filter(isLocated), [query.scans]);

  if (scans.length === 0) {
    return (
      <ScrollView contentContainerStyle={contentStyle} refreshControl={<SyncRefreshControl />}>
        <SyncNotices />
        <EmptyScanQuery query={query} filter={filter} onClearFilters={onClearFilters}>
          <EmptyState
            icon={MapPin}
            title={t('scans.map.emptyTitle')}
            message={t('scans.map.emptyMessage')}
            action={{ label: t('scans.map.showHistory'), onPress: onShowHistory }}
          />
        </EmptyScanQuery>
      </ScrollView>
    );
  }

  const notices = (
    <>
      <SyncNotices />
      <OlderScansNotice query={query}>
        {scans.length >= AUTOMATIC_PIN_COUNT && (
          <Notice
            message={t('scans.older.limited', { count: scans.length })}
            actions={[{ label: t('scans.older.loadMore'), onPress: query.loadMore }]}
          />
        )}
      </OlderScansNotice>
    </>
  );
  return <ScanMap scans={scans} notices={notices} {...props} />;
}
