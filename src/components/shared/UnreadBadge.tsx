import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui';

export function UnreadBadge({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <View role="img" accessible aria-label={t('common.unreadCount', { count })}>
      <Badge tone="primary" label={String(count)} />
    </View>
  );
}
