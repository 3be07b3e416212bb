import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { ItemTile } from '@/components/shared/ItemTile';
import { Button, Card, IconTile, Notice, Row } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useActions, useItem, type RejectedEntry } from '@/store';
import { sizes, spacing } from '@/theme';

import { getCorrectionRoute, getEnteredValue } from './rejectedOperation';

export function RejectedChangeCard({ entry }: { entry: RejectedEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const { retryOperation, discardOperation } = useActions();
  const runAction = useRunAction();
  const { operation, rejection } = entry;
  const item = useItem('itemId' in operation.payload ? operation.payload.itemId : null);
  const correctionRoute = getCorrectionRoute(operation);

  async function discardChange() {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(discardOperation(entry.id));
  }

  return (
    <Card>
      <Row
        title={t(`sync.operations.${operation.type}`)}
        subtitle={[item?.name, getEnteredValue(operation)].filter(Boolean).join(' · ')}
        leading={
          item ? (
            <ItemTile item={item} size={sizes.rowTile} />
          ) : (
            <IconTile icon={CloudAlert} tone="danger" size={sizes.rowTile} />
          )
        }
      />
      <View style={styles.body}>
        <Notice tone="danger" message={t(`errors.${rejection.code}`)} />
        <View style={styles.actions}>
          {correctionRoute && item && (
            <Button
              label={t('sync.correct')}
              shape="compact"
              style={styles.action}
              onPress={() => navigation.navigate(correctionRoute, { itemId: item.id })}
            />
          )}
          <Button
            label={t('common.retry')}
            variant="tinted"
            shape="compact"
            style={styles.action}
            onPress={() => runAction(retryOperation(entry.id))}
          />
          <Button
            label={t('sync.discard')}
            variant="neutral"
            shape="compact"
            style={styles.action}
            onPress={discardChange}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.l, padding: spacing.l, paddingTop: spacing.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.m },
  action: { flexGrow: 1 },
});
