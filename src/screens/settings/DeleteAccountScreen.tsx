import Luggage from 'lucide-react-native/icons/luggage';
import Tag from 'lucide-react-native/icons/tag';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { identifierInputProps } from '@/components/shared/forms/inputProps';
import { SubmitFooter } from '@/components/shared/forms/SubmitFooter';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { Card, FormTextField, IconTile, Row, RowGroup, Section, Text } from '@/components/ui';
import { useActionForm } from '@/hooks/useActionForm';
import { useAccount, useAppActions } from '@/store';
import { spacing } from '@/theme';

import { ConnectionRequiredNotice } from './ConnectionRequiredNotice';
import { ExportRow } from './ExportRow';

/** The same word in every language. */
const CONFIRMATION_WORD = 'DELETE';

const CONSEQUENCES = [
  { name: 'account', icon: UserRoundX },
  { name: 'items', icon: Luggage },
  { name: 'tags', icon: Tag },
] as const;

const isConfirmationWord = (input: string) => input.trim().toUpperCase() === CONFIRMATION_WORD;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { deleteAccount } = useAppActions();
  const isAppleAccount = useAccount().signInEmail === null;
  const instruction = t('settings.deletion.instruction', { word: CONFIRMATION_WORD });
  const form = useActionForm({
    schema: z.object({ confirmation: z.string().refine(isConfirmationWord, instruction) }),
    defaultValues: { confirmation: '' },
    onSubmit: deleteAccount,
  });
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });

  return (
    <Screen
      header={<StackHeader title={t('settings.deletion.title')} isModal />}
      footer={
        <SubmitFooter
          form={form}
          label={t('settings.deletion.submit')}
          variant="danger"
          disabled={!isConfirmationWord(confirmation)}
        />
      }
    >
      <ConnectionRequiredNotice />
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          {t('settings.deletion.heading')}
        </Text>
        <Text color="secondaryText">{t('settings.deletion.message')}</Text>
        {isAppleAccount && <Text color="secondaryText">{t('settings.deletion.apple')}</Text>}
      </View>
      <RowGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <Row
            key={name}
            title={t(`settings.deletion.${name}.title`)}
            subtitle={t(`settings.deletion.${name}.message`)}
            leading={<IconTile icon={icon} tone="danger" />}
          />
        ))}
      </RowGroup>
      <FormTextField
        control={form.control}
        name="confirmation"
        label={instruction}
        {...identifierInputProps}
        returnKeyType="done"
      />
      <Section title={t('settings.deletion.keepCopy')}>
        <Card>
          <ExportRow />
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.s, paddingHorizontal: spacing.xs },
});
