import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IssuedTagCode, Item } from '@/api/types';
import { ItemGate } from '@/components/shared/ItemGate';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { Button, Card, Notice, StepList } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import type { RootScreenProps } from '@/navigation/routes';
import { useAdapters } from '@/services/AdaptersContext';
import { spacing } from '@/theme';

import { LabelPreview } from './LabelPreview';
import { buildLabelSheetHtml, LABEL_STEPS } from './labelSheet';
import { LinkedTagGate } from './LinkedTagGate';

export function TagLabelScreen({ route }: RootScreenProps<'TagLabel'>) {
  const { t } = useTranslation();
  return (
    <ItemGate itemId={route.params.itemId}>
      {(item) => (
        <LinkedTagGate item={item} title={t('tags.label.title')}>
          {(tag) => <TagLabel item={item} tag={tag} />}
        </LinkedTagGate>
      )}
    </ItemGate>
  );
}

type Output = 'printDocument' | 'shareDocument';

function TagLabel({ item, tag }: { item: Item; tag: IssuedTagCode }) {
  const { t } = useTranslation();
  const { documents } = useAdapters();
  const runAction = useRunAction();
  const [pendingOutput, setPendingOutput] = useState<Output | null>(null);

  async function exportLabel(output: Output) {
    setPendingOutput(output);
    const html = buildLabelSheetHtml(t, tag, item.name);
    const savingPdf = documents.savePdf({ fileName: `Revoir-${tag.tagCode}.pdf`, html });
    await runAction(savingPdf.then((pdf) => documents[output](pdf)));
    setPendingOutput(null);
  }

  return (
    <Screen
      header={<StackHeader title={t('tags.label.title')} isModal />}
      footer={
        <View style={styles.actions}>
          <Button
            label={t('tags.label.share')}
            icon={Share}
            variant="outline"
            isLoading={pendingOutput === 'shareDocument'}
            disabled={pendingOutput !== null}
            style={styles.action}
            onPress={() => exportLabel('shareDocument')}
          />
          <Button
            label={t('tags.label.print')}
            icon={Printer}
            isLoading={pendingOutput === 'printDocument'}
            disabled={pendingOutput !== null}
            style={styles.action}
            onPress={() => exportLabel('printDocument')}
          />
        </View>
      }
    >
      <LabelPreview tag={tag} />
      <Card isPadded>
        <StepList steps={LABEL_STEPS.map((step) => t(`tags.label.steps.${step}`))} />
      </Card>
      <Notice tone="success" icon={ShieldCheck} message={t('tags.label.privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.m },
  action: { flexGrow: 1 },
});
