import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, SwitchRow } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useAccount, useActions } from '@/store';
import { formatPhone } from '@/utils/phone';

const CONTACTS = {
  phone: { shareField: 'sharePhone', icon: Phone, tone: 'success' },
  email: { shareField: 'shareEmail', icon: Mail, tone: 'info' },
} as const;

/** The share toggle of a contact, or a link to enter that contact when the account has none. */
export function ContactShareRow({ contact }: { contact: keyof typeof CONTACTS }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { updateAccount } = useActions();
  const runAction = useRunAction();
  const { shareField, icon, tone } = CONTACTS[contact];
  const value = account[contact];
  const leading = <IconTile icon={icon} tone={tone} />;

  if (value === null) {
    return (
      <Row
        title={t(`settings.sharing.add.${contact}`)}
        titleColor="link"
        leading={leading}
        onPress={() => navigation.navigate('ContactDetails')}
      />
    );
  }

  const title = contact === 'phone' ? formatPhone(value) : value;
  return (
    <SwitchRow
      title={title}
      titleLineCount={1}
      aria-label={`${t(`auth.fields.${shareField}`)}, ${title}`}
      leading={leading}
      isOn={account[shareField]}
      onChange={(isShared) => runAction(updateAccount({ [shareField]: isShared }))}
    />
  );
}
