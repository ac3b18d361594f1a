import type { GameRules } from '@/api/config';
import type { Prediction } from '@/api/predictions';
import { i18n } from '@/i18n';
import { formatYen } from '@/utils/numberFormat';
import { getCurrencyNames } from '@/utils/pairs';
import { calculatePipValue } from '@/utils/tradeMath';

import { isSettled } from './settledPrediction';

/** Returns one plain sentence on why an ended prediction has its result. */
export function explainResult(prediction: Prediction, rules: GameRules): string {
  if (!isSettled(prediction)) return i18n.t('result.explanation.void');
  const { pair_code, lots, entry_price, exit_price, jpy_conversion_rate, pips, pnl_jpy } =
    prediction;
  const currencyNames = getCurrencyNames(pair_code, 'inSentence');
  if (pnl_jpy === 0) return i18n.t('result.explanation.flat', currencyNames);

  const movement = Number(exit_price) > Number(entry_price) ? 'rose' : 'fell';
  return i18n.t(`result.explanation.${movement}.${pnl_jpy > 0 ? 'gain' : 'loss'}`, {
    ...currencyNames,
    pips: Math.abs(Number(pips)).toFixed(1),
    pipValue: formatYen(calculatePipValue(lots, { price: exit_price, jpy_conversion_rate }, rules)),
    amount: formatYen(Math.abs(pnl_jpy)),
  });
}
