import { useWatch } from 'react-hook-form';

import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useProfileForm } from '@/hooks/useProfileForm';
import type { NotificationPermission } from '@/services/push/pushDevice';
import { useAccount, useActions, useServiceInfo } from '@/store';
import type { Profile } from '@/utils/accountSchemas';
import { playOutcomeHaptic } from '@/utils/haptics';
import { isOwnerReachable } from '@/utils/reachability';

/** Submitting asks for the notification permission, so that the prompt costs no extra step. */
export function useOnboardingForm() {
  const account = useAccount();
  const serviceInfo = useServiceInfo();
  const { updateAccount } = useActions();
  const { permission, requestPermission } = useNotificationPermission();
  const form = useProfileForm(completeOnboarding);
  const [phone, email, sharePhone, shareEmail] = useWatch({
    control: form.control,
    name: ['phone', 'email', 'sharePhone', 'shareEmail'],
  });

  function isReachableWith(assumedPermission: NotificationPermission) {
    const contacts = { phone: phone || null, email: email || null, sharePhone, shareEmail };
    return isOwnerReachable({ ...account, ...contacts }, assumedPermission, serviceInfo);
  }

  async function completeOnboarding(profile: Profile) {
    const needsPermission = account.notificationsEnabled && serviceInfo?.hasPush !== false;
    if (needsPermission && permission === 'undetermined') {
      const answer = await requestPermission();
      // The refusal has just made the warning appear; the user reads it before going on.
      if (!isReachableWith(answer)) return playOutcomeHaptic('warning');
    }
    await updateAccount({ ...profile, onboardingCompleted: true });
    playOutcomeHaptic('success');
  }

  return {
    form,
    permission,
    // Until the user has answered the prompt, notifications count as an alert channel.
    isReachable: isReachableWith(permission === 'denied' ? 'denied' : 'granted'),
  };
}
