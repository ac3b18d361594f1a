import { useTranslation } from 'react-i18next';

import type { Account } from '@/api/account';
import type { Pair } from '@/api/pairs';
import { useConfig } from '@/hooks/app/useConfig';
import { useMarketStatus } from '@/hooks/market/useMarketStatus';
import { calculateMargin } from '@/utils/tradeMath';

/** Returns why the market or the margin rules out an order, as a button label, or null. */
export function useDisabledReason(pair: Pair, account: Account, lots: number): string | null {
  const { t } = useTranslation();
  const { rules } = useConfig();
  const marketStatus = useMarketStatus();

  if (marketStatus !== 'live') return t(`trading.unavailable.${marketStatus}`);
  if (calculateMargin(lots, pair, rules) > account.available_cash_jpy)
    return t('trading.order.insufficientMargin');
  return null;
}
