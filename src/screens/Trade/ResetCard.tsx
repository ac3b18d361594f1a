import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import { Button, Card, Icon, Row, Text } from '@/components/common';
import { ConfirmationSheet } from '@/components/layout';
import { useConfig } from '@/hooks/app/useConfig';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { useServerTime } from '@/hooks/app/useServerTime';
import { useResetBalance } from '@/hooks/trading/useOrders';
import { showToast } from '@/stores/toast';
import { formatYen } from '@/utils/numberFormat';
import { formatDayAndTime } from '@/utils/timeFormat';

/** Offers the daily reset to a user who can no longer trade. */
export function ResetCard({ account }: { account: Account }) {
  const { t } = useTranslation();
  const amount = formatYen(useConfig().rules.starting_cash_jpy);
  const [isConfirming, setIsConfirming] = useState(false);
  const isOnline = useIsOnline();
  const reset = useResetBalance();
  const { reset_status, next_reset_at } = account;
  const nextResetTime = useServerTime((now) =>
    next_reset_at && now < Date.parse(next_reset_at) ? formatDayAndTime(next_reset_at, now) : null,
  );

  if (reset_status === 'not_needed') return null;
  const status = reset_status === 'used_today' && !nextResetTime ? 'available' : reset_status;

  function confirmReset(): void {
    reset.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        showToast(t('trading.reset.done', { amount }));
      },
    });
  }

  return (
    <Card variant="reward" gap="sm">
      <Row>
        <Icon name={status === 'used_today' ? 'time' : 'refresh-circle'} color="reward" size={24} />
        <Text role="heading" variant="heading" grow>
          {t(`trading.reset.${status}.title`)}
        </Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {t(`trading.reset.${status}.message`, { amount, time: nextResetTime })}
      </Text>
      {status === 'available' && (
        <Button
          size="small"
          label={isOnline ? t('trading.reset.action', { amount }) : t('common.offlineTitle')}
          disabled={!isOnline}
          onPress={() => {
            reset.reset();
            setIsConfirming(true);
          }}
        />
      )}
      {isConfirming && (
        <ConfirmationSheet
          title={t('trading.reset.confirmTitle', { amount })}
          message={t('trading.reset.confirmMessage')}
          confirmLabel={t('trading.reset.confirm')}
          loading={reset.isPending}
          error={reset.error}
          onConfirm={confirmReset}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
