// Hermes has no Intl.PluralRules; without it i18next applies English plural rules to French.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import type { Language } from '@/api/types';

import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    // React renders values as text. Code that builds HTML escapes the translated result.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
