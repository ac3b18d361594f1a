import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EconomicEvent } from '@/api/news';
import { Skeleton, SkeletonRows, StateMessage } from '@/components/common';
import { QueryContent, ScrollContent } from '@/components/layout';
import { useCurrentMinute } from '@/hooks/app/useServerTime';

import { groupEventsByDay } from './calendarDays';
import { CalendarDaySection } from './CalendarDaySection';
import { type CalendarFilter, CalendarFilterBar } from './CalendarFilterBar';

const SKELETON = (
  <>
    <Skeleton height={36} width={220} radius="round" />
    <Skeleton height={24} width={110} />
    <SkeletonRows rowCount={3} />
    <Skeleton height={24} width={140} />
    <SkeletonRows rowCount={3} />
  </>
);

interface CalendarProps {
  query: UseQueryResult<EconomicEvent[]>;
  onOpenArticles: () => void;
}

export function Calendar({ query, onOpenArticles }: CalendarProps) {
  const { t } = useTranslation();

  return (
    <ScrollContent onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={SKELETON}>
        {(events) =>
          events.length === 0 ? (
            <StateMessage
              icon="calendar"
              title={t('news.calendar.empty.title')}
              message={t('news.calendar.empty.message')}
              action={{ label: t('news.calendar.empty.action'), onPress: onOpenArticles }}
            />
          ) : (
            <FilteredEvents events={events} />
          )
        }
      </QueryContent>
    </ScrollContent>
  );
}

function FilteredEvents({ events }: { events: EconomicEvent[] }) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const [filter, setFilter] = useState<CalendarFilter>({
    minImportance: 1,
    includesPastDays: false,
  });
  const matchingEvents = events.filter((event) => event.importance >= filter.minImportance);
  const days = groupEventsByDay(matchingEvents, now).filter(
    (day) => filter.includesPastDays || !day.isPast,
  );

  return (
    <>
      <CalendarFilterBar filter={filter} onChange={setFilter} />
      {matchingEvents.length === 0 ? (
        <StateMessage
          icon="funnel"
          title={t('news.calendar.noMatches.title')}
          message={t('news.calendar.noMatches.message')}
          action={{
            label: t('news.calendar.noMatches.action'),
            onPress: () => setFilter({ ...filter, minImportance: 1 }),
          }}
        />
      ) : (
        days.map((day) => <CalendarDaySection key={day.startsAt} day={day} now={now} />)
      )}
    </>
  );
}
