import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Lesson } from '@/api/lessons';
import { Button, Card, Column, ProgressRing, Row, Text } from '@/components/common';
import { CharacterAvatar } from '@/components/school/CharacterAvatar';
import { useLessonProgressStore } from '@/stores/lessonProgress';
import { findNextLesson } from '@/utils/lessons';

/** The progress through the course, and its next step. */
export function CourseCard({ lessons }: { lessons: Lesson[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visibleLineCounts = useLessonProgressStore((progress) => progress.visibleLineCounts);
  const nextLesson = findNextLesson(lessons);
  const readCount = lessons.filter((lesson) => lesson.is_read).length;

  if (!nextLesson) return <CourseCompleteCard />;
  return (
    <Card variant="primary" gap="md">
      <Row gap="md">
        <Column gap="xs" grow>
          <Text variant="footnote" weight="semibold" color="primary">
            {t('school.upNext', { order: nextLesson.order })}
          </Text>
          <Text variant="heading">{nextLesson.title}</Text>
          {Boolean(nextLesson.summary) && (
            <Text variant="caption" color="textSecondary">
              {nextLesson.summary}
            </Text>
          )}
        </Column>
        <View accessible aria-label={t('school.progress', { readCount, total: lessons.length })}>
          <ProgressRing
            progress={readCount / lessons.length}
            label={`${readCount}/${lessons.length}`}
            size={58}
            color="positive"
          />
        </View>
      </Row>
      <Button
        size="small"
        label={t(visibleLineCounts[nextLesson.id] ? 'school.resume' : 'school.start')}
        onPress={() => navigation.navigate('Lesson', { lessonId: nextLesson.id })}
      />
    </Card>
  );
}

function CourseCompleteCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card variant="reward" gap="md">
      <Row gap="md">
        <Column gap="xs" grow>
          <Text variant="heading" color="reward">
            {t('school.complete.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('school.complete.message')}
          </Text>
        </Column>
        <CharacterAvatar speaker="teacher" size={64} isSmiling />
      </Row>
      <Button
        size="small"
        label={t('school.practice.go_real')}
        onPress={() => navigation.navigate('GoReal')}
      />
    </Card>
  );
}
