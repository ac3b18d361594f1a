import { sendRequest } from './client';
import type { Schemas } from './types';

export type Lesson = Schemas['LessonResponse'];
export type LessonLine = Schemas['LessonLine'];
export type LessonQuestion = Schemas['LessonQuestion'];

export async function listLessons(): Promise<Lesson[]> {
  return (await sendRequest('get', '/lessons')).items;
}

/** Returns the codes of the titles that the read mark earned. */
export async function markLessonRead(id: string): Promise<string[]> {
  const response = await sendRequest('put', '/lessons/{lesson_id}/read', {
    path: { lesson_id: id },
  });
  return response.title_codes;
}
