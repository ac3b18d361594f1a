import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import type { Pair } from '@/api/pairs';
import { Button } from '@/components/common';

import { ConfirmOrderSheet } from './ConfirmOrderSheet';
import { useDisabledReason } from './useDisabledReason';
import type { OrderDraft } from './useOrderDraft';

interface ReviewButtonProps {
  pair: Pair;
  account: Account;
  draft: OrderDraft;
}

export function ReviewButton({ pair, account, draft: { id, direction, lots } }: ReviewButtonProps) {
  const { t } = useTranslation();
  const [isReviewing, setIsReviewing] = useState(false);
  const disabledReason =
    useDisabledReason(pair, account, lots) ??
    (direction ? null : t('trading.order.chooseDirection'));

  return (
    <>
      <Button
        label={disabledReason ?? t('trading.order.review')}
        disabled={disabledReason !== null}
        onPress={() => setIsReviewing(true)}
      />
      {isReviewing && direction && (
        <ConfirmOrderSheet
          order={{ id, pair_code: pair.code, direction, lots, expected_price: pair.price }}
          pair={pair}
          account={account}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </>
  );
}
