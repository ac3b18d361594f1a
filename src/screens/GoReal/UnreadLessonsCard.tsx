import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Row, Text, Touchable } from '@/components/common';
import { useLessons } from '@/hooks/school/useLessons';

export function UnreadLessonsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadLessons = useLessons().data?.filter((lesson) => !lesson.is_read) ?? [];
  const [nextLesson] = unreadLessons;
  if (!nextLesson) return null;

  return (
    <Touchable onPress={() => navigation.navigate('Lesson', { lessonId: nextLesson.id })}>
      <Card>
        <Row gap="md">
          <Icon name="school" color="primary" size={22} />
          <Column grow>
            <Text weight="semibold">
              {t('goReal.unreadLessons', { count: unreadLessons.length })}
            </Text>
            <Text variant="footnote" color="textSecondary">
              {t('goReal.nextLesson', { title: nextLesson.title })}
            </Text>
          </Column>
          <Icon name="chevron-forward" color="textSecondary" size={16} />
        </Row>
      </Card>
    </Touchable>
  );
}
