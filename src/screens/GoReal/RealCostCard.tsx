import { useTranslation } from 'react-i18next';

import type { RealCostEstimate } from '@/api/realCosts';
import { Card, ProfitText, Row, Text } from '@/components/common';
import { TermLabel } from '@/components/trading/TermButton';
import { formatNumber, formatSignedDecimal } from '@/utils/numberFormat';

export function RealCostCard({ estimate }: { estimate: RealCostEstimate }) {
  const { t } = useTranslation();
  const { trade_count: count, example_spread_pips: pips } = estimate;

  if (count === 0) {
    return (
      <Card variant="reward" gap="xs">
        <Text role="heading" weight="semibold">
          {t('goReal.costs.emptyTitle')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('goReal.costs.emptyMessage', { pips })}
        </Text>
      </Card>
    );
  }

  return (
    <Card variant="reward" gap="xs">
      <Text role="heading" weight="semibold">
        {t('goReal.costs.title', { count, formattedCount: formatNumber(count) })}
      </Text>
      <Row justify="space-between">
        <Text color="textSecondary" shrink>
          {t('goReal.costs.result')}
        </Text>
        <ProfitText amount={estimate.total_pnl_jpy} />
      </Row>
      <Row justify="space-between">
        <TermLabel term="spread">{t('goReal.costs.spread')}</TermLabel>
        <ProfitText amount={-estimate.spread_cost_jpy} />
      </Row>
      <Row justify="space-between">
        <Text shrink>{t('goReal.costs.resultAfterSpread')}</Text>
        <ProfitText amount={estimate.pnl_after_spread_jpy} />
      </Row>
      <Row justify="space-between">
        <TermLabel term="drawdown">{t('goReal.costs.drawdown')}</TermLabel>
        <Text weight="semibold" tabular>
          {formatSignedDecimal(-estimate.max_drawdown_percent, 1)}%
        </Text>
      </Row>
      <Text variant="footnote" color="textSecondary">
        {t('goReal.costs.spreadNote', { pips })}
      </Text>
    </Card>
  );
}
