import { useForm, useStore } from '@tanstack/react-form';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Account } from '@/api/account';
import { getErrorMessage } from '@/api/errorMessages';
import { Button, Notice } from '@/components/common';
import { DiscardGuard, Screen, ScrollContent } from '@/components/layout';
import { useTotalAssets } from '@/hooks/account/useTotalAssets';
import { useConfig } from '@/hooks/app/useConfig';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { useServerTime } from '@/hooks/app/useServerTime';
import { useRemoveGoal, useSaveGoal } from '@/hooks/profile/useGoal';
import { playSuccessHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toast';
import { getJstDate, isValidGoalAmount, parseYen } from '@/utils/goal';

import { AmountField } from './AmountField';
import { DateField } from './DateField';
import { DailyPace, EndedGoalCard, ProgressPreview } from './GoalCards';
import { getInitialValues, validateAmount, validateDate } from './goalValues';
import { RemoveGoalButton } from './RemoveGoalButton';

export function GoalForm({ header, account }: { header: ReactNode; account: Account }) {
  const { t } = useTranslation();
  const { rules } = useConfig();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const today = useServerTime(getJstDate);
  const totalAssets = useTotalAssets(account);
  const saving = useSaveGoal();
  const removal = useRemoveGoal();

  // The screen keeps the goal that it opened with, so a tick or a save does not reset the fields.
  const [goal] = useState(account.goal);
  const [defaultValues] = useState(() => getInitialValues({ goal, totalAssets, today, rules }));
  const form = useForm({
    defaultValues,
    onSubmit: ({ value }) =>
      saving.mutate(
        { amount_jpy: parseYen(value.amount), target_date: value.date },
        {
          onSuccess: () => {
            playSuccessHaptic();
            showToast(t('goal.saved'));
          },
        },
      ),
  });
  const values = useStore(form.store, (state) => state.values);
  const amount = parseYen(values.amount);
  const validAmount = isValidGoalAmount(amount, rules) ? amount : null;

  const isEdited = amount !== parseYen(defaultValues.amount) || values.date !== defaultValues.date;

  const progressCard =
    goal && goal.status !== 'active' ? (
      <EndedGoalCard goal={goal} status={goal.status} totalAssets={totalAssets} />
    ) : (
      <ProgressPreview amount={validAmount} totalAssets={totalAssets} />
    );
  const footer = (
    <>
      {saving.error && <Notice color="negative" message={getErrorMessage(saving.error)} />}
      <Button
        label={t('goal.save')}
        loading={saving.isPending}
        disabled={!isOnline}
        onPress={() => form.handleSubmit()}
      />
      {goal && <RemoveGoalButton removal={removal} disabled={!isOnline || saving.isPending} />}
    </>
  );

  return (
    <Screen header={header} footer={footer} offlineMessage={t('goal.offline')}>
      <ScrollContent keyboardDismissMode="on-drag">
        {/* On a small phone, the card would push the amount behind the keyboard. */}
        {!isKeyboardVisible && progressCard}
        <form.Field
          name="amount"
          validators={{ onSubmit: ({ value }) => validateAmount(value, rules) }}
        >
          {({ state, handleChange }) => (
            <AmountField
              value={state.value}
              error={state.meta.errors[0]}
              totalAssets={totalAssets}
              onChange={handleChange}
            />
          )}
        </form.Field>
        <form.Field
          name="date"
          validators={{ onSubmit: ({ value }) => validateDate(value, today) }}
        >
          {({ state, handleChange }) => (
            <DateField
              value={state.value}
              error={state.meta.errors[0]}
              today={today}
              onChange={handleChange}
            />
          )}
        </form.Field>
        {validAmount !== null && (
          <DailyPace remainingAmount={validAmount - totalAssets} date={values.date} today={today} />
        )}
      </ScrollContent>
      <DiscardGuard
        title={t('goal.discard.title')}
        message={t('goal.discard.message')}
        hasChanges={isEdited}
        isSaving={saving.isPending}
        isSaved={saving.isSuccess || removal.isSuccess}
      />
    </Screen>
  );
}
