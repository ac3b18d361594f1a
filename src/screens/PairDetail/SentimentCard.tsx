import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Text } from '@/components/common';
import { useSentiment } from '@/hooks/market/usePairs';
import { colors, radii, spacing } from '@/theme';
import { formatNumber } from '@/utils/numberFormat';

export function SentimentCard({ pairCode }: { pairCode: string }) {
  const { t } = useTranslation();
  const sentiment = useSentiment(pairCode);
  if (!sentiment) return null;
  const upPercent = sentiment.up_percent;
  const downPercent = 100 - upPercent;

  return (
    <Card gap="sm" accessible style={styles.card}>
      <Row>
        <Text variant="footnote" weight="semibold" color="positive">
          {t('trading.sentiment.up', { percent: upPercent })}
        </Text>
        <Text variant="footnote" color="textSecondary" align="center" grow>
          {t('trading.sentiment.users', { total: formatNumber(sentiment.user_count) })}
        </Text>
        <Text variant="footnote" weight="semibold" color="negative">
          {t('trading.sentiment.down', { percent: downPercent })}
        </Text>
      </Row>
      <Row gap="xs">
        {upPercent > 0 && (
          <View style={[styles.bar, { flex: upPercent, backgroundColor: colors.positive }]} />
        )}
        {downPercent > 0 && (
          <View style={[styles.bar, { flex: downPercent, backgroundColor: colors.negative }]} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  bar: { height: 6, borderRadius: radii.round },
});
