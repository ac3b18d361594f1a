import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EconomicEvent } from '@/api/news';
import { Card, CardList, Row, SectionHeader, Text } from '@/components/common';
import { colors } from '@/theme';
import { formatDay, formatTime } from '@/utils/timeFormat';

import { type CalendarDay, formatUtcOffset } from './calendarDays';
import { EventRow } from './EventRow';

export function CalendarDaySection({ day, now }: { day: CalendarDay; now: number }) {
  const { t } = useTranslation();
  const { startsAt, isToday, events } = day;
  const title = t('news.calendar.day', {
    day: formatDay(startsAt, now),
    weekday: dayjs(startsAt).format('ddd'),
  });

  if (!isToday) {
    return (
      <>
        <SectionHeader title={title} />
        <EventList events={events} />
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={title}
        detail={t('news.calendar.timeZone', { offset: formatUtcOffset(now) })}
      />
      <EventList events={events.filter(({ at }) => Date.parse(at) <= now)} />
      <Row>
        <Text variant="footnote" weight="semibold" color="primary" tabular>
          {t('news.calendar.now', { time: formatTime(now) })}
        </Text>
        <View style={styles.nowLine} />
      </Row>
      <EventList events={events.filter(({ at }) => Date.parse(at) > now)} />
      {events.length === 0 && (
        <Card>
          <Text variant="caption" color="textSecondary" align="center">
            {t('news.calendar.noEventsToday')}
          </Text>
        </Card>
      )}
    </>
  );
}

function EventList({ events }: { events: EconomicEvent[] }) {
  if (events.length === 0) return null;
  return (
    <CardList>
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  nowLine: { flex: 1, height: 1, backgroundColor: colors.primary },
});
