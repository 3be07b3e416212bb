import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/shared/dialogs/DialogProvider';
import { Icon, IconTile, Row, RowGroup, Section } from '@/components/ui';
import { LANGUAGE_NAMES, useLanguageChoice } from '@/hooks/useLanguageChoice';
import { useAppActions, usePreferences } from '@/store';
import { iconSizes } from '@/theme';

const APPEARANCES = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function AppSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.app')}>
      <RowGroup>
        <LanguageRow />
        <AppearanceRow />
        <Row
          title={t('settings.guide.title')}
          value="PDF"
          leading={<IconTile icon={BookOpen} tone="success" />}
          trailing={<Icon icon={Download} size={iconSizes.l} color="mutedText" />}
          onPress={() => navigation.navigate('UserGuide')}
        />
      </RowGroup>
    </Section>
  );
}

function LanguageRow() {
  const { t } = useTranslation();
  const { requestChoice } = useDialogs();
  const { label, options, value, onChange } = useLanguageChoice();

  async function chooseLanguage() {
    const choice = await requestChoice({
      title: label,
      message: t('settings.languageMessage'),
      options: options.map((option) => ({ ...option, isSelected: option.value === value })),
    });
    if (choice) onChange(choice);
  }

  return (
    <Row
      title={label}
      value={LANGUAGE_NAMES[value]}
      leading={<IconTile icon={Languages} />}
      onPress={chooseLanguage}
    />
  );
}

function AppearanceRow() {
  const { t } = useTranslation();
  const { requestChoice } = useDialogs();
  const { appearance } = usePreferences();
  const { setAppearance } = useAppActions();

  async function chooseAppearance() {
    const choice = await requestChoice({
      title: t('settings.appearance.title'),
      options: APPEARANCES.map((option) => ({
        ...option,
        label: t(`settings.appearance.${option.value}`),
        isSelected: option.value === appearance,
      })),
    });
    if (choice) setAppearance(choice);
  }

  return (
    <Row
      title={t('settings.appearance.title')}
      value={t(`settings.appearance.${appearance}`)}
      leading={<IconTile icon={Moon} tone="purple" />}
      onPress={chooseAppearance}
    />
  );
}
