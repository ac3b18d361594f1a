import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Prediction } from '@/api/predictions';
import { Chip, Column, ProfitText, Row, Text, Touchable } from '@/components/common';
import { DirectionChip } from '@/components/trading/DirectionChip';
import { useIsSettling } from '@/hooks/trading/usePrediction';
import { useUnrealizedResult } from '@/hooks/trading/useUnrealizedResult';
import { spacing } from '@/theme';
import { formatSignedDecimal } from '@/utils/numberFormat';

import { TimeLeftRing } from './TimeLeftRing';

export function OpenPredictionRow({ prediction }: { prediction: Prediction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useUnrealizedResult(prediction);
  const isSettling = useIsSettling(prediction);

  return (
    <Touchable
      onPress={() => navigation.navigate('Prediction', { predictionId: prediction.id })}
      style={styles.row}
    >
      <TimeLeftRing prediction={prediction} />
      <Column grow>
        <Row gap="xs" wrap>
          <Text weight="semibold">{prediction.pair_code}</Text>
          <DirectionChip direction={prediction.direction} />
        </Row>
        <Text variant="footnote" color="textSecondary">
          {t('trading.lotsFromPrice', {
            lots: t('trading.lots', { count: prediction.lots }),
            price: prediction.entry_price,
          })}
        </Text>
      </Column>
      {isSettling && <Chip icon="hourglass" color="warning" label={t('trading.settling')} />}
      {!isSettling && result && (
        <Column align="flex-end">
          <ProfitText variant="heading" amount={result.pnl} color={result.color} />
          <Text variant="footnote" color={result.color} tabular>
            {t('trading.pips', { pips: formatSignedDecimal(result.pips, 1) })}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
