import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Prediction } from '@/api/predictions';
import { Button, CardList, ProfitText } from '@/components/common';
import { ConfirmationSheet } from '@/components/layout';
import { DetailRow } from '@/components/trading/DetailRow';
import { useMarketStatus } from '@/hooks/market/useMarketStatus';
import { useClosePrediction } from '@/hooks/trading/useOrders';
import { useIsSettling } from '@/hooks/trading/usePrediction';
import type { UnrealizedResult } from '@/hooks/trading/useUnrealizedResult';

interface CloseButtonProps {
  prediction: Prediction;
  result: UnrealizedResult;
}

/** Closes a prediction early, after a confirmation. */
export function CloseButton({ prediction, result }: CloseButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const marketStatus = useMarketStatus();
  const isSettling = useIsSettling(prediction);
  const closing = useClosePrediction(prediction.id);

  function getDisabledReason(): string | null {
    if (isSettling) return t('trading.settling');
    return marketStatus === 'live' ? null : t(`trading.unavailable.${marketStatus}`);
  }

  const disabledReason = getDisabledReason();

  return (
    <>
      <Button
        variant="secondary"
        label={disabledReason ?? t('trading.close.action')}
        disabled={disabledReason !== null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('trading.close.title')}
          message={t('trading.close.message')}
          confirmLabel={disabledReason ?? t('trading.close.confirm', { price: result.pair.price })}
          cancelLabel={t('trading.close.cancel')}
          disabled={disabledReason !== null}
          loading={closing.isPending}
          error={closing.error}
          onConfirm={() => closing.mutate(result.pair.price)}
          onClose={() => {
            setIsConfirming(false);
            closing.reset();
          }}
        >
          <CardList variant="inset">
            <DetailRow label={t('trading.details.entryPrice')} value={prediction.entry_price} />
            <DetailRow label={t('trading.details.exitPrice')} value={result.pair.price} />
            <DetailRow
              label={t('trading.details.pnl')}
              value={<ProfitText amount={result.pnl} />}
            />
          </CardList>
        </ConfirmationSheet>
      )}
    </>
  );
}
