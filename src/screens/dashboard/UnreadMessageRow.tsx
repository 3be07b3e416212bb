import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/api/types';
import { Icon, Text, Touchable } from '@/components/ui';
import { formatMessage } from '@/i18n/formatMessage';
import { useUserState } from '@/store';
import { iconSizes, spacing, tones, useTheme } from '@/theme';

/** The newest of the item's conversations that has an unread message. */
export function UnreadMessageRow({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const scan = useUserState(({ view }) =>
    view.scans.scans.find(({ itemId, unreadCount }) => itemId === item.id && unreadCount > 0),
  );
  if (!scan?.latestMessage) return null;

  const { foreground, background } = tones[item.status === 'lost' ? 'danger' : 'info'];
  return (
    <Touchable
      onPress={() => navigation.navigate('Conversation', { scanId: scan.id })}
      style={[styles.row, { backgroundColor: colors[background] }]}
    >
      <Icon icon={MessageCircle} color={foreground} />
      <View style={styles.texts}>
        <Text variant="small" weight="semibold" color={foreground}>
          {t('dashboard.finderMessage', { count: scan.unreadCount })}
        </Text>
        <Text variant="small" numberOfLines={2}>
          {formatMessage(t, scan.latestMessage)}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={iconSizes.l} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.l,
    paddingStart: spacing.xl,
    paddingEnd: spacing.l,
    paddingVertical: spacing.m + spacing.xxs,
  },
  texts: { flex: 1 },
});
