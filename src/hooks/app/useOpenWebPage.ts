import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toast';
import { colors } from '@/theme';

/** Returns a function that opens an http or https URL in the in-app browser. */
export function useOpenWebPage(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => {
    openBrowserAsync(url, { toolbarColor: colors.surface, controlsColor: colors.primary }).catch(
      () => showToast(t('common.browserFailed'), 'error'),
    );
  };
}
