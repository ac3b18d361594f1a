import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Column, Notice } from '@/components/common';
import { useSecondsUntil } from '@/hooks/app/useServerTime';
import { useLessons } from '@/hooks/school/useLessons';
import { findNextLesson } from '@/utils/lessons';
import { formatCountdown } from '@/utils/timeFormat';

export function OutOfStamina({ nextPointAt }: { nextPointAt: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countdown = formatCountdown(useSecondsUntil(nextPointAt), 2);
  const nextLesson = findNextLesson(useLessons().data ?? []);

  function openLesson(): void {
    if (nextLesson) navigation.navigate('Lesson', { lessonId: nextLesson.id });
    else navigation.navigate('Tabs', { screen: 'School' }, { pop: true });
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
