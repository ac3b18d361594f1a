import type { GameRules } from '@/api/config';
import type { Goal } from '@/api/goal';
import { i18n } from '@/i18n';
import { addDays, isValidGoalAmount, listGoalPresets, parseYen } from '@/utils/goal';
import { formatYen } from '@/utils/numberFormat';

const DEFAULT_DAY_COUNT = 30;

interface GoalValues {
  /** As it was typed. */
  amount: string;
  /** YYYY-MM-DD. */
  date: string;
}

interface InitialValueOptions {
  goal: Goal | null;
  totalAssets: number;
  today: string;
  rules: GameRules;
}

/** Returns the active goal, or else a suggestion for a new one. */
export function getInitialValues({
  goal,
  totalAssets,
  today,
  rules,
}: InitialValueOptions): GoalValues {
  if (goal?.status === 'active') {
    return { amount: formatYen(goal.amount_jpy), date: goal.target_date };
  }
  const presetAmount = listGoalPresets(totalAssets, rules)[0]?.amount ?? rules.max_goal_jpy;
  return {
    amount: formatYen(goal?.status === 'expired' ? goal.amount_jpy : presetAmount),
    date: addDays(today, DEFAULT_DAY_COUNT),
  };
}

export function validateAmount(text: string, rules: GameRules): string | undefined {
  const amount = parseYen(text);
  if (Number.isNaN(amount)) return i18n.t('goal.errors.notWholeYen');
  if (isValidGoalAmount(amount, rules)) return undefined;
  return i18n.t('goal.errors.outOfRange', {
    min: formatYen(rules.starting_cash_jpy),
    max: formatYen(rules.max_goal_jpy),
  });
}

export function validateDate(date: string, today: string): string | undefined {
  return date > today ? undefined : i18n.t('goal.errors.dateNotInFuture');
}
