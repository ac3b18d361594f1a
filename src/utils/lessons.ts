import type { Schemas } from '@/api/types';

type Lesson = Schemas['LessonResponse'];

/** Returns the first unread lesson after `currentOrder`, or else the first unread one. */
export function findNextLesson(lessons: Lesson[], currentOrder = 0): Lesson | undefined {
  const unreadLessons = lessons.filter((lesson) => !lesson.is_read);
  return unreadLessons.find((lesson) => lesson.order > currentOrder) ?? unreadLessons[0];
}
