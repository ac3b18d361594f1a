import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useScheduledNotifications } from '@/hooks/notifications/useScheduledNotifications';
import { MINUTE_MS } from '@/utils/time';
import { formatTime } from '@/utils/timeFormat';

import { useEconomicEvents } from './useEconomicEvents';

const REMINDER_IMPORTANCE = 3;
const LEAD_TIME_MINUTES = 15;

/** Schedules a notification before each important event, so that it arrives with the app closed. */
export function useEventReminders(): void {
  const { t } = useTranslation();
  const events = useEconomicEvents().data;

  const notifications = useMemo(
    () =>
      events
        ?.filter((event) => event.importance === REMINDER_IMPORTANCE)
        .map(({ id, at, country, name }) => ({
          id,
          title: t('news.reminder.title', { name, minutes: LEAD_TIME_MINUTES }),
          body: t('news.reminder.body', {
            country: t(`news.countries.${country}`),
            time: formatTime(at),
          }),
          deliverAt: Date.parse(at) - LEAD_TIME_MINUTES * MINUTE_MS,
          path: 'news?section=calendar',
        })),
    [events, t],
  );

  useScheduledNotifications('important_event', notifications);
}
