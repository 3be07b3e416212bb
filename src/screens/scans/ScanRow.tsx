import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Scan } from '@/api/types';
import { ItemTile } from '@/components/shared/ItemTile';
import { UnreadBadge } from '@/components/shared/UnreadBadge';
import { Icon, Text, Touchable } from '@/components/ui';
import { formatMessage } from '@/i18n/formatMessage';
import { useItem } from '@/store';
import { iconSizes, spacing } from '@/theme';
import { isLocated } from '@/utils/scanLocation';

export const SCAN_TILE_SIZE = 44;

interface ScanRowProps {
  scan: Scan;
  /** Shown beside the item's name. */
  time?: string;
  /** Shown after the location icon. */
  details: string;
  onPress: () => void;
}

export function ScanRow({ scan, time, details, onPress }: ScanRowProps) {
  const { t } = useTranslation();
  const item = useItem(scan.itemId);
  if (!item) return null;

  const isUnread = scan.unreadCount > 0;
  const hasLocation = isLocated(scan);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <ItemTile item={item} size={SCAN_TILE_SIZE} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="body" weight="semibold" numberOfLines={1} style={styles.flexible}>
            {item.name}
          </Text>
          {time && (
            <Text variant="small" color={isUnread ? 'link' : 'mutedText'}>
              {time}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Icon
            icon={hasLocation ? MapPin : MapPinOff}
            size={iconSizes.s}
            color={hasLocation ? 'accent' : 'mutedText'}
          />
          <Text variant="small" color="secondaryText" style={styles.flexible}>
            {details}
          </Text>
        </View>
        {scan.latestMessage && (
          <View style={styles.line}>
            <Text
              weight={isUnread ? 'semibold' : 'regular'}
              numberOfLines={2}
              style={styles.flexible}
            >
              {t('scans.quote', { message: formatMessage(t, scan.latestMessage) })}
            </Text>
            {isUnread && <UnreadBadge count={scan.unreadCount} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.l, padding: spacing.l },
  texts: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  flexible: { flex: 1 },
});
