import dayjs from 'dayjs';

import type { EconomicEvent } from '@/api/news';

export interface CalendarDay {
  /** Midnight in the phone's time zone, in epoch milliseconds. */
  startsAt: number;
  isPast: boolean;
  isToday: boolean;
  events: EconomicEvent[];
}

/** Groups `events` by day in the phone's time zone. Today is included even without events. */
export function groupEventsByDay(events: EconomicEvent[], now: number): CalendarDay[] {
  const todayStart = getDayStart(now);
  const eventsByDayStart = new Map<number, EconomicEvent[]>([[todayStart, []]]);
  for (const event of events) {
    const dayStart = getDayStart(event.at);
    eventsByDayStart.set(dayStart, [...(eventsByDayStart.get(dayStart) ?? []), event]);
  }

  return Array.from(eventsByDayStart, ([startsAt, dayEvents]) => ({
    startsAt,
    isPast: startsAt < todayStart,
    isToday: startsAt === todayStart,
    events: dayEvents,
  })).sort((first, second) => first.startsAt - second.startsAt);
}

/** "UTC+9" or "UTC+5:30" */
export function formatUtcOffset(now: number): string {
  return `UTC${dayjs(now)
    .format('Z')
    .replace(/^([+-])0/, '$1')
    .replace(':00', '')}`;
}

function getDayStart(timestamp: string | number): number {
  return dayjs(timestamp).startOf('day').valueOf();
}
