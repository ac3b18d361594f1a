import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MeasuredView } from '@/components/charts/MeasuredView';
import { Sparkline } from '@/components/charts/Sparkline';
import { Button, Card, Column, Icon, Row, Skeleton, Text, Touchable } from '@/components/common';
import { QueryContent, Sheet } from '@/components/layout';
import { useConfig } from '@/hooks/app/useConfig';
import { useAssetHistory } from '@/hooks/profile/useProfile';
import { getProfitColor } from '@/theme';
import { formatYen } from '@/utils/numberFormat';

import { ASSET_CHART_HEIGHT, AssetChart } from './AssetChart';

interface TotalAssetsCardProps extends PropsWithChildren {
  userId: string;
  totalAssets: number;
}

/** A tap on the amount or its sparkline opens the full chart. `children` follow them. */
export function TotalAssetsCard({ userId, totalAssets, children }: TotalAssetsCardProps) {
  const { t } = useTranslation();
  const historyQuery = useAssetHistory(userId);
  const color = getProfitColor(totalAssets - useConfig().rules.starting_cash_jpy);
  const [isChartOpen, setIsChartOpen] = useState(false);
  const closeChart = () => setIsChartOpen(false);
  const pastAmounts = historyQuery.data?.map((point) => point.amount_jpy);

  return (
    <Card variant="primary" gap="xs">
      <Touchable accessibilityHint={t('profile.assets.hint')} onPress={() => setIsChartOpen(true)}>
        <Row gap="lg" justify="space-between">
          <Column>
            <Row gap="xs">
              <Text variant="caption" color="textSecondary">
                {t('trading.totalAssets')}
              </Text>
              <Icon name="chevron-forward" color="textSecondary" size={12} />
            </Row>
            <Text variant="title" tabular>
              {formatYen(totalAssets)}
            </Text>
          </Column>
          <MeasuredView style={styles.sparkline}>
            {(size) =>
              pastAmounts && (
                <Sparkline {...size} values={[...pastAmounts, totalAssets]} color={color} filled />
              )
            }
          </MeasuredView>
        </Row>
      </Touchable>
      {children}
      {isChartOpen && (
        <Sheet title={t('profile.assets.title')} onClose={closeChart}>
          <Text variant="title" tabular>
            {formatYen(totalAssets)}
          </Text>
          <QueryContent query={historyQuery} skeleton={<Skeleton height={ASSET_CHART_HEIGHT} />}>
            {(history) => <AssetChart history={history} totalAssets={totalAssets} color={color} />}
          </QueryContent>
          <Text variant="footnote" color="textSecondary">
            {t('profile.assets.note')}
          </Text>
          <Button variant="secondary" label={t('common.done')} onPress={closeChart} />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ sparkline: { flex: 1, maxWidth: 150, height: 54 } });
