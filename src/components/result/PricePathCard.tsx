import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Prediction } from '@/api/predictions';
import { Card, Column, Row, Text } from '@/components/common';
import { PricePathChart } from '@/components/trading/PricePathChart';
import { useConfig } from '@/hooks/app/useConfig';
import { getProfitColor } from '@/theme';
import { formatTime } from '@/utils/timeFormat';

import { explainResult } from './explainResult';
import { isSettled } from './settledPrediction';

export function PricePathCard({ prediction }: { prediction: Prediction }) {
  const { t } = useTranslation();
  const { rules } = useConfig();

  return (
    <Card gap="sm" style={styles.card}>
      <PricePathChart
        prediction={prediction}
        color={getProfitColor(prediction.pnl_jpy ?? 0)}
        minHeight={90}
      />
      <Row align="flex-end">
        <Column accessible>
          <Text variant="footnote" color="textSecondary">
            {t('result.entry', { time: formatTime(prediction.entry_at) })}
          </Text>
          <Text weight="semibold" tabular>
            {prediction.entry_price}
          </Text>
        </Column>
        <Text variant="footnote" color="textTertiary" align="center" grow>
          {t('trading.simulatedPrices')}
        </Text>
        <Column align="flex-end" accessible>
          <Text variant="footnote" color="textSecondary">
            {isSettled(prediction)
              ? t('result.exit', { time: formatTime(prediction.exit_at) })
              : t('result.noExit')}
          </Text>
          <Text weight="semibold" tabular>
            {prediction.exit_price ?? '–'}
          </Text>
        </Column>
      </Row>
      <Text variant="caption">{explainResult(prediction, rules)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, maxHeight: 400 } });
