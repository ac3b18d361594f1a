import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { type Lesson, listLessons } from '@/api/lessons';
import { useLanguage } from '@/hooks/app/useLanguage';
import { useLessonProgressStore } from '@/stores/lessonProgress';

/** Loads every lesson, in course order. `is_read` includes the read marks made on this phone. */
export function useLessons(): UseQueryResult<Lesson[]> {
  const language = useLanguage();
  const readMarks = useLessonProgressStore((progress) => progress.readMarks);
  const applyReadMarks = useCallback(
    (lessons: Lesson[]) =>
      lessons.map((lesson) => (readMarks[lesson.id] ? { ...lesson, is_read: true } : lesson)),
    [readMarks],
  );

  return useQuery({
    queryKey: ['lessons', language],
    queryFn: listLessons,
    select: applyReadMarks,
    meta: { isEssential: true },
  });
}
