import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { LessonQuestion } from '@/api/lessons';
import { Card, Column, Icon, Row, Text, Touchable } from '@/components/common';
import { CharacterAvatar } from '@/components/school/CharacterAvatar';
import { playSuccessHaptic } from '@/services/haptics';
import { getTint, radii, sizes, spacing } from '@/theme';

const CHOICE_ICONS = {
  neutral: { name: 'ellipse-outline', color: 'textTertiary' },
  correct: { name: 'checkmark-circle', color: 'positive' },
  incorrect: { name: 'close-circle', color: 'negative' },
} as const;

interface QuestionCardProps {
  caption: string;
  question: LessonQuestion;
  /** The index of the user's choice, once made. */
  answerIndex: number | undefined;
  onAnswer: (choiceIndex: number) => void;
}

export function QuestionCard({ caption, question, answerIndex, onAnswer }: QuestionCardProps) {
  const { t } = useTranslation();
  const { prompt, choices, correct_index, explanation } = question;
  const isAnswered = answerIndex !== undefined;
  const isCorrect = answerIndex === correct_index;

  function getFeedback(choiceIndex: number): string {
    return choiceIndex === correct_index
      ? t('school.quiz.correct')
      : t('school.quiz.incorrect', { answer: choices[correct_index] });
  }

  function getChoiceState(choiceIndex: number): keyof typeof CHOICE_ICONS {
    if (isAnswered && choiceIndex === correct_index) return 'correct';
    return choiceIndex === answerIndex ? 'incorrect' : 'neutral';
  }

  function selectChoice(choiceIndex: number): void {
    if (choiceIndex === correct_index) playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(`${getFeedback(choiceIndex)}\n${explanation}`);
    onAnswer(choiceIndex);
  }

  return (
    <Card gap="md">
      <Column gap="xs">
        <Text variant="footnote" weight="semibold" color="primary">
          {caption}
        </Text>
        <Text role="heading" variant="heading">
          {prompt}
        </Text>
      </Column>
      <Column role="radiogroup" gap="sm">
        {choices.map((choice, index) => {
          const icon = CHOICE_ICONS[getChoiceState(index)];
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === answerIndex}
              disabled={isAnswered}
              onPress={() => selectChoice(index)}
              style={[
                styles.choice,
                {
                  backgroundColor: getTint(icon.color, 0.1),
                  borderColor: getTint(icon.color, 0.35),
                },
              ]}
            >
              <Icon {...icon} />
              <Text grow>{choice}</Text>
            </Touchable>
          );
        })}
      </Column>
      {isAnswered && (
        <Row gap="md" align="flex-start">
          <CharacterAvatar speaker="teacher" size={42} isSmiling={isCorrect} />
          <Column gap="xs" grow>
            <Text weight="semibold" color={isCorrect ? 'positive' : 'warning'}>
              {getFeedback(answerIndex)}
            </Text>
            <Text color="textSecondary">{explanation}</Text>
          </Column>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
