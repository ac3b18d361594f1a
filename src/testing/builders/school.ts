import type { Lesson, LessonQuestion } from '@/api/lessons';

export function buildQuestion(overrides: Partial<LessonQuestion> = {}): LessonQuestion {
  return {
    prompt: 'How big is a pip on USD/JPY?',
    choices: ['1 yen', '0.01 yen'],
    correct_index: 1,
    explanation: 'It is the second decimal.',
    ...overrides,
  };
}

export function buildLesson(overrides: Partial<Lesson> = {}): Lesson {
  const { order = 1 } = overrides;
  return {
    id: `lesson-${order}`,
    order,
    title: 'Pips',
    summary: 'The small step',
    lines: [
      { speaker: 'student', text: 'First line' },
      { speaker: 'teacher', text: 'Second line' },
      { speaker: 'student', text: 'Last line' },
    ],
    questions: [],
    practice: 'trade',
    is_read: false,
    ...overrides,
  };
}
