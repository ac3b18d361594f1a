import { useTranslation } from 'react-i18next';

import type { Pair } from '@/api/pairs';
import type { Prediction } from '@/api/predictions';
import { TickChart } from '@/components/charts/TickChart';
import { Column, Row, Text } from '@/components/common';
import { PriceFreshness } from '@/components/trading/PriceFreshness';
import { PriceText } from '@/components/trading/PriceText';
import { useMarketStatus } from '@/hooks/market/useMarketStatus';
import { getProfitColor } from '@/theme';
import { formatSignedDecimal } from '@/utils/numberFormat';
import { getHourChange } from '@/utils/pairs';
import { HOUR_MS } from '@/utils/time';

interface PairOverviewProps {
  pair: Pair;
  openPredictions: Prediction[];
}

/** The price, its change and the chart of the past hour. */
export function PairOverview({ pair, openPredictions }: PairOverviewProps) {
  const { t } = useTranslation();
  const isLive = useMarketStatus() === 'live';
  const { pips, percent } = getHourChange(pair);
  const changeColor = isLive ? getProfitColor(pips) : 'textTertiary';
  const tickTime = Date.parse(pair.price_updated_at);
  const entries = openPredictions
    .filter((prediction) => prediction.pair_code === pair.code)
    .map((prediction) => ({ price: prediction.entry_price, at: prediction.entry_at }));

  return (
    <>
      <Column>
        <Row justify="space-between">
          <PriceText price={pair.price} size="large" isLive={isLive} />
          <Column grow accessible>
            <Text weight="semibold" color={changeColor} align="right" tabular>
              {t('trading.pips', { pips: formatSignedDecimal(pips, 1) })}
            </Text>
            <Text variant="footnote" color="textSecondary" align="right">
              {t('trading.hourChange', { percent: formatSignedDecimal(percent, 2) })}
            </Text>
          </Column>
        </Row>
        <Text variant="footnote" color="textSecondary" tabular>
          <PriceFreshness />
        </Text>
      </Column>
      <TickChart
        points={pair.history}
        entries={entries}
        timeWindow={[tickTime - HOUR_MS, tickTime]}
        color={isLive ? 'primary' : 'textTertiary'}
        minHeight={160}
        hasAxes
      />
    </>
  );
}
