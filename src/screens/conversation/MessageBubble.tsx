import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { Button, Text } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useDateFormatter } from '@/i18n/DateFormatterProvider';
import { useActions, type ConversationMessage } from '@/store';
import { createThemedStyles, radii, spacing } from '@/theme';

interface MessageBubbleProps {
  message: ConversationMessage;
  canRetry: boolean;
}

export function MessageBubble({ message, canRetry }: MessageBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTimestamp } = useDateFormatter();
  const { sender, preset, text, at, queueEntry } = message;
  const isOwn = sender === 'owner';
  const state = getDeliveryState(message);
  const textColor = state === 'sent' ? 'onPrimary' : 'text';
  const presetText = preset && t(`common.messagePresets.${preset}`);
  const spokenText = [t(`conversation.senders.${sender}`), presetText, text].filter(Boolean);

  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      <View
        accessible
        role="group"
        aria-label={spokenText.join('. ')}
        style={[styles.bubble, isOwn && styles.ownBubble, styles[state]]}
      >
        {presetText && (
          <Text variant="body" weight={text ? 'semibold' : 'regular'} color={textColor}>
            {presetText}
          </Text>
        )}
        {text && (
          <Text variant="body" color={textColor} selectable>
            {text}
          </Text>
        )}
      </View>
      {queueEntry?.rejection ? (
        <>
          <Text
            role="alert"
            variant="caption"
            color="dangerText"
            align="right"
            style={styles.status}
          >
            {t('conversation.delivery.rejected')} · {t(`errors.${queueEntry.rejection.code}`)}
          </Text>
          <RejectedReplyActions entryId={queueEntry.id} canRetry={canRetry} />
        </>
      ) : (
        <Text
          variant="caption"
          color={state === 'pending' ? 'warningText' : 'mutedText'}
          style={styles.status}
        >
          {formatTimestamp(at)}
          {state !== 'received' && ` · ${t(`conversation.delivery.${state}`)}`}
        </Text>
      )}
    </View>
  );
}

function getDeliveryState({ sender, queueEntry }: ConversationMessage) {
  if (sender === 'finder') return 'received';
  if (!queueEntry) return 'sent';
  return queueEntry.rejection ? 'rejected' : 'pending';
}

function RejectedReplyActions({ entryId, canRetry }: { entryId: string; canRetry: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { requestConfirmation } = useDialogs();
  const { retryOperation, discardOperation } = useActions();
  const runAction = useRunAction();

  async function discardReply() {
    const isConfirmed = await requestConfirmation({
      title: t('conversation.discardReply.title'),
      message: t('conversation.discardReply.message'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(discardOperation(entryId));
  }

  return (
    <View style={styles.actions}>
      <Button label={t('sync.discard')} variant="neutral" shape="pill" onPress={discardReply} />
      {canRetry && (
        <Button
          label={t('common.retry')}
          variant="tinted"
          shape="pill"
          onPress={() => runAction(retryOperation(entryId))}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: { alignItems: 'flex-start', gap: spacing.xs },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.l + spacing.xxs,
    paddingVertical: spacing.m + spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.bubble,
  },
  ownBubble: { borderBottomEndRadius: spacing.s },
  received: {
    borderBottomStartRadius: spacing.s,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  sent: { borderColor: colors.primary, backgroundColor: colors.primary },
  pending: { borderColor: colors.strongTint, backgroundColor: colors.strongTint },
  rejected: { borderColor: colors.dangerBorder, backgroundColor: colors.dangerFill },
  status: { paddingHorizontal: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.m },
}));
