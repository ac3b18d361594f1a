import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import type { Pair } from '@/api/pairs';
import type { Order } from '@/api/predictions';
import { Button, Column, Notice } from '@/components/common';
import { Sheet } from '@/components/layout';
import { EventWarning } from '@/components/news/EventWarning';
import { DIRECTION_COLORS } from '@/components/trading/DirectionChip';
import { useStamina } from '@/hooks/account/useStamina';
import { useOpenTab } from '@/hooks/app/useOpenTab';
import { useOpenPrediction } from '@/hooks/trading/useOrders';
import { playSuccessHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toast';
import { formatTime } from '@/utils/timeFormat';

import { OrderSummary } from './OrderSummary';
import { OutOfStamina } from './OutOfStamina';
import { useDisabledReason } from './useDisabledReason';

// After these refusals, the refetched prices and account put the sheet in the matching state.
const STATE_ERROR_CODES = ['price_changed', 'no_stamina', 'insufficient_margin', 'market_closed'];

interface ConfirmOrderSheetProps {
  order: Order;
  pair: Pair;
  account: Account;
  onClose: () => void;
}

export function ConfirmOrderSheet({ order, pair, account, onClose }: ConfirmOrderSheetProps) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const [initialPrice] = useState(pair.price);
  const { points, nextPointAt } = useStamina(account);
  const opening = useOpenPrediction();
  // A successful order spends stamina and margin while the sheet is still on the screen.
  const isSent = opening.isPending || opening.isSuccess;
  const disabledReason = useDisabledReason(pair, account, order.lots);

  function confirmOrder(): void {
    opening.mutate(order, {
      onSuccess: ({ settles_at }) => {
        playSuccessHaptic();
        showToast(t('trading.confirm.opened', { time: formatTime(settles_at) }));
        openTab({ screen: 'Trade' });
      },
    });
  }

  function renderAction() {
    if (!isSent && disabledReason) return <Button label={disabledReason} disabled />;
    if (!isSent && points === 0 && nextPointAt) return <OutOfStamina nextPointAt={nextPointAt} />;
    return (
      <Button
        variant={DIRECTION_COLORS[order.direction]}
        label={t(`trading.confirm.action.${order.direction}`)}
        loading={isSent}
        onPress={confirmOrder}
      />
    );
  }

  return (
    <Sheet onClose={onClose} isDismissible={!isSent}>
      <OrderSummary order={order} pair={pair} />
      <EventWarning pairCode={pair.code} />
      {pair.price !== initialPrice && !isSent && (
        <Notice
          icon="swap-vertical"
          message={t('trading.confirm.priceChanged', { from: initialPrice, to: pair.price })}
        />
      )}
      {opening.error && !hasErrorCode(opening.error, ...STATE_ERROR_CODES) && (
        <Notice color="negative" message={getErrorMessage(opening.error)} />
      )}
      <Column gap="xs">
        {renderAction()}
        <Button
          variant="text"
          size="small"
          label={t('common.cancel')}
          disabled={isSent}
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}
