import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/shared/account/ProfileFields';
import { SubmitFooter } from '@/components/shared/forms/SubmitFooter';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { SyncNotices } from '@/components/shared/SyncNotices';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useUnsavedChangesPrompt } from '@/hooks/useUnsavedChangesPrompt';
import type { RootScreenProps } from '@/navigation/routes';
import { useActions } from '@/store';
import type { Profile } from '@/utils/accountSchemas';
import { playOutcomeHaptic } from '@/utils/haptics';

export function ContactDetailsScreen({ navigation }: RootScreenProps<'ContactDetails'>) {
  const { t } = useTranslation();
  const { updateAccount } = useActions();
  const form = useProfileForm(saveProfile);
  const disablePrompt = useUnsavedChangesPrompt(form.isDirty);

  async function saveProfile(profile: Profile) {
    await updateAccount(profile);
    playOutcomeHaptic('success');
    disablePrompt();
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title={t('settings.details.title')} isModal />}
      footer={<SubmitFooter form={form} label={t('common.save')} />}
    >
      <SyncNotices operationKey="account" />
      <ProfileFields form={form} />
    </Screen>
  );
}
