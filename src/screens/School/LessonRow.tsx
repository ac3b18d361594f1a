import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '@/api/lessons';
import { Column, Icon, ProgressRing, Row, Text, Touchable } from '@/components/common';
import { useLessonProgressStore } from '@/stores/lessonProgress';
import { colors, radii, spacing } from '@/theme';

const BADGE_SIZE = 34;

export function LessonRow({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, order, title, summary, is_read } = lesson;

  return (
    <Touchable
      aria-label={t(is_read ? 'school.readLesson' : 'school.unreadLesson', { order, title })}
      accessibilityHint={summary ?? undefined}
      onPress={() => navigation.navigate('Lesson', { lessonId: id })}
    >
      <Row gap="md" style={styles.row}>
        <LessonBadge lesson={lesson} />
        <Column grow>
          <Text weight="semibold">{title}</Text>
          {Boolean(summary) && (
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" color="textTertiary" size={16} />
      </Row>
    </Touchable>
  );
}

function LessonBadge({ lesson }: { lesson: Lesson }) {
  const visibleLineCount = useLessonProgressStore(
    (progress) => progress.visibleLineCounts[lesson.id],
  );

  if (lesson.is_read) {
    return (
      <View testID="read-checkmark" style={[styles.badge, styles.readBadge]}>
        <Icon name="checkmark" color="textOnPrimary" />
      </View>
    );
  }
  if (visibleLineCount) {
    return (
      <ProgressRing
        progress={visibleLineCount / lesson.lines.length}
        label={String(lesson.order)}
        size={BADGE_SIZE}
        color="positive"
      />
    );
  }
  return (
    <View style={styles.badge}>
      <Text variant="footnote" weight="bold" color="textSecondary" maxFontSizeMultiplier={1.1}>
        {lesson.order}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceElevated,
  },
  readBadge: { backgroundColor: colors.positive },
});
