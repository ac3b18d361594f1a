import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Pair } from '@/api/pairs';
import { Sparkline } from '@/components/charts/Sparkline';
import { Chip, Column, PairFlags, Text, Touchable } from '@/components/common';
import { PriceText } from '@/components/trading/PriceText';
import { useIsCompact } from '@/hooks/app/useIsCompact';
import { getProfitColor, spacing } from '@/theme';
import { formatSignedDecimal } from '@/utils/numberFormat';
import { getCurrencyNames, getHourChange } from '@/utils/pairs';

const SPARKLINE_STEP_MINUTES = 3;

interface PairRowProps {
  pair: Pair;
  isLocked: boolean;
  isLive: boolean;
}

export const PairRow = memo(function PairRow({ pair, isLocked, isLive }: PairRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { percent } = getHourChange(pair);
  const changeColor = isLive ? getProfitColor(percent) : 'textTertiary';
  const sparklineValues = pair.history
    .filter((_, index) => index % SPARKLINE_STEP_MINUTES === 0)
    .map((point) => Number(point.price));

  return (
    <Touchable
      accessibilityHint={
        isLocked ? t('trading.locked.title', { level: pair.unlock_level }) : undefined
      }
      onPress={() => navigation.navigate('PairDetail', { pairCode: pair.code })}
      style={styles.row}
    >
      <PairFlags pairCode={pair.code} dimmed={isLocked || !isLive} />
      <Column grow align="flex-start">
        <Text weight="semibold">{pair.code}</Text>
        {isLocked ? (
          <Chip
            icon="lock-closed"
            color="reward"
            label={t('common.level', { level: pair.unlock_level })}
          />
        ) : (
          <Text variant="footnote" color="textSecondary">
            {t('trading.pairName', getCurrencyNames(pair.code, 'name'))}
          </Text>
        )}
      </Column>
      {!isCompact && (
        <Sparkline values={sparklineValues} width={56} height={24} color={changeColor} />
      )}
      <Column align="flex-end" style={styles.quote}>
        <PriceText price={pair.price} size="small" isLive={isLive} />
        <Text variant="footnote" weight="semibold" color={changeColor} tabular>
          {formatSignedDecimal(percent, 2)}%
        </Text>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  quote: { minWidth: 84 },
});
