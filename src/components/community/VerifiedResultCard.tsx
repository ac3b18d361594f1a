import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { VerifiedResult } from '@/api/posts';
import { Card, Column, Icon, PairFlags, ProfitText, Row, Text } from '@/components/common';
import { useIsCompact } from '@/hooks/app/useIsCompact';
import { getProfitColor, radii, spacing } from '@/theme';
import { formatSignedDecimal } from '@/utils/numberFormat';

interface VerifiedResultCardProps {
  result: VerifiedResult;
  variant?: 'plain' | 'inset';
  style?: StyleProp<ViewStyle>;
}

export function VerifiedResultCard({ result, variant, style }: VerifiedResultCardProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <Card accessible variant={variant} gap="sm" style={[styles.card, style]}>
      {!isCompact && <PairFlags pairCode={result.pair_code} size={22} />}
      <Column grow>
        <Row gap="xs" wrap style={styles.summary}>
          <Text variant="caption" weight="semibold">
            {result.pair_code} {t(`trading.direction.${result.direction}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('trading.lots', { count: result.lots })}
          </Text>
        </Row>
        <Row gap="xs">
          <Icon name="shield-checkmark" color="primary" size={12} />
          <Text variant="footnote" color="textSecondary" shrink>
            {t('community.result.verified')}
          </Text>
        </Row>
      </Column>
      <Column align="flex-end">
        <ProfitText amount={result.pnl_jpy} />
        <Text variant="footnote" color={getProfitColor(result.pnl_jpy)} tabular>
          {t('trading.pips', { pips: formatSignedDecimal(Number(result.pips), 1) })}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.control,
  },
  summary: { rowGap: 0 },
});
