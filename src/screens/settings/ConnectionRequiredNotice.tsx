import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useIsOffline } from '@/store';

/** The offline notice of a form whose action cannot be queued. */
export function ConnectionRequiredNotice() {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <Notice
      tone="neutral"
      icon={CloudOff}
      title={t('sync.offline')}
      message={t('settings.connectionRequired')}
    />
  );
}
