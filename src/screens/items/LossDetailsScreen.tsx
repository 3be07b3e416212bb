import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { SubmitFooter } from '@/components/shared/forms/SubmitFooter';
import { ItemGate } from '@/components/shared/ItemGate';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { FormTextField, Notice } from '@/components/ui';
import { useActionForm } from '@/hooks/useActionForm';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions } from '@/store';

import { createLossDetailsSchema } from './itemSchemas';

export function LossDetailsScreen({ route }: RootScreenProps<'LossDetails'>) {
  return (
    <ItemGate itemId={route.params.itemId}>{(item) => <LossDetailsForm item={item} />}</ItemGate>
  );
}

function LossDetailsForm({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateItem } = useActions();
  const form = useActionForm({
    schema: createLossDetailsSchema(t),
    defaultValues: {
      lastKnownLocation: item.lastKnownLocation ?? '',
      lostNote: item.lostNote ?? '',
    },
    async onSubmit(details) {
      await updateItem(item.id, details);
      disablePrompt();
      navigation.goBack();
    },
  });
  const disablePrompt = useUnsavedChangesPrompt(form.isDirty);

  return (
    <Screen
      header={<StackHeader title={t('items.loss.title')} isModal />}
      footer={<SubmitFooter form={form} label={t('common.save')} />}
    >
      <SyncNotices operationKey={`items/${item.id}`} />
      <FormTextField
        control={form.control}
        name="lastKnownLocation"
        label={t('items.loss.lastKnownLocation')}
        placeholder={t('items.loss.lastKnownLocationPlaceholder')}
        icon={MapPin}
        autoComplete="off"
        {...form.getNextKeyProps('lostNote')}
      />
      <FormTextField
        control={form.control}
        name="lostNote"
        label={t('items.loss.note')}
        placeholder={t('items.loss.notePlaceholder')}
        multiline
      />
      <Notice icon={EyeOff} message={t('items.loss.privacy')} />
    </Screen>
  );
}
