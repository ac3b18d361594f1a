import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { LessonLine } from '@/api/lessons';
import { Text } from '@/components/common';
import { CharacterAvatar } from '@/components/school/CharacterAvatar';
import { colors, radii, spacing } from '@/theme';
import { studentBubbleColor } from '@/theme/school';

export function SpeechBubble({ speaker, text }: LessonLine) {
  const { t } = useTranslation();

  return (
    <Animated.View
      accessible
      aria-label={`${t(`school.speakers.${speaker}`)}: ${text}`}
      entering={FadeInDown.duration(220)}
      style={[styles.row, styles[`${speaker}Row`]]}
    >
      <CharacterAvatar speaker={speaker} size={42} />
      <View style={[styles.bubble, styles[`${speaker}Bubble`]]}>
        <Text>{text}</Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.sm },
  teacherRow: { flexDirection: 'row', marginRight: spacing.xl },
  studentRow: { flexDirection: 'row-reverse', marginLeft: spacing.xl },
  bubble: { flexShrink: 1, paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card },
  teacherBubble: { backgroundColor: colors.surfaceElevated, borderTopLeftRadius: spacing.xs },
  studentBubble: { backgroundColor: studentBubbleColor, borderTopRightRadius: spacing.xs },
});
