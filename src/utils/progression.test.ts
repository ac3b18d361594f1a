import { CONFIG } from '@/testing/builders/trading';

import { calculateStamina, getCumulativeXp } from './progression';

const parseTime = (time: string) => Date.parse(`2027-01-06T${time}Z`);

test.each([
  ['12:14:59', { points: 3, nextPointAt: parseTime('12:15:00') }],
  ['12:15:00', { points: 4, nextPointAt: parseTime('12:30:00') }],
  ['13:44:59', { points: 9, nextPointAt: parseTime('13:45:00') }],
  ['23:00:00', { points: 10, nextPointAt: null }],
])('3 points with the next at 12:15 are, at %s, %j', (time, expected) => {
  const account = { stamina: 3, next_stamina_at: '2027-01-06T12:15:00Z' };

  expect(calculateStamina(account, CONFIG.rules, parseTime(time))).toEqual(expected);
});

test.each([
  [1, 0],
  [3, 300],
  [5, 1000],
])('level %i takes %i XP in total', (level, expected) => {
  expect(getCumulativeXp(level, CONFIG.rules)).toBe(expected);
});
