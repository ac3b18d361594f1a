import type { Pair } from '@/api/pairs';
import type { Prediction } from '@/api/predictions';
import { useConfig } from '@/hooks/app/useConfig';
import { useMarketStatus } from '@/hooks/market/useMarketStatus';
import { usePair } from '@/hooks/market/usePairs';
import { type ColorName, getProfitColor } from '@/theme';
import { calculatePips, calculatePnl } from '@/utils/tradeMath';

export interface UnrealizedResult {
  pair: Pair;
  pnl: number;
  pips: number;
  /** Gray unless the price is live. */
  color: ColorName;
}

/** An open prediction's result at the latest tick, or null while its pair has no listed price. */
export function useUnrealizedResult(prediction: Prediction): UnrealizedResult | null {
  const { rules } = useConfig();
  const pair = usePair(prediction.pair_code).data;
  const isLive = useMarketStatus() === 'live';
  if (!pair) return null;

  const pnl = calculatePnl(prediction, pair, rules);
  const color = isLive ? getProfitColor(pnl) : 'textTertiary';
  return { pair, pnl, pips: calculatePips(prediction, pair.price), color };
}
