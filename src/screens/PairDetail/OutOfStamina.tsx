import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Column, Notice } from '@/components/common';
import { useStaminaCountdown } from '@/hooks/account/useStamina';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import { useLessons } from '@/hooks/school/useLessons';
import { findNextLesson } from '@/utils/lessons';

export function OutOfStamina({ nextPointAt }: { nextPointAt: number }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const navigation = useNavigation();
  const countdown = useStaminaCountdown(nextPointAt);
  const nextLesson = findNextLesson(useLessons().data ?? []);

  function openLesson(): void {
    if (nextLesson) navigation.navigate('Lesson', { lessonId: nextLesson.id });
    else openTab({ screen: 'School' });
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
