import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/account/useAccount';
import { useScheduledNotifications } from '@/hooks/notifications/useScheduledNotifications';

/** Schedules a notification for each open prediction, so that it arrives with the app closed. */
export function useResultReminders(): void {
  const { t } = useTranslation();
  const openPredictions = useAccount().data?.open_predictions;

  const notifications = useMemo(
    () =>
      openPredictions?.map(({ id, pair_code, direction, settles_at }) => ({
        id,
        title: t('trading.reminder.title', { pair: pair_code }),
        body: t(`trading.reminder.body.${direction}`),
        deliverAt: Date.parse(settles_at),
        path: `predictions/${id}`,
      })),
    [openPredictions, t],
  );

  useScheduledNotifications('trade_settled', notifications);
}
