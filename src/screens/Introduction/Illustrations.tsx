/** One worked example in three pictures. Its figures are fixed and labelled as an example. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MeasuredView } from '@/components/charts/MeasuredView';
import { ILLUSTRATION_VALUES, Sparkline } from '@/components/charts/Sparkline';
import { Card, CardList, Chip, Icon, PairFlags, ProfitText, Row, Text } from '@/components/common';
import { DetailRow } from '@/components/trading/DetailRow';
import { DirectionChip } from '@/components/trading/DirectionChip';
import { PriceText } from '@/components/trading/PriceText';
import { useIsCompact } from '@/hooks/app/useIsCompact';
import { usePairs } from '@/hooks/market/usePairs';
import { spacing } from '@/theme';

export function DirectionIllustration() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  return (
    <Card gap="md">
      <Row>
        <PairFlags pairCode="USD/JPY" />
        <Text weight="semibold" grow>
          USD/JPY
        </Text>
        <DirectionChip direction="up" />
      </Row>
      <MeasuredView style={{ height: isCompact ? 80 : 170 }}>
        {(size) => <Sparkline values={ILLUSTRATION_VALUES} {...size} color="positive" filled />}
      </MeasuredView>
      <Row justify="space-between">
        <Text variant="footnote" color="textSecondary">
          {t('introduction.direction.now')}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t('introduction.direction.later')}
        </Text>
      </Row>
    </Card>
  );
}

export function ProfitIllustration() {
  const { t } = useTranslation();

  return (
    <CardList>
      <Row style={styles.row}>
        <Text color="textSecondary" grow>
          {t('trading.term.example')}
        </Text>
        <PriceText price="150.200" size="small" isLive />
        <Icon name="arrow-forward" color="positive" size={16} />
        <PriceText price="150.350" size="small" isLive />
      </Row>
      <DetailRow
        term="pip"
        label={t('introduction.profit.move')}
        value={t('trading.pips', { pips: '+15.0' })}
      />
      <DetailRow
        term="lot"
        label={t('trading.lots', { count: 2 })}
        value={t('introduction.profit.pipValue')}
      />
      <Row justify="space-between" style={styles.row}>
        <Text color="textSecondary">{t('trading.details.pnl')}</Text>
        <ProfitText variant="display" weight="bold" amount={3000} />
      </Row>
    </CardList>
  );
}

export function ProgressIllustration() {
  const { t } = useTranslation();
  const pairs = usePairs().data;
  if (!pairs) return null;

  return (
    <CardList variant="reward">
      {pairs.map(({ code, unlock_level }) => (
        <Row key={code} style={styles.compactRow}>
          <PairFlags pairCode={code} size={22} />
          <Text weight="semibold" grow>
            {code}
          </Text>
          {unlock_level === 1 ? (
            <Chip icon="checkmark" color="positive" label={t('introduction.progress.unlocked')} />
          ) : (
            <Chip
              icon="lock-closed"
              color="reward"
              label={t('common.level', { level: unlock_level })}
            />
          )}
        </Row>
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
  compactRow: { paddingVertical: spacing.sm },
});
