import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { ConfirmationSheet } from '@/components/layout';
import type { useRemoveGoal } from '@/hooks/profile/useGoal';
import { showToast } from '@/stores/toast';

interface RemoveGoalButtonProps {
  removal: ReturnType<typeof useRemoveGoal>;
  disabled: boolean;
}

export function RemoveGoalButton({ removal, disabled }: RemoveGoalButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="dangerText"
        size="small"
        label={t('goal.remove.action')}
        disabled={disabled}
        onPress={() => {
          removal.reset();
          setIsConfirming(true);
        }}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('goal.remove.title')}
          message={t('goal.remove.message')}
          confirmLabel={t('goal.remove.confirm')}
          variant="negative"
          loading={removal.isPending}
          error={removal.error}
          onConfirm={() =>
            removal.mutate(undefined, { onSuccess: () => showToast(t('goal.remove.done')) })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
