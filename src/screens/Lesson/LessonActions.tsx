import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Lesson } from '@/api/lessons';
import { Button, Column } from '@/components/common';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import type { ScreenProps } from '@/navigation/routes';

import type { Dialogue } from './useDialogue';
import type { Quiz } from './useQuiz';

interface CompletionActionsProps {
  lesson: Lesson;
  nextLesson: Lesson | undefined;
}

interface LessonActionsProps extends CompletionActionsProps {
  dialogue: Dialogue;
  quiz: Quiz;
}

/** The footer's buttons at each stage of a lesson. */
export function LessonActions({ lesson, nextLesson, dialogue, quiz }: LessonActionsProps) {
  const { t } = useTranslation();

  if (quiz.status === 'finished') {
    return <CompletionActions lesson={lesson} nextLesson={nextLesson} />;
  }
  if (dialogue.isFinished) return <QuizActions quiz={quiz} />;
  return (
    <>
      {lesson.is_read && (
        <Button
          variant="text"
          size="small"
          label={t('school.lesson.showAll')}
          onPress={dialogue.showAllLines}
        />
      )}
      <Button
        variant="secondary"
        label={t('school.lesson.nextLine')}
        onPress={dialogue.showNextLine}
      />
    </>
  );
}

function QuizActions({ quiz }: { quiz: Quiz }) {
  const { t } = useTranslation();

  if (quiz.status === 'awaitingAnswer') {
    return <Button label={t('school.quiz.chooseAnswer')} disabled />;
  }
  if (!quiz.hasNextQuestion) {
    return <Button label={t('school.lesson.finish')} onPress={quiz.finishQuiz} />;
  }
  if (quiz.status === 'answered') {
    return <Button label={t('school.quiz.next')} onPress={quiz.showNextQuestion} />;
  }
  // The skip button is on top, so that an extra tap on the dialogue's button does not hit it.
  return (
    <>
      <Button variant="text" size="small" label={t('school.quiz.skip')} onPress={quiz.finishQuiz} />
      <Button label={t('school.quiz.start')} onPress={quiz.showNextQuestion} />
    </>
  );
}

function CompletionActions({ lesson, nextLesson }: CompletionActionsProps) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const navigation = useNavigation<ScreenProps<'Lesson'>['navigation']>();
  const practiceHandlers: Record<Lesson['practice'], () => void> = {
    trade: () => openTab({ screen: 'Trade' }),
    calendar: () => openTab({ screen: 'News', params: { section: 'calendar' } }),
    analysis: () => openTab({ screen: 'MyPage', params: { section: 'analysis' } }),
    goal: () => navigation.navigate('Goal'),
    go_real: () => navigation.navigate('GoReal', undefined, { pop: true }),
  };

  return (
    <Column gap="sm">
      <Button
        variant="secondary"
        size="small"
        label={t(`school.practice.${lesson.practice}`)}
        onPress={practiceHandlers[lesson.practice]}
      />
      {nextLesson ? (
        <Button
          label={t('school.lesson.next')}
          onPress={() => navigation.replace('Lesson', { lessonId: nextLesson.id })}
        />
      ) : (
        <Button
          label={t('school.lesson.backToSchool')}
          onPress={() => openTab({ screen: 'School' })}
        />
      )}
    </Column>
  );
}
