import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IssuedTagCode, Item } from '@/api/types';
import { EmptyState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { StackHeader } from '@/components/shared/StackHeader';
import { SyncNotices } from '@/components/shared/SyncNotices';
import type { RootNavigation } from '@/navigation/routes';
import { useIsPending, useServiceInfo } from '@/store';
import { buildTagUrl } from '@/utils/tagCode';

interface LinkedTagGateProps {
  item: Item;
  title: string;
  children: (tag: IssuedTagCode) => ReactNode;
}

/**
 * Renders `children` only for a link that the server has confirmed. A pending code may belong to
 * another account, and a label or sticker that carries it would send finders to that account.
 */
export function LinkedTagGate({ item, title, children }: LinkedTagGateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const serviceInfo = useServiceInfo();
  const operationKey = `items/${item.id}/tag`;
  const isLinkPending = useIsPending(operationKey);
  const tagCode = item.idTagCode;

  if (tagCode && serviceInfo && !isLinkPending) {
    return children({ tagCode, url: buildTagUrl(serviceInfo.publicUrl, tagCode) });
  }
  return (
    <Screen header={<StackHeader title={title} isModal />}>
      <SyncNotices operationKey={operationKey} />
      {tagCode ? (
        <EmptyState
          icon={CloudOff}
          title={t('tags.unconfirmed.title')}
          message={t('tags.unconfirmed.message', { tagCode })}
        />
      ) : (
        <EmptyState
          icon={Tag}
          title={t('tags.unlinked.title')}
          message={t('tags.unlinked.message')}
          action={{
            label: t('tags.link.title'),
            onPress: () => navigation.replace('LinkTag', { itemId: item.id }),
          }}
        />
      )}
    </Screen>
  );
}
