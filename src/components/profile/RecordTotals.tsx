import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Profile } from '@/api/profiles';
import { Card, Column, ProfitText, Row, Text } from '@/components/common';
import { spacing } from '@/theme';
import { formatNumber } from '@/utils/numberFormat';

const COUNT_FIELDS = ['trade_count', 'win_count', 'loss_count'] as const;

export function RecordTotals({ record }: { record: Profile['record'] }) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <Row wrap>
        {COUNT_FIELDS.map((field) => (
          <Total key={field} label={t(`profile.record.${field}`)}>
            <Text variant="heading" tabular>
              {formatNumber(record[field])}
            </Text>
          </Total>
        ))}
        <Total label={t('profile.record.total_pnl_jpy')}>
          <ProfitText variant="heading" weight="bold" amount={record.total_pnl_jpy} />
        </Total>
      </Row>
    </Card>
  );
}

function Total({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Column accessible align="center" style={styles.total}>
      {children}
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingHorizontal: spacing.xs },
  total: { flexGrow: 1 },
});
