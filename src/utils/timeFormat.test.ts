import { NOW } from '@/testing/builders/trading';

import { formatCountdown, formatTimeAgo } from './timeFormat';

test.each([
  [42, 1, '0:42'],
  [492, 2, '08:12'],
  [3642, 2, '60:42'],
])('formatCountdown(%i, %i) is %s', (seconds, minuteDigits, expected) => {
  expect(formatCountdown(seconds, minuteDigits)).toBe(expected);
});

test.each([
  ['2027-01-06T00:41:00Z', 'Just now'],
  ['2027-01-06T00:29:00Z', '12 min ago'],
  ['2027-01-05T22:00:00Z', '2 h ago'],
  ['2027-01-04T23:00:00Z', 'Yesterday'],
  ['2027-01-02T03:00:00Z', 'Jan 2'],
  ['2026-12-30T03:00:00Z', 'Dec 30, 2026'],
])('formatTimeAgo(%s) is %s', (timestamp, expected) => {
  expect(formatTimeAgo(timestamp, Date.parse(NOW))).toBe(expected);
});
