import { useEffect, useEffectEvent, useState } from 'react';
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
  // An order whose response was lost appears in the refetched account.
  const openedPrediction =
    opening.data ?? account.open_predictions.find(({ id }) => id === order.id);
  const settlesAt = openedPrediction?.settles_at;
  const isSent = opening.isPending || settlesAt !== undefined;
  const disabledReason = useDisabledReason(pair, account, order.lots);

  const finishOrder = useEffectEvent((time: string) => {
    playSuccessHaptic();
    showToast(t('trading.confirm.opened', { time }));
    openTab({ screen: 'Trade' });
  });
  useEffect(() => {
    if (settlesAt) finishOrder(formatTime(settlesAt));
  }, [settlesAt]);

  function renderAction() {
    if (!isSent && disabledReason) return <Button label={disabledReason} disabled />;
    if (!isSent && points === 0 && nextPointAt) return <OutOfStamina nextPointAt={nextPointAt} />;
    return (
      <Button
        variant={DIRECTION_COLORS[order.direction]}
        label={t(`trading.confirm.action.${order.direction}`)}
        loading={isSent}
        onPress={() => opening.mutate(order)}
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
