import { useIsFocused } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Item, Scan } from '@/api/types';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { Notice } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import { useActions, useMessages, type ConversationMessage } from '@/store';
import { createThemedStyles, spacing } from '@/theme';

import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { PresetReplies } from './PresetReplies';
import { Thread } from './Thread';

export function Conversation({ scan, item }: { scan: Scan; item: Item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const messages = useMessages(scan.id);
  const [draft, setDraft] = useState('');
  const hasDraft = draft.trim() !== '';
  useUnsavedChangesPrompt(hasDraft);
  useReadReceipt(scan, messages);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, for which the footer already leaves room.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <ConversationHeader scan={scan} item={item} />
      <View style={styles.body}>
        <Thread scan={scan} item={item} messages={messages}>
          <SyncNotices operationKey={`items/${item.id}/status`} />
        </Thread>
        {!scan.isClosed && !hasDraft && <PresetReplies scanId={scan.id} />}
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.s }]}>
        {scan.isClosed && (
          <Notice
            tone="neutral"
            icon={Lock}
            title={t('conversation.closed.title')}
            message={t('conversation.closed.message')}
          />
        )}
        {(!scan.isClosed || hasDraft) && <Composer scan={scan} draft={draft} onChange={setDraft} />}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Marks the finder's messages as read, but only while the owner can see them. */
function useReadReceipt({ id, unreadCount }: Scan, messages: ConversationMessage[]) {
  const { markScanRead } = useActions();
  const runAction = useRunAction();
  const isFocused = useIsFocused();
  const messageCount = messages.length;

  useEffect(() => {
    if (!isFocused || unreadCount === 0) return;
    function markIfVisible() {
      if (AppState.currentState !== 'background') void runAction(markScanRead(id));
    }
    markIfVisible();
    const subscription = AppState.addEventListener('change', markIfVisible);
    return () => subscription.remove();
  }, [id, unreadCount, messageCount, isFocused, markScanRead, runAction]);
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  body: {
    flex: 1,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  footer: { gap: spacing.m, paddingHorizontal: spacing.xl, paddingTop: spacing.l },
}));
