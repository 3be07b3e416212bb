import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from './createI18n';
import { DateFormatterProvider } from './DateFormatterProvider';
import { useLanguage } from './useLanguage';

export function LanguageProvider({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <DateFormatterProvider>{children}</DateFormatterProvider>
    </I18nextProvider>
  );
}
