import { useNavigation } from '@react-navigation/native';
import Contact from 'lucide-react-native/icons/contact';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { SubmitFooter } from '@/components/shared/forms/SubmitFooter';
import { ItemGate } from '@/components/shared/ItemGate';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { showToast } from '@/components/shared/toasts';
import { FormTextField, IconTile, Row, RowGroup, Section } from '@/components/ui';
import { useActionForm } from '@/hooks/useActionForm';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions } from '@/store';

import { createDescriptionSchema } from './claimSchemas';

/** Brand and contents belong to the item, so they exist independently of a claim. */
export function ClaimDescriptionScreen({ route }: RootScreenProps<'ClaimDescription'>) {
  return (
    <ItemGate itemId={route.params.itemId}>{(item) => <DescriptionForm item={item} />}</ItemGate>
  );
}

function DescriptionForm({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateItem } = useActions();
  const form = useActionForm({
    schema: createDescriptionSchema(t),
    defaultValues: { brand: item.brand ?? '', contents: item.contents ?? '' },
    async onSubmit(values) {
      await updateItem(item.id, values);
      showToast('success', t('claim.description.saved'));
      disablePrompt();
      navigation.goBack();
    },
  });
  const disablePrompt = useUnsavedChangesPrompt(form.isDirty);

  return (
    <Screen
      header={<StackHeader title={t('claim.description.title')} isModal />}
      footer={<SubmitFooter form={form} label={t('common.save')} />}
    >
      <FormTextField
        control={form.control}
        name="brand"
        label={t('claim.facts.brand')}
        autoCapitalize="words"
        autoComplete="off"
        {...form.getNextKeyProps('contents')}
      />
      <FormTextField
        control={form.control}
        name="contents"
        label={t('claim.facts.contents')}
        hint={t('claim.description.contentsHint')}
        multiline
      />
      <Section title={t('claim.description.otherFields')}>
        <RowGroup>
          <Row
            title={t('claim.description.itemFields')}
            leading={<IconTile icon={ReceiptText} />}
            onPress={() => navigation.navigate('ItemForm', { itemId: item.id })}
          />
          <Row
            title={t('claim.description.contactFields')}
            leading={<IconTile icon={Contact} tone="success" />}
            onPress={() => navigation.navigate('ContactDetails')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
