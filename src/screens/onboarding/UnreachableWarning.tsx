import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { ProfileForm } from '@/hooks/useProfileForm';
import { useRunAction } from '@/hooks/useRunAction';
import { useAdapters } from '@/services/AdaptersContext';
import type { NotificationPermission } from '@/services/push/pushDevice';
import { useActions, useServiceInfo } from '@/store';

interface UnreachableWarningProps {
  form: ProfileForm;
  permission: NotificationPermission | null;
}

export function UnreachableWarning({ form, permission }: UnreachableWarningProps) {
  const { t } = useTranslation();
  const { systemLinks } = useAdapters();
  const { updateAccount } = useActions();
  const serviceInfo = useServiceInfo();
  const runAction = useRunAction();

  function shareContact() {
    const contact = form.getValues('email') && !form.getValues('phone') ? 'email' : 'phone';
    form.setValue(contact === 'phone' ? 'sharePhone' : 'shareEmail', true, { shouldDirty: true });
    form.setFocus(contact);
  }

  async function turnOnAlerts() {
    await updateAccount({ notificationsEnabled: true });
    if (permission === 'denied') await systemLinks.openAppSettings();
  }

  const actions = [{ label: t('dashboard.unreachable.shareContact'), onPress: shareContact }];
  const alertActions = [
    { label: t('dashboard.unreachable.turnOnAlerts'), onPress: () => runAction(turnOnAlerts()) },
  ];
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('dashboard.unreachable.title')}
      message={t('dashboard.unreachable.message')}
      actions={serviceInfo?.hasPush === false ? actions : [...actions, ...alertActions]}
    />
  );
}
