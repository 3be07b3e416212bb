import { useNavigation } from '@react-navigation/native';
import Nfc from 'lucide-react-native/icons/nfc';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';

import type { ScanFilter } from '@/api/scans';
import type { Scan } from '@/api/types';
import { EmptyState } from '@/components/shared/EmptyState';
import { useContentStyle } from '@/components/shared/Screen';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { SyncRefreshControl } from '@/components/shared/SyncRefreshControl';
import { Divider, Section } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useIsOffline, useScanQuery } from '@/store';
import { createThemedStyles, radii, spacing } from '@/theme';
import { isLocated } from '@/utils/scanLocation';

import { groupScansByDay } from './scanPeriods';
import { EmptyScanQuery, OlderScansNotice } from './ScanQueryStates';
import { SCAN_TILE_SIZE, ScanRow } from './ScanRow';

interface ScanHistoryProps {
  filter: ScanFilter;
  onShowPin: (scanId: string) => void;
  onClearFilters: () => void;
}

export function ScanHistory({ filter, onShowPin, onClearFilters }: ScanHistoryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const { formatDay, formatTime } = useDateFormatter();
  const isOffline = useIsOffline();
  const query = useScanQuery(filter);
  const days = useMemo(() => groupScansByDay(query.scans), [query.scans]);

  function openScan(scan: Scan) {
    if (isLocated(scan)) onShowPin(scan.id);
    else navigation.navigate('Conversation', { scanId: scan.id });
  }

  function loadNextPage() {
    if (query.hasMore && !query.error && !isOffline) void query.loadMore();
  }

  return (
    <SectionList
      // Another filter starts at the top.
      key={[filter.itemId, filter.createdAfter].join()}
      sections={days}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[contentStyle, styles.content]}
      refreshControl={<SyncRefreshControl />}
      onEndReached={loadNextPage}
      renderSectionHeader={({ section }) => (
        <View style={styles.dayHeader}>
          <Section title={formatDay(section.key)} />
        </View>
      )}
      renderItem={({ item: scan, index, section }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.firstCell,
            index === section.data.length - 1 && styles.lastCell,
          ]}
        >
          {index > 0 && <Divider leadingSize={SCAN_TILE_SIZE} />}
          <ScanRow
            scan={scan}
            time={formatTime(scan.at)}
            details={t(isLocated(scan) ? 'scans.locationShared' : 'scans.noLocation')}
            onPress={() => openScan(scan)}
          />
        </View>
      )}
      ListHeaderComponent={<SyncNotices />}
      ListHeaderComponentStyle={styles.notices}
      ListFooterComponent={days.length > 0 ? <OlderScansNotice query={query} /> : null}
      ListEmptyComponent={
        <EmptyScanQuery query={query} filter={filter} onClearFilters={onClearFilters}>
          <EmptyState
            icon={Nfc}
            title={t('scans.history.emptyTitle')}
            message={t('scans.history.emptyMessage')}
            action={{
              label: t('scans.history.showItems'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
            }}
          />
        </EmptyScanQuery>
      }
    />
  );
}

// A virtualised list cannot wrap a day's rows in a Card, so each row draws its part of one.
const useStyles = createThemedStyles((colors) => ({
  content: { gap: 0 },
  notices: { gap: spacing.m, marginBottom: spacing.s },
  dayHeader: { paddingBottom: spacing.m },
  cell: {
    borderColor: colors.border,
    borderStartWidth: 1,
    borderEndWidth: 1,
    backgroundColor: colors.card,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  lastCell: {
    marginBottom: spacing.l,
    borderBottomWidth: 1,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
}));
