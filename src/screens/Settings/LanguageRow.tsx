import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ChoiceRow } from '@/components/common';
import { Sheet } from '@/components/layout';
import { useLanguage } from '@/hooks/app/useLanguage';
import type { Language } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferences';

import { LinkRow } from './LinkRow';

// Untranslated, so that a user can find their language from any other.
const LANGUAGE_NAMES: Record<Language, string> = { ja: '日本語', en: 'English' };
const LANGUAGE_OPTIONS = [null, 'ja', 'en'] as const;

export function LanguageRow() {
  const { t } = useTranslation();
  const displayLanguage = useLanguage();
  const chosenLanguage = usePreferencesStore((preferences) => preferences.language);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <LinkRow
        icon="language-outline"
        label={t('settings.language.title')}
        value={LANGUAGE_NAMES[displayLanguage]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.language.title')} onClose={() => setIsOpen(false)}>
          <CardList role="radiogroup" variant="inset">
            {LANGUAGE_OPTIONS.map((language) => (
              <ChoiceRow
                key={language ?? 'system'}
                role="radio"
                label={language ? LANGUAGE_NAMES[language] : t('settings.language.system')}
                isChecked={language === chosenLanguage}
                onPress={() => {
                  usePreferencesStore.setState({ language });
                  setIsOpen(false);
                }}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}
