import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/store';
import { createProfileSchema, type Profile } from '@/utils/accountSchemas';
import { formatPhone } from '@/utils/phone';

import { useActionForm } from './useActionForm';

export type ProfileForm = ReturnType<typeof useProfileForm>;

/** The form behind `ProfileFields`: the display name, the contacts and their share toggles. */
export function useProfileForm(onSubmit: (profile: Profile) => Promise<void>) {
  const { t } = useTranslation();
  const { displayName, phone, email, sharePhone, shareEmail } = useAccount();
  const regionCode = useLocales()[0]?.regionCode;

  return useActionForm({
    schema: createProfileSchema(t, regionCode),
    values: {
      displayName,
      phone: phone ? formatPhone(phone) : '',
      email: email ?? '',
      sharePhone,
      shareEmail,
    },
    // Untouched fields follow the account, so saving never reverts a change from another device.
    resetOptions: { keepDirtyValues: true },
    onSubmit,
  });
}
