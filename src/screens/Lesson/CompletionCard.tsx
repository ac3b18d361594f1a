import { useTranslation } from 'react-i18next';

import type { Lesson } from '@/api/lessons';
import { Card, Chip, Column, Row, Text } from '@/components/common';
import { CharacterAvatar } from '@/components/school/CharacterAvatar';

import type { Quiz } from './useQuiz';

interface CompletionCardProps {
  quiz: Quiz;
  nextLesson: Lesson | undefined;
}

export function CompletionCard({
  quiz: { answers, correctCount },
  nextLesson,
}: CompletionCardProps) {
  const { t } = useTranslation();

  return (
    <Card variant="primary">
      <Column gap="sm" align="center">
        <Row>
          <CharacterAvatar speaker="teacher" size={72} isSmiling />
          <CharacterAvatar speaker="student" size={72} isSmiling />
        </Row>
        <Text role="heading" variant="title" align="center">
          {t('school.lesson.complete')}
        </Text>
        {answers.length > 0 && (
          <Chip
            icon="star"
            color="reward"
            label={t('school.quiz.score', { correctCount, total: answers.length })}
          />
        )}
        <Text variant="caption" color="textSecondary" align="center">
          {nextLesson
            ? t('school.lesson.nextTitle', { title: nextLesson.title })
            : t('school.complete.title')}
        </Text>
      </Column>
    </Card>
  );
}
