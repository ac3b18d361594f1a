import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import { Button, type ButtonVariant, Column, Notice, Text } from '@/components/common';

import { Sheet } from './Sheet';

interface ConfirmationSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
  loading?: boolean;
  disabled?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant,
  loading,
  disabled,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet title={title} isDismissible={!loading} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {children}
      {error && <Notice color="negative" message={getErrorMessage(error)} />}
      <Column gap="xs">
        <Button
          variant={variant}
          label={confirmLabel}
          loading={loading}
          disabled={disabled}
          onPress={() => onConfirm()}
        />
        <Button
          variant="text"
          size="small"
          label={cancelLabel ?? t('common.cancel')}
          disabled={loading}
          onPress={onClose}
        />
      </Column>
    </Sheet>
  );
}
