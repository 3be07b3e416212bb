import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import Luggage from 'lucide-react-native/icons/luggage';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Item, Scan } from '@/api/types';
import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { ItemTile } from '@/components/shared/ItemTile';
import { Button, IconButton, Text } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useActions } from '@/store';
import { sizes, spacing } from '@/theme';

/** Below this width "Mark found" is only in the menu. */
const MIN_WIDTH_FOR_BUTTON = 360;

export function ConversationHeader({ scan, item }: { scan: Scan; item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { requestChoice, requestConfirmation } = useDialogs();
  const { setItemStatus, closeConversation } = useActions();
  const runAction = useRunAction();
  const isLost = item.status === 'lost';

  const openItem = () => navigation.navigate('ItemDetail', { itemId: item.id });
  const markFound = () => runAction(setItemStatus(item.id, 'found'), t('conversation.markedFound'));

  async function confirmClosing() {
    const isConfirmed = await requestConfirmation({
      title: t('conversation.close.title'),
      message: t('conversation.close.message'),
      confirmLabel: t('conversation.close.action'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(closeConversation(scan.id));
  }

  async function openMenu() {
    const options = [
      { label: t('conversation.viewItem'), icon: Luggage, value: openItem },
      isLost && { label: t('conversation.markFound'), icon: CircleCheck, value: markFound },
      !scan.isClosed && {
        label: t('conversation.close.action'),
        icon: Lock,
        isDestructive: true,
        value: confirmClosing,
      },
    ].filter((option) => option !== false);
    const runOption = await requestChoice<() => unknown>({ title: item.name, options });
    runOption?.();
  }

  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
      <ItemTile item={item} size={sizes.rowTile} />
      <View style={styles.texts}>
        <Text role="heading" variant="cardTitle" numberOfLines={1}>
          {t('conversation.finder')}
        </Text>
        <Text variant="small" color="secondaryText" numberOfLines={1}>
          {item.name}
        </Text>
      </View>
      {isLost && width / fontScale >= MIN_WIDTH_FOR_BUTTON && (
        <Button
          label={t('conversation.markFound')}
          variant="tinted"
          shape="pill"
          style={styles.button}
          onPress={markFound}
        />
      )}
      <IconButton icon={EllipsisVertical} label={t('conversation.menu')} onPress={openMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingStart: spacing.xs,
  },
  texts: { flex: 1, marginHorizontal: spacing.m },
  button: { paddingHorizontal: spacing.l },
});
