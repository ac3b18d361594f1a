import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Lesson } from '@/api/lessons';
import { Chip, ProgressBar, Row, Text } from '@/components/common';
import { Screen, ScrollContent, StackHeader } from '@/components/layout';
import { NewTitlesSheet } from '@/components/school/NewTitlesSheet';
import { spacing } from '@/theme';

import { CompletionCard } from './CompletionCard';
import { LessonActions } from './LessonActions';
import { LessonIntroduction } from './LessonIntroduction';
import { QuestionCard } from './QuestionCard';
import { SpeechBubble } from './SpeechBubble';
import { useDialogue } from './useDialogue';
import { useQuiz } from './useQuiz';

interface LessonPlayerProps {
  lesson: Lesson;
  nextLesson: Lesson | undefined;
}

export function LessonPlayer({ lesson, nextLesson }: LessonPlayerProps) {
  const { t } = useTranslation();
  const dialogue = useDialogue(lesson);
  const quiz = useQuiz(lesson.questions);
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });

  const header = (
    <>
      <StackHeader title={lesson.title}>
        <Text variant="footnote" color="textSecondary" tabular>
          {`${dialogue.visibleLines.length} / ${lesson.lines.length}`}
        </Text>
      </StackHeader>
      <View style={styles.progress}>
        <ProgressBar
          progress={dialogue.visibleLines.length / lesson.lines.length}
          label={t('school.lesson.progress')}
          color="positive"
        />
      </View>
    </>
  );

  return (
    <Screen
      header={header}
      footer={
        <LessonActions lesson={lesson} nextLesson={nextLesson} dialogue={dialogue} quiz={quiz} />
      }
      offlineMessage={null}
    >
      {/* The footer's height changes with its buttons, so a layout change scrolls too. */}
      <ScrollContent ref={scrollRef} onContentSizeChange={scrollToEnd} onLayout={scrollToEnd}>
        <Pressable
          accessible={false}
          onPress={dialogue.showNextLine}
          style={[styles.dialogue, !dialogue.isFinished && styles.tapArea]}
        >
          <LessonIntroduction lesson={lesson} />
          {dialogue.visibleLines.map((line, index) => (
            <SpeechBubble key={index} {...line} />
          ))}
        </Pressable>
        {dialogue.isFinished && (
          <Row justify="center">
            <Chip icon="checkmark-circle" color="positive" label={t('school.lesson.markedRead')} />
          </Row>
        )}
        {quiz.visibleQuestions.map((question, index) => (
          <QuestionCard
            key={index}
            caption={t('school.quiz.position', {
              number: index + 1,
              total: lesson.questions.length,
            })}
            question={question}
            answerIndex={quiz.answers[index]}
            onAnswer={quiz.answerQuestion}
          />
        ))}
        {quiz.status === 'finished' && (
          <>
            <CompletionCard quiz={quiz} nextLesson={nextLesson} />
            <NewTitlesSheet />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  dialogue: { gap: spacing.md },
  tapArea: { flexGrow: 1 },
});
