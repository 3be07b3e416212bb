import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Hash from 'lucide-react-native/icons/hash';
import Radar from 'lucide-react-native/icons/radar';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { Icon, IconTile, Row, RowGroup, Section } from '@/components/ui';
import type { FindMy } from '@/hooks/useFindMy';
import { useRunAction } from '@/hooks/useRunAction';
import { useActions } from '@/store';
import { iconSizes } from '@/theme';

export function TrackerOptions({ findMy }: { findMy: FindMy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const { removeTracker } = useActions();
  const runAction = useRunAction();

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('tracker.removeTitle'),
      message: t('tracker.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(removeTracker(), t('tracker.removed'));
  }

  return (
    <Section title={t('tracker.options')}>
      <RowGroup>
        {findMy.hasFindMy && (
          <Row
            title={t('tracker.setUp')}
            subtitle={t('tracker.setUpHint')}
            leading={<IconTile icon={Radar} tone="success" />}
            trailing={<Icon icon={ExternalLink} size={iconSizes.l} color="mutedText" />}
            onPress={findMy.openFindMy}
          />
        )}
        <Row
          title={t('tracker.editSerial')}
          leading={<IconTile icon={Hash} />}
          onPress={() => navigation.navigate('TrackerForm')}
        />
        <Row
          title={t('tracker.remove')}
          titleColor="dangerText"
          leading={<IconTile icon={Trash} tone="danger" />}
          trailing={null}
          onPress={confirmRemoval}
        />
      </RowGroup>
    </Section>
  );
}
