import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Column, Notice } from '@/components/common';
import { useSecondsUntil } from '@/hooks/app/useServerTime';
import { formatCountdown } from '@/utils/timeFormat';

export function OutOfStamina({ nextPointAt }: { nextPointAt: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countdown = formatCountdown(useSecondsUntil(nextPointAt), 2);

  function openLesson(): void {
    navigation.navigate('Tabs', { screen: 'School' }, { pop: true });
  }

  return (
    <Column gap="md">
      <Notice
        icon="flash"
        message={t('errors.no_stamina')}
        action={{ label: t('trading.stamina.readLesson'), onPress: openLesson }}
      />
      <Button label={t('trading.stamina.waiting', { countdown })} disabled />
    </Column>
  );
}
