import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup, Section } from '@/components/ui';
import { useSignOutPrompt } from '@/hooks/useSignOutPrompt';
import { useAccount } from '@/store';

import { ExportRow } from './ExportRow';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPassword = useAccount().signInEmail !== null;
  const confirmSignOut = useSignOutPrompt();

  return (
    <>
      <Section title={t('settings.account')}>
        <RowGroup>
          {hasPassword && (
            <Row
              title={t('settings.password.title')}
              leading={<IconTile icon={KeyRound} tone="warning" />}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          )}
          <ExportRow />
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          title={t('settings.signOut.action')}
          leading={<IconTile icon={LogOut} tone="neutral" />}
          trailing={null}
          onPress={confirmSignOut}
        />
        <Row
          title={t('settings.deletion.title')}
          titleColor="dangerText"
          leading={<IconTile icon={Trash2} tone="danger" />}
          trailing={null}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
