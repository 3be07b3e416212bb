import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Nfc from 'lucide-react-native/icons/nfc';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item, Scan } from '@/api/types';
import { LoadingState } from '@/components/shared/LoadingState';
import { ScanMiniMap } from '@/components/shared/ScanMiniMap';
import { UnreadBadge } from '@/components/shared/UnreadBadge';
import { Card, Divider, IconTile, Notice, Row, Section } from '@/components/ui';
import { useOpenScan } from '@/hooks/useOpenScan';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { formatMessage } from '@/i18n/formatMessage';
import { useIsOffline, useScanQuery } from '@/store';
import { sizes } from '@/theme';
import { isLocated } from '@/utils/scanLocation';

const RECENT_SCAN_COUNT = 3;
const RECENT_POSITION_COUNT = 5;

/** An item's recent positions and scans. */
export function ItemScansSection({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { openScansTab } = useOpenScan();
  const isOffline = useIsOffline();
  const { scans, hasMore, error, loadMore } = useScanQuery({ itemId: item.id }, RECENT_SCAN_COUNT);

  if (scans.length > 0) {
    const showHistory = () => openScansTab({ view: 'history', itemId: item.id });
    return (
      <Section
        title={t('scans.title')}
        action={{ label: t('common.seeAll'), onPress: showHistory }}
      >
        <Card>
          <RecentPositions item={item} />
          {scans.slice(0, RECENT_SCAN_COUNT).map((scan, index) => (
            <Fragment key={scan.id}>
              {index > 0 && <Divider leadingSize={sizes.rowTile} />}
              <RecentScanRow scan={scan} />
            </Fragment>
          ))}
        </Card>
      </Section>
    );
  }

  function renderPlaceholder() {
    if (!hasMore || item.lastScanAt === null) {
      return (
        <Card>
          <Row
            title={t('scans.item.emptyTitle')}
            subtitle={t(item.idTagCode ? 'scans.item.emptyMessage' : 'scans.item.noTagMessage')}
            leading={<IconTile icon={Nfc} tone="neutral" size={sizes.rowTile} />}
          />
        </Card>
      );
    }
    if (isOffline) return <Notice tone="neutral" message={t('scans.older.offline')} />;
    if (!error) return <LoadingState cardCount={1} tileSize={sizes.rowTile} />;
    const retryAction = { label: t('common.retry'), onPress: loadMore };
    return <Notice tone="danger" message={t(`errors.${error}`)} actions={[retryAction]} />;
  }

  return <Section title={t('scans.title')}>{renderPlaceholder()}</Section>;
}

function RecentPositions({ item }: { item: Item }) {
  const { openScansTab } = useOpenScan();
  const { scans } = useScanQuery({ itemId: item.id, hasLocation: true }, 1);
  const [latestScan, ...earlierScans] = scans.slice(0, RECENT_POSITION_COUNT).filter(isLocated);
  if (!latestScan) return null;
  return (
    <ScanMiniMap
      item={item}
      latestScan={latestScan}
      earlierScans={earlierScans}
      onPress={() => openScansTab({ view: 'map', itemId: item.id })}
    />
  );
}

function RecentScanRow({ scan }: { scan: Scan }) {
  const { t } = useTranslation();
  const { openScan } = useOpenScan();
  const { formatDayAndTime } = useDateFormatter();
  const { latestMessage, unreadCount } = scan;
  const locationIcon = isLocated(scan) ? MapPin : Nfc;
  const subtitleLines = [
    t(isLocated(scan) ? 'scans.locationShared' : 'scans.noLocation'),
    latestMessage && t('scans.quote', { message: formatMessage(t, latestMessage) }),
  ];
  return (
    <Row
      title={formatDayAndTime(scan.at)}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      subtitleLineCount={2}
      leading={
        <IconTile
          icon={latestMessage ? MessageCircle : locationIcon}
          tone={latestMessage || isLocated(scan) ? 'info' : 'neutral'}
          size={sizes.rowTile}
        />
      }
      trailing={unreadCount > 0 ? <UnreadBadge count={unreadCount} /> : undefined}
      onPress={() => openScan(scan)}
    />
  );
}
