import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Item, Scan } from '@/api/types';
import { ItemStatusBadge } from '@/components/shared/ItemStatusBadge';
import { ItemTile } from '@/components/shared/ItemTile';
import { UnreadBadge } from '@/components/shared/UnreadBadge';
import { Button, Icon, IconButton, Text } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { formatAccuracy } from '@/i18n/formatAccuracy';
import { formatMessage } from '@/i18n/formatMessage';
import { createThemedStyles, iconSizes, radii, sizes, spacing } from '@/theme';
import type { LocatedScan } from '@/utils/scanLocation';

import { SheetCloseButton } from './MapSheet';

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;
/** On a shorter screen the texts are cut earlier, so that Reply needs no scrolling. */
const MIN_HEIGHT_FOR_FULL_TEXT = 700;

export function PinDetails({ scan, item }: { scan: LocatedScan; item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const runAction = useRunAction();
  const { formatDayAndTime, formatAge } = useDateFormatter();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_TEXT;
  const replyLabel = t(scan.latestMessage ? 'scans.pin.reply' : 'scans.pin.write');

  function copyCoordinates() {
    const values = [scan.lat, scan.lng].map((value) => value.toFixed(COORDINATE_DECIMAL_COUNT));
    void runAction(setStringAsync(values.join(', ')), t('scans.pin.coordinatesCopied'));
  }

  return (
    <View aria-live="polite" style={styles.details}>
      <View style={styles.header}>
        <ItemTile item={item} size={isCompact ? 40 : 52} />
        <View style={styles.flexible}>
          <Text role="heading" variant="cardTitle" numberOfLines={isCompact ? 1 : 2}>
            {item.name}
          </Text>
          <View style={styles.subtitle}>
            <Text variant="small" color="secondaryText">
              {formatDayAndTime(scan.at)}
            </Text>
            {item.status !== 'normal' && <ItemStatusBadge status={item.status} />}
          </View>
        </View>
        <SheetCloseButton />
      </View>
      <View style={styles.position}>
        <Icon icon={MapPin} size={iconSizes.s} color="accent" />
        <Text variant="small" color="secondaryText" style={styles.flexible}>
          {t('scans.pin.age', { age: formatAge(scan.locatedAt) })} ·{' '}
          {formatAccuracy(t, scan.accuracyM)}
        </Text>
      </View>
      <FinderMessages scan={scan} lineCount={isCompact ? 2 : 4} />
      <View style={styles.actions}>
        <Button
          label={scan.isClosed ? t('scans.pin.viewConversation') : replyLabel}
          icon={scan.latestMessage && !scan.isClosed ? Reply : MessageCircle}
          style={styles.flexible}
          onPress={() => navigation.navigate('Conversation', { scanId: scan.id })}
        />
        <IconButton
          icon={Copy}
          label={t('scans.pin.copyCoordinates')}
          color="link"
          style={styles.copyButton}
          onPress={copyCoordinates}
        />
      </View>
    </View>
  );
}

/** The first message usually describes the location, so it stays beside the latest one. */
function FinderMessages({ scan, lineCount }: { scan: Scan; lineCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!scan.latestMessage) return null;

  const firstText = formatMessage(t, { preset: scan.messagePreset, text: scan.message });
  const latestText = formatMessage(t, scan.latestMessage);
  return (
    <View style={styles.messages}>
      <View style={styles.flexible}>
        <Text variant="caption" color="secondaryText">
          {t('scans.pin.message')}
        </Text>
        <Text variant="body" numberOfLines={lineCount}>
          {firstText}
        </Text>
        {latestText !== firstText && (
          <Text variant="small" color="secondaryText" numberOfLines={1}>
            {t('scans.pin.latestMessage', { message: latestText })}
          </Text>
        )}
      </View>
      {scan.unreadCount > 0 && <UnreadBadge count={scan.unreadCount} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: { gap: spacing.l, paddingHorizontal: spacing.xl, paddingBottom: spacing.l },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.l, marginEnd: -spacing.m },
  flexible: { flex: 1, gap: spacing.xxs },
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.m },
  position: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  messages: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    padding: spacing.l,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  actions: { flexDirection: 'row', gap: spacing.m },
  copyButton: { width: sizes.button, borderRadius: radii.control, backgroundColor: colors.tint },
}));
