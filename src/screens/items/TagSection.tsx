import { useNavigation } from '@react-navigation/native';
import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import Repeat from 'lucide-react-native/icons/repeat';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { Card, IconTile, Row, RowGroup, Section } from '@/components/ui';
import { useIsNoticeablyPending } from '@/hooks/useIsNoticeablyPending';
import { useRunAction } from '@/hooks/useRunAction';
import { useActions } from '@/store';
import { sizes } from '@/theme';

export function MissingTagCard({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Row
        title={t('tags.link.title')}
        subtitle={t('tags.link.missingHint')}
        leading={<IconTile icon={Nfc} tone="primary" size={sizes.rowTile} />}
        onPress={() => navigation.navigate('LinkTag', { itemId })}
      />
    </Card>
  );
}

export function TagSection({ itemId, tagCode }: { itemId: string; tagCode: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const { unlinkTag } = useActions();
  const runAction = useRunAction();
  const isPending = useIsNoticeablyPending(`items/${itemId}/tag`);

  async function confirmUnlink() {
    const isConfirmed = await requestConfirmation({
      title: t('tags.unlink.title'),
      message: t('tags.released', { tagCode }),
      confirmLabel: t('tags.unlink.action'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(unlinkTag(itemId), t('tags.unlink.done'));
  }

  return (
    <Section title={t('tags.title')} note={isPending ? t('tags.notLinkedYet') : undefined}>
      <RowGroup>
        <Row
          title={t('tags.make.label')}
          leading={<IconTile icon={QrCode} tone="purple" />}
          onPress={() => navigation.navigate('TagLabel', { itemId })}
        />
        <Row
          title={t('tags.sticker.another')}
          leading={<IconTile icon={Nfc} />}
          onPress={() => navigation.navigate('WriteSticker', { itemId })}
        />
        <Row
          title={t('tags.replace.action')}
          leading={<IconTile icon={Repeat} tone="neutral" />}
          onPress={() => navigation.navigate('LinkTag', { itemId })}
        />
        <Row
          title={t('tags.unlink.action')}
          titleColor="dangerText"
          leading={<IconTile icon={Unlink} tone="danger" />}
          trailing={null}
          onPress={confirmUnlink}
        />
      </RowGroup>
    </Section>
  );
}
