import { useLocales } from 'expo-localization';

import type { Language } from '@/api/types';
import { usePreferences } from '@/store';

/** The chosen language, or else the first of the device's languages that the app has. */
export function useLanguage(): Language {
  const deviceLanguage = useLocales()
    .map((locale) => locale.languageCode)
    .find((languageCode) => languageCode === 'fr' || languageCode === 'en');
  return usePreferences().language ?? deviceLanguage ?? 'en';
}
