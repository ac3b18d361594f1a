import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n, type Language } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferences';

/** Returns the language that the app is shown in. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

/** Keeps the app in the language chosen in Settings, or else in the phone's. */
export function useLanguagePreference(): void {
  const [phoneLocale] = useLocales();
  const chosenLanguage = usePreferencesStore((preferences) => preferences.language);
  const language = chosenLanguage ?? (phoneLocale.languageCode === 'ja' ? 'ja' : 'en');

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
