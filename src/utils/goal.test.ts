import { CONFIG } from '@/testing/builders/trading';

import {
  addDays,
  calculateDailyPace,
  calculateGoalPercent,
  getJstDate,
  isValidGoalAmount,
  listGoalPresets,
  parseYen,
} from './goal';

const { rules } = CONFIG;

test.each([
  ['2027-01-06T14:59:59Z', '2027-01-06'],
  ['2027-01-06T15:00:00Z', '2027-01-07'],
])('the JST date of %s is %s', (timestamp, expected) => {
  expect(getJstDate(Date.parse(timestamp))).toBe(expected);
});

test('addDays crosses the end of a year', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
});

test.each(['1200000', '¥1,200,000', '¥１，２００，０００', '￥1 200 000', ' 1,200,000円 '])(
  'parseYen reads "%s" as 1200000',
  (text) => {
    expect(parseYen(text)).toBe(1_200_000);
  },
);

test.each(['', '¥', '1200000.5', '-1200000', '1e7', '120万'])('parseYen rejects "%s"', (text) => {
  expect(parseYen(text)).toBeNaN();
});

test.each([
  [1_000_000, false],
  [1_000_001, true],
  [1_000_000_000, true],
  [1_000_000_001, false],
])('the validity of a goal of %d is %s', (amount, expected) => {
  expect(isValidGoalAmount(amount, rules)).toBe(expected);
});

test.each([
  [-50_000, 0],
  [1_000_000, 0],
  [1_100_000, 50],
  [1_199_999, 99],
  [1_500_000, 100],
])('assets of %d are %d%% of the way to 1,200,000', (totalAssets, expected) => {
  expect(calculateGoalPercent(1_200_000, totalAssets, rules)).toBe(expected);
});

test.each([
  [40_000, [5, 10, 20, 50]],
  [1_100_000, [20, 50, 100, 200]],
  [900_000_000, []],
])('the presets above assets of %d are %j', (totalAssets, expected) => {
  expect(listGoalPresets(totalAssets, rules).map(({ percent }) => percent)).toEqual(expected);
});

test('the daily amount rounds up', () => {
  expect(calculateDailyPace(100_000, '2027-03-31', '2027-01-08')).toEqual({
    dayCount: 82,
    dailyAmount: 1220,
  });
});

test('the target date itself counts as one day', () => {
  expect(calculateDailyPace(100_000, '2027-01-08', '2027-01-08').dayCount).toBe(1);
});
