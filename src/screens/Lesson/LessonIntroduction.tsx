import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Lesson } from '@/api/lessons';
import { Column, Row, Text } from '@/components/common';
import { CharacterAvatar } from '@/components/school/CharacterAvatar';
import { spacing } from '@/theme';

const SPEAKERS = ['teacher', 'student'] as const;

export function LessonIntroduction({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();

  return (
    <Column gap="lg" align="center" style={styles.container}>
      <Column gap="xs" align="center">
        <Text variant="footnote" weight="semibold" color="primary">
          {t('school.lesson.number', { order: lesson.order })}
        </Text>
        <Text weight="semibold" align="center">
          {lesson.summary || lesson.title}
        </Text>
      </Column>
      <Row align="flex-start">
        {SPEAKERS.map((speaker) => (
          <Column key={speaker} gap="xs" align="center" style={styles.speaker}>
            <CharacterAvatar speaker={speaker} size={72} />
            <Text variant="footnote" color="textSecondary" align="center">
              {t(`school.speakers.${speaker}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.sm },
  speaker: { width: 104 },
});
