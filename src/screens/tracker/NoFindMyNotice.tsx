import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

export function NoFindMyNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      icon={MapPinOff}
      title={t('tracker.noFindMy.title')}
      message={t('tracker.noFindMy.message')}
    />
  );
}
