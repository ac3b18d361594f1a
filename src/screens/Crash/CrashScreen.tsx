import { useTranslation } from 'react-i18next';

import { Column, StateMessage } from '@/components/common';
import { Screen } from '@/components/layout';

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();

  return (
    <Screen offlineMessage={null}>
      <Column grow justify="center">
        <StateMessage
          icon="construct"
          color="warning"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </Column>
    </Screen>
  );
}
