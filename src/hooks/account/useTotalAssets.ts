import { useQuery } from '@tanstack/react-query';

import type { Account } from '@/api/account';
import type { Pair } from '@/api/pairs';
import { useConfig } from '@/hooks/app/useConfig';
import { PAIRS_QUERY } from '@/hooks/market/usePairs';
import { calculatePnl } from '@/utils/tradeMath';

/** Cash plus unrealized P/L at the latest ticks. Without a needed price, the server's figure. */
export function useTotalAssets(account: Account): number {
  const { rules } = useConfig();

  function calculateTotalAssets(pairs: Pair[]): number | null {
    let totalAssets = account.cash_jpy;
    for (const prediction of account.open_predictions) {
      const pair = pairs.find(({ code }) => code === prediction.pair_code);
      if (!pair) return null;
      totalAssets += calculatePnl(prediction, pair, rules);
    }
    return totalAssets;
  }

  const { data } = useQuery({ ...PAIRS_QUERY, select: calculateTotalAssets });
  return data ?? account.total_assets_jpy;
}
