import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bell from 'lucide-react-native/icons/bell';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useProfileForm } from '@/hooks/useProfileForm';
import { useAdapters } from '@/services/AdaptersContext';
import { useAccount, useActions, useServiceInfo } from '@/store';
import type { Profile } from '@/utils/accountSchemas';
import { playOutcomeHaptic } from '@/utils/haptics';
import { isOwnerReachable } from '@/utils/reachability';

const UNREACHABLE_OPTIONS = [
  { value: 'shareContact', labelKey: 'dashboard.unreachable.shareContact', icon: Eye },
  { value: 'turnOnAlerts', labelKey: 'dashboard.unreachable.turnOnAlerts', icon: Bell },
  { value: 'continue', labelKey: 'onboarding.continueAnyway', icon: ArrowRight },
] as const;

/** Submitting asks for the notification permission, so that the prompt needs no step of its own. */
export function useOnboardingForm() {
  const { t } = useTranslation();
  const account = useAccount();
  const serviceInfo = useServiceInfo();
  const { updateAccount } = useActions();
  const { systemLinks } = useAdapters();
  const { requestChoice } = useDialogs();
  const { permission, requestPermission } = useNotificationPermission();
  const form = useProfileForm(submitProfile);
  const hasPush = serviceInfo?.hasPush !== false;

  async function submitProfile(profile: Profile) {
    const needsPermission = hasPush && account.notificationsEnabled && permission !== 'granted';
    const currentPermission = needsPermission
      ? await requestPermission()
      : (permission ?? 'undetermined');
    const isReachable = isOwnerReachable(
      { ...account, ...profile },
      currentPermission,
      serviceInfo,
    );
    const choice = isReachable ? 'continue' : await showUnreachableWarning();

    if (choice === 'shareContact') shareContact(profile);
    if (choice === 'turnOnAlerts') {
      await updateAccount({ notificationsEnabled: true });
      if (currentPermission === 'denied') await systemLinks.openAppSettings();
    }
    if (choice === 'continue') {
      await updateAccount({ ...profile, onboardingCompleted: true });
      playOutcomeHaptic('success');
    }
  }

  function showUnreachableWarning() {
    playOutcomeHaptic('warning');
    return requestChoice({
      title: t('dashboard.unreachable.title'),
      message: t('dashboard.unreachable.message'),
      options: UNREACHABLE_OPTIONS.filter(({ value }) => hasPush || value !== 'turnOnAlerts').map(
        ({ labelKey, ...option }) => ({ ...option, label: t(labelKey) }),
      ),
    });
  }

  /** Turns on one share toggle in the form; the user reviews it and submits again. */
  function shareContact({ phone, email }: Profile) {
    const contact = email && !phone ? 'email' : 'phone';
    form.setValue(contact === 'phone' ? 'sharePhone' : 'shareEmail', true, { shouldDirty: true });
    form.setFocus(contact);
  }

  return { form, permission };
}
