import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfig } from '@/hooks/app/useConfig';
import { useScheduledNotifications } from '@/hooks/notifications/useScheduledNotifications';
import { SECOND_MS } from '@/utils/time';
import { formatTime } from '@/utils/timeFormat';

import { useEconomicEvents } from './useEconomicEvents';

/** Schedules a notification before each important event, so that it arrives with the app closed. */
export function useEventReminders(): void {
  const { t } = useTranslation();
  const {
    event_notification_importance: importance,
    event_notification_lead_seconds: leadSeconds,
  } = useConfig().rules;
  const events = useEconomicEvents().data;

  const notifications = useMemo(
    () =>
      events
        ?.filter((event) => event.importance === importance)
        .map(({ id, at, country, name }) => ({
          id,
          title: t('news.reminder.title', { name, minutes: leadSeconds / 60 }),
          body: t('news.reminder.body', {
            country: t(`news.countries.${country}`),
            time: formatTime(at),
          }),
          deliverAt: Date.parse(at) - leadSeconds * SECOND_MS,
          path: 'news?section=calendar',
        })),
    [events, importance, leadSeconds, t],
  );

  useScheduledNotifications('important_event', notifications);
}
