import { useTranslation } from 'react-i18next';

import type { Prediction } from '@/api/predictions';
import { CardList, Column, Notice, PairFlags, ProfitText, Row, Text } from '@/components/common';
import { Screen, ScrollContent, StackHeader } from '@/components/layout';
import { DetailRow } from '@/components/trading/DetailRow';
import { DirectionChip } from '@/components/trading/DirectionChip';
import { MarketNotice } from '@/components/trading/MarketNotice';
import { PriceFreshness } from '@/components/trading/PriceFreshness';
import { PricePathChart } from '@/components/trading/PricePathChart';
import { TermLabel } from '@/components/trading/TermButton';
import { useConfig } from '@/hooks/app/useConfig';
import { useIsCompact } from '@/hooks/app/useIsCompact';
import { useSecondsUntil } from '@/hooks/app/useServerTime';
import { useIsSettling } from '@/hooks/trading/usePrediction';
import { useUnrealizedResult } from '@/hooks/trading/useUnrealizedResult';
import { formatSignedDecimal, formatYen } from '@/utils/numberFormat';
import { formatCountdown, formatTime } from '@/utils/timeFormat';
import { calculatePipValue } from '@/utils/tradeMath';

import { CloseButton } from './CloseButton';

export function OpenPredictionView({ prediction }: { prediction: Prediction }) {
  const { t } = useTranslation();
  const { rules } = useConfig();
  const result = useUnrealizedResult(prediction);
  const isSettling = useIsSettling(prediction);
  const isCompact = useIsCompact();

  const header = (
    <StackHeader
      title={prediction.pair_code}
      leading={!isCompact && <PairFlags pairCode={prediction.pair_code} />}
    >
      <DirectionChip direction={prediction.direction} lots={prediction.lots} />
    </StackHeader>
  );

  return (
    <Screen
      header={header}
      footer={result && <CloseButton prediction={prediction} result={result} />}
      offlineMessage={t('trading.offline')}
    >
      <ScrollContent>
        {isSettling ? (
          <Notice icon="hourglass" message={t('errors.prediction_settling')} />
        ) : (
          <MarketNotice />
        )}
        <Row justify="space-between" align="flex-start" wrap>
          {result && !isSettling && (
            <Column align="flex-start">
              <TermLabel term="unrealizedPnl" variant="caption">
                {t('trading.details.unrealizedPnl')}
              </TermLabel>
              <ProfitText
                variant="display"
                weight="bold"
                amount={result.pnl}
                color={result.color}
              />
              <Text weight="semibold" color={result.color} tabular>
                {t('trading.pips', { pips: formatSignedDecimal(result.pips, 1) })}
              </Text>
            </Column>
          )}
          {isSettling && (
            <Text variant="title" color="warning">
              {t('trading.settling')}
            </Text>
          )}
          <TimeLeft settlesAt={prediction.settles_at} />
        </Row>
        <PricePathChart
          prediction={prediction}
          color={result?.color ?? 'primary'}
          minHeight={180}
        />
        <Text variant="footnote" color="textSecondary" tabular>
          <PriceFreshness />
        </Text>
        <CardList>
          <DetailRow
            label={t('result.entry', { time: formatTime(prediction.entry_at) })}
            value={prediction.entry_price}
          />
          {result && !isSettling && (
            <DetailRow label={t('trading.details.currentPrice')} value={result.pair.price} />
          )}
          {result && (
            <DetailRow
              term="pip"
              label={t('trading.details.eachPip')}
              value={`±${formatYen(calculatePipValue(prediction.lots, result.pair, rules))}`}
            />
          )}
          <DetailRow
            term="margin"
            label={t('trading.details.marginHeld')}
            value={formatYen(prediction.margin_jpy)}
          />
        </CardList>
      </ScrollContent>
    </Screen>
  );
}

function TimeLeft({ settlesAt }: { settlesAt: string }) {
  const { t } = useTranslation();
  const secondsLeft = useSecondsUntil(Date.parse(settlesAt));

  return (
    <Column gap="xs" align="flex-end" accessible>
      <Text variant="caption" color="textSecondary">
        {t('trading.details.timeLeft')}
      </Text>
      <Text variant="title" tabular>
        {formatCountdown(secondsLeft, 2)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('trading.details.until', { time: formatTime(settlesAt) })}
      </Text>
    </Column>
  );
}
