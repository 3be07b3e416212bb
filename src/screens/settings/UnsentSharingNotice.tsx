import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useIsPending, useSyncStatus } from '@/store';

/** A contact that the user has just hidden stays public until the server has the change. */
export function UnsentSharingNotice() {
  const { t } = useTranslation();
  const { isOffline, syncError } = useSyncStatus();
  const isPending = [
    useIsPending('account/phone'),
    useIsPending('account/email'),
    useIsPending('account/sharePhone'),
    useIsPending('account/shareEmail'),
  ].includes(true);
  if (!isPending || !(isOffline || syncError)) return null;
  return <Notice tone="warning" icon={Clock} message={t('settings.sharing.unsent')} />;
}
