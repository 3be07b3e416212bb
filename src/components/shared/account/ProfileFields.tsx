import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, FormTextField, IconTile, Section, SwitchRow, Text } from '@/components/ui';
import type { ProfileForm } from '@/hooks/useProfileForm';
import { spacing } from '@/theme';

import { inputProps } from '../forms/inputProps';

export function ProfileFields({ form }: { form: ProfileForm }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.fields.name')}
        hint={t('auth.fields.nameHint')}
        {...inputProps.name}
        {...form.getNextKeyProps('phone')}
      />
      <Section title={t('settings.contacts.title')} note={t('common.optional')}>
        <Card>
          <View style={styles.field}>
            <FormTextField
              control={form.control}
              name="phone"
              label={t('auth.fields.phone')}
              {...inputProps.phone}
              {...form.getNextKeyProps('email')}
            />
          </View>
          <ShareSwitch form={form} name="sharePhone" />
          <Divider />
          <View style={styles.field}>
            <FormTextField
              control={form.control}
              name="email"
              label={t('auth.fields.contactEmail')}
              returnKeyType="done"
              {...inputProps.email}
            />
          </View>
          <ShareSwitch form={form} name="shareEmail" />
        </Card>
        <Text variant="small" color="secondaryText" style={styles.footnote}>
          {t('settings.contacts.footnote')}
        </Text>
      </Section>
    </>
  );
}

function ShareSwitch({ form, name }: { form: ProfileForm; name: 'sharePhone' | 'shareEmail' }) {
  const { t } = useTranslation();
  const { field } = useController({
    control: form.control,
    name,
    // The error about a missing shared contact is shown on the contact's own field.
    rules: { deps: name === 'sharePhone' ? 'phone' : 'email' },
  });
  return (
    <SwitchRow
      title={t(`auth.fields.${name}`)}
      leading={
        <IconTile icon={field.value ? Eye : EyeOff} tone={field.value ? 'success' : 'neutral'} />
      }
      isOn={field.value}
      onChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.l, paddingTop: spacing.l },
  footnote: { paddingHorizontal: spacing.xs },
});
