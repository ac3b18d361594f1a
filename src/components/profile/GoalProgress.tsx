import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Goal } from '@/api/goal';
import { Column, Icon, ProgressBar, Row, Text, Touchable } from '@/components/common';
import { useConfig } from '@/hooks/app/useConfig';
import { useServerTime } from '@/hooks/app/useServerTime';
import { getTint, radii, sizes, spacing } from '@/theme';
import { calculateGoalPercent } from '@/utils/goal';
import { formatYen } from '@/utils/numberFormat';
import { formatDate } from '@/utils/timeFormat';

const STATUS_ICONS = {
  active: { name: 'flag', color: 'reward' },
  reached: { name: 'checkmark-circle', color: 'positive' },
  expired: { name: 'time', color: 'textSecondary' },
} as const;

export function GoalProgress({ goal, totalAssets }: { goal: Goal; totalAssets: number }) {
  const { t } = useTranslation();
  const { rules } = useConfig();
  const date = useServerTime((now) => formatDate(goal.reached_at ?? goal.target_date, now));
  const { name, color } = STATUS_ICONS[goal.status];
  // A goal stays reached if the assets fall afterwards.
  const percent =
    goal.status === 'reached' ? 100 : calculateGoalPercent(goal.amount_jpy, totalAssets, rules);

  return (
    <Column gap="sm" justify="flex-end" style={styles.progress}>
      <Row>
        <Icon name={name} color={color} size={14} />
        <Text variant="caption" grow>
          {t(`goal.summary.${goal.status}`, { amount: formatYen(goal.amount_jpy), date })}
        </Text>
        <Text variant="caption" weight="bold" color={color} tabular>
          {percent}%
        </Text>
      </Row>
      <ProgressBar progress={percent / 100} color={color} label={t('goal.progress')} />
    </Column>
  );
}

/** The signed-in user's goal, or a prompt to set one. It opens Goal Setting. */
export function GoalButton({ goal, totalAssets }: { goal: Goal | null; totalAssets: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable accessibilityHint={t('goal.editHint')} onPress={() => navigation.navigate('Goal')}>
      {goal ? (
        <GoalProgress goal={goal} totalAssets={totalAssets} />
      ) : (
        <Row style={styles.prompt}>
          <Icon name="flag" color="reward" size={14} />
          <Text variant="caption" weight="semibold" color="reward" grow>
            {t('goal.prompt')}
          </Text>
          <Icon name="chevron-forward" color="reward" size={16} />
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: sizes.touchTarget, paddingTop: spacing.sm },
  prompt: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: getTint('reward', 0.1),
  },
});
