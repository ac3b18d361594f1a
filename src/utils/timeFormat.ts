import dayjs from 'dayjs';

import { i18n } from '@/i18n';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

/** An ISO 8601 string or epoch milliseconds. It is shown in the phone's time zone. */
type Timestamp = string | number;

/** `formatCountdown(492, 2)` is "08:12". */
export function formatCountdown(totalSeconds: number, minuteDigits = 1): string {
  const minutes = String(Math.floor(totalSeconds / 60)).padStart(minuteDigits, '0');
  return `${minutes}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** "9:41" */
export function formatTime(timestamp: Timestamp): string {
  return dayjs(timestamp).format('H:mm');
}

/** "Mar 31", or "Mar 31, 2028" outside the year of `now`. */
export function formatDate(timestamp: Timestamp, now: number): string {
  const date = dayjs(timestamp);
  return date.format(
    date.isSame(now, 'year') ? i18n.t('time.monthDayFormat') : i18n.t('time.fullDateFormat'),
  );
}

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(timestamp: Timestamp, now: number): string {
  const dayOffset = dayjs(timestamp).startOf('day').diff(dayjs(now).startOf('day'), 'day');
  if (dayOffset === 0) return i18n.t('time.today');
  if (dayOffset === -1) return i18n.t('time.yesterday');
  if (dayOffset === 1) return i18n.t('time.tomorrow');
  return formatDate(timestamp, now);
}

/** "Today 9:41" */
export function formatDayAndTime(timestamp: Timestamp, now: number): string {
  return `${formatDay(timestamp, now)} ${formatTime(timestamp)}`;
}

/** "Just now", "12 min ago", "2 h ago", then the day. */
export function formatTimeAgo(timestamp: Timestamp, now: number): string {
  const elapsedMs = dayjs(now).diff(timestamp);
  if (elapsedMs < MINUTE_MS) return i18n.t('time.justNow');
  if (elapsedMs < HOUR_MS) {
    return i18n.t('time.minutesAgo', { minutes: Math.floor(elapsedMs / MINUTE_MS) });
  }
  if (elapsedMs < DAY_MS)
    return i18n.t('time.hoursAgo', { hours: Math.floor(elapsedMs / HOUR_MS) });
  return formatDay(timestamp, now);
}
