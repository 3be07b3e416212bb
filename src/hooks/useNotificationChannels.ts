import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/services/AdaptersContext';

/** Creates Android's notification channels, and renames them when the language changes. */
export function useNotificationChannels(): void {
  const { t } = useTranslation();
  const { pushDevice, crashReporter } = useAdapters();

  useEffect(() => {
    pushDevice
      .configureChannels(t('common.notificationChannels', { returnObjects: true }))
      .catch(crashReporter.recordError);
  }, [t, pushDevice, crashReporter]);
}
