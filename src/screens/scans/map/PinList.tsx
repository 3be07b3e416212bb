import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { useContentStyle } from '@/components/shared/Screen';
import { Card, Divider, Notice, Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { formatAccuracy } from '@/i18n/formatAccuracy';
import { createThemedStyles, spacing } from '@/theme';
import type { LocatedScan } from '@/utils/scanLocation';

import { SCAN_TILE_SIZE, ScanRow } from '../ScanRow';
import { MapSheet, SheetCloseButton } from './MapSheet';

const SNAP_POINTS = ['55%', '100%'];

interface PinListProps {
  scans: LocatedScan[];
  onSelect: (scanId: string) => void;
}

interface PinListSheetProps extends PinListProps {
  title: string;
  onClose: () => void;
}

export function PinListSheet({ title, scans, onSelect, onClose }: PinListSheetProps) {
  const styles = useStyles();
  return (
    <MapSheet snapPoints={SNAP_POINTS} enableDynamicSizing={false} onClose={onClose}>
      <View style={styles.sheetHeader}>
        <Text role="heading" variant="cardTitle" style={styles.sheetTitle}>
          {title}
        </Text>
        <SheetCloseButton />
      </View>
      <BottomSheetFlatList
        data={scans}
        renderItem={({ item }: ListRenderItemInfo<LocatedScan>) => (
          <PinRow scan={item} onSelect={onSelect} />
        )}
        ItemSeparatorComponent={PinSeparator}
        contentContainerStyle={styles.sheetList}
      />
    </MapSheet>
  );
}

/** Covers a map whose tiles failed. The map stays mounted, since its tiles can still arrive. */
export function PinListFallback({
  scans,
  onSelect,
  notices,
}: PinListProps & { notices: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FlatList
      data={scans}
      style={[StyleSheet.absoluteFill, styles.fallback]}
      contentContainerStyle={useContentStyle()}
      renderItem={({ item }) => (
        <Card>
          <PinRow scan={item} onSelect={onSelect} />
        </Card>
      )}
      ListHeaderComponentStyle={styles.notices}
      ListHeaderComponent={
        <>
          {notices}
          <Notice
            tone="warning"
            icon={MapPinOff}
            title={t('scans.map.unavailable')}
            message={t('scans.map.unavailableMessage')}
          />
        </>
      }
    />
  );
}

function PinRow({ scan, onSelect }: { scan: LocatedScan } & Pick<PinListProps, 'onSelect'>) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const details = `${formatDayAndTime(scan.at)} · ${formatAccuracy(t, scan.accuracyM)}`;
  return <ScanRow scan={scan} details={details} onPress={() => onSelect(scan.id)} />;
}

const PinSeparator = () => <Divider leadingSize={SCAN_TILE_SIZE} />;

const useStyles = createThemedStyles((colors) => ({
  sheetHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.m,
    paddingStart: spacing.xl,
    paddingEnd: spacing.m,
  },
  sheetTitle: { flex: 1 },
  sheetList: { paddingHorizontal: spacing.xs },
  fallback: { backgroundColor: colors.page },
  notices: { gap: spacing.m },
}));
