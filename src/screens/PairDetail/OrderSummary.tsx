import { useTranslation } from 'react-i18next';

import type { Pair } from '@/api/pairs';
import type { Order } from '@/api/predictions';
import { CardList, Chip, Column, Icon, PairFlags, Row, Text } from '@/components/common';
import { DetailRow } from '@/components/trading/DetailRow';
import { DIRECTION_COLORS } from '@/components/trading/DirectionChip';
import { useConfig } from '@/hooks/app/useConfig';
import { useIsCompact } from '@/hooks/app/useIsCompact';
import { useServerTime } from '@/hooks/app/useServerTime';
import { formatYen } from '@/utils/numberFormat';
import { getCurrencyNames } from '@/utils/pairs';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';
import { formatTime } from '@/utils/timeFormat';
import { calculateMargin, calculatePipValue } from '@/utils/tradeMath';

export function OrderSummary({ order: { direction, lots }, pair }: { order: Order; pair: Pair }) {
  const { t } = useTranslation();
  const { rules } = useConfig();
  const isCompact = useIsCompact();
  const durationMs = rules.prediction_duration_seconds * SECOND_MS;
  const settlesAt = useServerTime((now) => Math.ceil((now + durationMs) / MINUTE_MS) * MINUTE_MS);

  return (
    <>
      <Row>
        {!isCompact && <PairFlags pairCode={pair.code} size={32} />}
        <Column grow>
          <Text role="heading" variant="heading">
            {t(`trading.confirm.title.${direction}`, { pair: pair.code })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`trading.confirm.meaning.${direction}`, getCurrencyNames(pair.code, 'inSentence'))}
          </Text>
        </Column>
        <Chip
          icon={`caret-${direction}`}
          color={DIRECTION_COLORS[direction]}
          label={t('trading.lots', { count: lots })}
        />
      </Row>
      <CardList variant="inset">
        <DetailRow label={t('trading.details.simulatedEntryPrice')} value={pair.price} />
        <DetailRow label={t('trading.details.settlesAt')} value={formatTime(settlesAt)} />
        <DetailRow
          term="pip"
          label={t('trading.details.eachPip')}
          value={`±${formatYen(calculatePipValue(lots, pair, rules))}`}
        />
        <DetailRow
          term="margin"
          label={t('trading.details.marginHeld')}
          value={formatYen(calculateMargin(lots, pair, rules))}
        />
        <DetailRow
          term="stamina"
          label={t('trading.details.staminaCost')}
          value={
            <Row gap="xs">
              <Icon name="flash" color="reward" size={15} />
              <Text weight="semibold" color="reward">
                1
              </Text>
            </Row>
          }
        />
      </CardList>
    </>
  );
}
