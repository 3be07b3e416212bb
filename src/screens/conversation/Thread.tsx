import Nfc from 'lucide-react-native/icons/nfc';
import { Fragment, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Item, Scan } from '@/api/types';
import { LoadingState } from '@/components/shared/LoadingState';
import { Icon, Notice, Text } from '@/components/ui';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useActions, useSyncStatus, type ConversationMessage } from '@/store';
import { iconSizes, sizes, spacing } from '@/theme';
import { isLocated } from '@/utils/scanLocation';

import { LocationCard } from './LocationCard';
import { MessageBubble } from './MessageBubble';

interface ThreadProps {
  scan: Scan;
  item: Item;
  messages: ConversationMessage[];
  /** Notices, shown after the latest message. */
  children: ReactNode;
}

/** The scan, its location and its messages in time order. The server allows 100 messages. */
export function Thread({ scan, item, messages, children }: ThreadProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToLatest = () => scrollViewRef.current?.scrollToEnd({ animated: false });

  const locationCard = isLocated(scan) && <LocationCard scan={scan} item={item} />;
  const messageAfterLocation = messages.find(
    ({ at, queueEntry }) => queueEntry || Date.parse(at) >= Date.parse(scan.locatedAt ?? scan.at),
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      role="log"
      tabIndex={0}
      aria-label={t('conversation.title')}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToLatest}
      onLayout={scrollToLatest}
    >
      <View style={styles.scanEvent}>
        <Icon icon={Nfc} size={iconSizes.s} color="mutedText" />
        <Text variant="caption" color="mutedText" align="center" style={styles.scanEventText}>
          {t('conversation.scanned')} · {formatDayAndTime(scan.at)}
          {!locationCard && `\n${t('scans.noLocation')}`}
        </Text>
      </View>
      {messages.map((message) => (
        <Fragment key={message.id}>
          {message === messageAfterLocation && locationCard}
          <MessageBubble message={message} canRetry={!scan.isClosed} />
        </Fragment>
      ))}
      {!messageAfterLocation && locationCard}
      {scan.lastMessageAt && messages.every(({ queueEntry }) => queueEntry) && <MissingMessages />}
      {!scan.lastMessageAt && messages.length === 0 && !scan.isClosed && (
        <View style={styles.emptyState}>
          <Text variant="cardTitle" align="center">
            {t('conversation.empty.title')}
          </Text>
          <Text color="secondaryText" align="center">
            {t('conversation.empty.message')}
          </Text>
        </View>
      )}
      {children}
    </ScrollView>
  );
}

/** The scan has messages that are not on this device. */
function MissingMessages() {
  const { t } = useTranslation();
  const { refresh } = useActions();
  const { isOffline, syncError } = useSyncStatus();
  if (!isOffline && !syncError) return <LoadingState cardCount={1} tileSize={sizes.smallTile} />;
  return (
    <Notice
      tone="warning"
      message={t('conversation.messagesUnavailable')}
      actions={[{ label: t('common.retry'), onPress: refresh }]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.m,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.l,
  },
  scanEvent: { flexDirection: 'row', justifyContent: 'center', gap: spacing.s },
  scanEventText: { flexShrink: 1 },
  emptyState: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.xl },
});
