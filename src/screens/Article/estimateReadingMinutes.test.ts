import { estimateReadingMinutes } from './estimateReadingMinutes';

test.each([
  ['a short note', 1, 'Hello'],
  ['600 English words', 3, 'yen '.repeat(600)],
  ['1,000 Japanese characters', 2, '円安'.repeat(500)],
])('%s takes %i minutes', (_name, expected, body) => {
  expect(estimateReadingMinutes(body)).toBe(expected);
});
