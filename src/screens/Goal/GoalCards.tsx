import { useTranslation } from 'react-i18next';

import type { Goal } from '@/api/goal';
import { Card, Column, Medal, ProgressBar, Row, Text } from '@/components/common';
import { GoalProgress } from '@/components/profile/GoalProgress';
import { useConfig } from '@/hooks/app/useConfig';
import { calculateDailyPace, calculateGoalPercent } from '@/utils/goal';
import { formatYen } from '@/utils/numberFormat';

interface ProgressPreviewProps {
  /** Null while the typed amount is invalid. */
  amount: number | null;
  totalAssets: number;
}

export function ProgressPreview({ amount, totalAssets }: ProgressPreviewProps) {
  const { t } = useTranslation();
  const { rules } = useConfig();
  const percent = amount === null ? 0 : calculateGoalPercent(amount, totalAssets, rules);

  return (
    <Card variant="primary" gap="sm">
      <Row justify="space-between" aria-hidden>
        <Text variant="caption" color="textSecondary">
          {t('goal.progress')}
        </Text>
        <Text weight="bold" color="reward" tabular>
          {amount === null ? '–' : `${percent}%`}
        </Text>
      </Row>
      <ProgressBar progress={percent / 100} color="reward" label={t('goal.progress')} />
      <Row justify="space-between" wrap>
        <Text variant="footnote" color="textSecondary">
          {t('goal.start', { amount: formatYen(rules.starting_cash_jpy) })}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {t('goal.now', { amount: formatYen(totalAssets) })}
        </Text>
      </Row>
    </Card>
  );
}

interface EndedGoalCardProps {
  goal: Goal;
  status: 'reached' | 'expired';
  totalAssets: number;
}

export function EndedGoalCard({ goal, status, totalAssets }: EndedGoalCardProps) {
  const { t } = useTranslation();
  const isReached = status === 'reached';

  return (
    <Card variant={isReached ? 'reward' : 'plain'} gap="xs">
      <Row gap="md">
        <Medal icon="flag" size={52} isEarned={isReached} />
        <Column grow>
          <Text role="heading" variant="heading">
            {t(`goal.${status}.title`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`goal.${status}.message`)}
          </Text>
        </Column>
      </Row>
      <GoalProgress goal={goal} totalAssets={totalAssets} />
    </Card>
  );
}

interface DailyPaceProps {
  remainingAmount: number;
  date: string;
  today: string;
}

export function DailyPace({ remainingAmount, date, today }: DailyPaceProps) {
  const { t } = useTranslation();
  const { dayCount, dailyAmount } = calculateDailyPace(remainingAmount, date, today);

  return (
    <Text variant="caption" color="textSecondary">
      {remainingAmount > 0
        ? t('goal.pace', {
            remaining: formatYen(remainingAmount),
            daily: formatYen(dailyAmount),
            count: dayCount,
          })
        : t('goal.alreadyReached')}
    </Text>
  );
}
