import { useState } from 'react';

import type { LessonQuestion } from '@/api/lessons';

export interface Quiz {
  status: 'notStarted' | 'awaitingAnswer' | 'answered' | 'finished';
  visibleQuestions: LessonQuestion[];
  hasNextQuestion: boolean;
  /** The index of the choice made for each answered question. */
  answers: number[];
  correctCount: number;
  showNextQuestion: () => void;
  answerQuestion: (choiceIndex: number) => void;
  finishQuiz: () => void;
}

/** The state of the optional questions after a lesson's last line. */
export function useQuiz(questions: LessonQuestion[]): Quiz {
  const [questionCount, setQuestionCount] = useState(0);
  const [answers, setAnswers] = useState<number[]>([]);
  const [isFinished, setIsFinished] = useState(false);

  function getStatus(): Quiz['status'] {
    if (isFinished) return 'finished';
    if (questionCount === 0) return 'notStarted';
    return answers.length < questionCount ? 'awaitingAnswer' : 'answered';
  }

  return {
    status: getStatus(),
    visibleQuestions: questions.slice(0, questionCount),
    hasNextQuestion: questionCount < questions.length,
    answers,
    correctCount: questions.filter(({ correct_index }, index) => answers[index] === correct_index)
      .length,
    showNextQuestion: () => setQuestionCount(questionCount + 1),
    answerQuestion: (choiceIndex) => setAnswers([...answers, choiceIndex]),
    finishQuiz: () => setIsFinished(true),
  };
}
