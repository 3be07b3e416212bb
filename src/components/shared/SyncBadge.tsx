import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useIsNoticeablyPending } from '@/hooks/useIsNoticeablyPending';
import { useRejectedOperations } from '@/store';

/** "Not saved" or "Pending" for the writes under `operationKey`, such as `items/{id}`. */
export function SyncBadge({ operationKey }: { operationKey: string }) {
  const { t } = useTranslation();
  const isPending = useIsNoticeablyPending(operationKey);
  const isRejected = useRejectedOperations(operationKey).length > 0;
  if (isRejected) return <Badge tone="danger" icon={CircleAlert} label={t('common.notSaved')} />;
  if (isPending) return <Badge tone="warning" icon={Clock} label={t('common.pending')} />;
  return null;
}
