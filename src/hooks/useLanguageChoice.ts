import { useTranslation } from 'react-i18next';

import type { Language } from '@/api/types';
import { useLanguage } from '@/i18n/useLanguage';
import { useAppActions } from '@/store';

import { useRunAction } from './useRunAction';

/** Each language is named in itself, so that it can be found from the other one. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

const LANGUAGES: Language[] = ['en', 'fr'];

/** The label, options, value and change handler of a language control. */
export function useLanguageChoice() {
  const { t } = useTranslation();
  const { setLanguage } = useAppActions();
  const runAction = useRunAction();
  return {
    label: t('settings.language'),
    options: LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
    value: useLanguage(),
    onChange: (language: Language) => void runAction(setLanguage(language)),
  };
}
