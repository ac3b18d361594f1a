import { buildLesson } from '@/testing/builders/school';

import { findNextLesson } from './lessons';

const LESSONS = [false, true, false, true].map((is_read, index) =>
  buildLesson({ order: index + 1, is_read }),
);

test('prefers an unread lesson after the current one', () => {
  expect(findNextLesson(LESSONS, 2)?.order).toBe(3);
});

test('returns to a skipped lesson after the last one', () => {
  expect(findNextLesson(LESSONS, 4)?.order).toBe(1);
});
