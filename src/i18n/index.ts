// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import 'dayjs/locale/ja';

import dayjs from 'dayjs';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { ja } from './locales/ja';

export type Language = 'en' | 'ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.on('languageChanged', (language) => dayjs.locale(language));

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en }, ja: { translation: ja } },
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});
