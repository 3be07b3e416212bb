import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import type { AppErrorCode } from '@/api/appError';
import { Notice } from '@/components/ui';

interface LookupFailureProps {
  code: AppErrorCode;
  onEnterManually: () => void;
}

export function LookupFailure({ code, onEnterManually }: LookupFailureProps) {
  const { t } = useTranslation();
  const actions = [{ label: t('flights.form.enterManually'), onPress: onEnterManually }];

  if (code === 'flight_not_found') {
    return (
      <Notice
        tone="danger"
        icon={SearchX}
        title={t('errors.flight_not_found')}
        message={t('flights.form.notFoundAdvice')}
        actions={actions}
      />
    );
  }
  const message = code === 'network' ? t('flights.form.needsConnection') : t(`errors.${code}`);
  return <Notice tone="warning" icon={CloudOff} message={message} actions={actions} />;
}
