import { useTranslation } from 'react-i18next';

import { Column, Skeleton, StateMessage } from '@/components/common';
import { QueryContent, Screen, ScrollContent, StackHeader } from '@/components/layout';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import { useLessons } from '@/hooks/school/useLessons';
import type { ScreenProps } from '@/navigation/routes';
import { findNextLesson } from '@/utils/lessons';

import { LessonPlayer } from './LessonPlayer';

const SKELETON = (
  <>
    <Skeleton height={6} />
    <Skeleton height={68} width="80%" />
    <Column align="flex-end">
      <Skeleton height={46} width="60%" />
    </Column>
    <Skeleton height={90} width="80%" />
  </>
);

export function LessonScreen({ route }: ScreenProps<'Lesson'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const lessonsQuery = useLessons();
  const lessons = lessonsQuery.data ?? [];
  const lesson = lessons.find(({ id }) => id === route.params.lessonId);

  if (lesson) {
    const nextLesson = findNextLesson(lessons, lesson.order);
    return <LessonPlayer key={lesson.id} lesson={lesson} nextLesson={nextLesson} />;
  }
  return (
    <Screen header={<StackHeader />} offlineMessage={null}>
      <ScrollContent>
        <QueryContent query={lessonsQuery} skeleton={SKELETON}>
          {() => (
            <StateMessage
              icon="school"
              title={t('school.lesson.notFound')}
              message={t('errors.lesson_not_found')}
              action={{
                label: t('school.lesson.backToSchool'),
                onPress: () => openTab({ screen: 'School' }),
              }}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
