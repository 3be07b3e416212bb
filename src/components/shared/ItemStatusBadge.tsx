import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { ItemStatus } from '@/api/types';
import { Badge } from '@/components/ui';

const STATUS_STYLES = {
  normal: { tone: 'neutral' },
  lost: { tone: 'lost', icon: TriangleAlert },
  found: { tone: 'success', icon: Check },
} as const;

export function ItemStatusBadge({ status, label }: { status: ItemStatus; label?: string }) {
  const { t } = useTranslation();
  return <Badge label={label ?? t(`common.itemStatuses.${status}`)} {...STATUS_STYLES[status]} />;
}
