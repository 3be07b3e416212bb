import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, RowGroup, Section } from '@/components/ui';

import { ContactShareRow } from './ContactShareRow';
import { UnsentSharingNotice } from './UnsentSharingNotice';

export function SharingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.sharing.title')}>
      <RowGroup>
        <ContactShareRow contact="phone" />
        <ContactShareRow contact="email" />
        <Row
          title={t('settings.sharing.preview')}
          leading={<IconTile icon={Eye} tone="purple" />}
          onPress={() => navigation.navigate('FinderPreview')}
        />
      </RowGroup>
      <UnsentSharingNotice />
    </Section>
  );
}
