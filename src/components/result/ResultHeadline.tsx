import { useTranslation } from 'react-i18next';

import type { Prediction } from '@/api/predictions';
import { Column, PairFlags, ProfitText, Row, Text } from '@/components/common';
import { DirectionChip } from '@/components/trading/DirectionChip';
import { getProfitColor } from '@/theme';
import { formatSignedDecimal, formatSignedYen, formatYen } from '@/utils/numberFormat';
import { MINUTE_MS } from '@/utils/time';

import { isSettled, type SettledPrediction } from './settledPrediction';
import { useCountUp } from './useCountUp';

export function ResultHeadline({ prediction }: { prediction: Prediction }) {
  const { t } = useTranslation();

  return (
    <Column gap="sm" align="center">
      <Row justify="center" wrap>
        <PairFlags pairCode={prediction.pair_code} size={24} />
        <Text weight="semibold">{prediction.pair_code}</Text>
        <DirectionChip direction={prediction.direction} lots={prediction.lots} />
      </Row>
      <Column align="center">
        <Text role="heading" variant="title" align="center">
          {t(`result.headline.${getHeadlineKey(prediction)}`)}
        </Text>
        {isSettled(prediction) ? (
          <SettledFigures prediction={prediction} />
        ) : (
          <Text color="textSecondary" align="center">
            {t('result.marginReleased', { amount: formatYen(prediction.margin_jpy) })}
          </Text>
        )}
      </Column>
    </Column>
  );
}

function getHeadlineKey({ pnl_jpy, closed_early }: Prediction) {
  if (pnl_jpy === null) return 'void';
  if (pnl_jpy === 0) return 'flat';
  if (closed_early) return pnl_jpy > 0 ? 'earlyWin' : 'earlyLoss';
  return pnl_jpy > 0 ? 'win' : 'loss';
}

function SettledFigures({ prediction }: { prediction: SettledPrediction }) {
  const { t } = useTranslation();
  const { pnl_jpy, pips, entry_at, exit_at, closed_early } = prediction;
  const displayedPnl = useCountUp(pnl_jpy);
  const minutes = Math.floor((Date.parse(exit_at) - Date.parse(entry_at)) / MINUTE_MS);

  return (
    <>
      <ProfitText
        variant="hero"
        weight="bold"
        amount={displayedPnl}
        color={getProfitColor(pnl_jpy)}
        aria-label={formatSignedYen(pnl_jpy)}
      />
      <Text color="textSecondary" align="center">
        {t(closed_early ? 'result.closedEarly' : 'result.held', {
          pips: formatSignedDecimal(Number(pips), 1),
          count: minutes,
        })}
      </Text>
    </>
  );
}
