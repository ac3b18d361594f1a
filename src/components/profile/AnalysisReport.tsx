import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AnalysisFigures, AnalysisScores, TradingStyle } from '@/api/profiles';
import { RadarChart } from '@/components/charts/RadarChart';
import { Card, CardList, Column, Icon, ProgressBar, Row, Text } from '@/components/common';
import { useIsCompact } from '@/hooks/app/useIsCompact';
import { spacing } from '@/theme';
import { formatSignedYen, formatYen } from '@/utils/numberFormat';

const AXES = [
  'win_rate',
  'diversification',
  'competitive_strength',
  'discipline',
  'consistency',
] as const;

interface AnalysisReportProps {
  scores: AnalysisScores;
  figures: AnalysisFigures;
  tradingStyle: TradingStyle;
  isOwn: boolean;
}

export function AnalysisReport({ scores, figures, tradingStyle, isOwn }: AnalysisReportProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const axes = AXES.map((axis) => ({
    axis,
    label: t(`analysis.axes.${axis}.name`),
    score: scores[axis],
  }));
  const sentenceValues = {
    trades: figures.trade_count,
    wins: figures.win_count,
    usedPairs: figures.used_pair_count,
    unlockedPairs: figures.unlocked_pair_count,
    averageLots: figures.average_lots.toFixed(1),
    fullHours: figures.full_hour_count,
    averagePnl: formatSignedYen(figures.average_pnl_jpy),
    deviation: formatYen(figures.pnl_standard_deviation_jpy),
  };

  return (
    <>
      <Card gap="md" style={styles.radarCard}>
        <Column accessible gap="xs" style={styles.heading}>
          <Text variant="footnote" color="textSecondary" align="center">
            {t(isOwn ? 'analysis.ownStyle' : 'analysis.otherStyle', sentenceValues)}
          </Text>
          <Text variant={isCompact ? 'heading' : 'title'} color="reward" align="center">
            {t(`analysis.styles.${tradingStyle}.name`)}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t(`analysis.styles.${tradingStyle}.description`)}
          </Text>
        </Column>
        <RadarChart axes={axes} height={isCompact ? 216 : 256} />
      </Card>
      <CardList>
        {axes.map(({ axis, label, score }) => (
          <Column key={axis} gap="sm" style={styles.score}>
            <Row aria-hidden>
              <Text weight="semibold" grow>
                {label}
              </Text>
              <Text weight="semibold" color="primary" tabular>
                {score}
              </Text>
            </Row>
            <ProgressBar progress={score / 100} label={label} />
            <Text variant="caption">{t(`analysis.axes.${axis}.figures`, sentenceValues)}</Text>
            {isOwn && (
              <Row gap="xs" align="flex-start">
                <Icon name="bulb-outline" color="reward" size={14} />
                <Text variant="footnote" color="textSecondary" grow>
                  {t(`analysis.axes.${axis}.advice`)}
                </Text>
              </Row>
            )}
          </Column>
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  radarCard: { paddingHorizontal: spacing.sm },
  heading: { paddingHorizontal: spacing.sm },
  score: { paddingVertical: spacing.lg },
});
