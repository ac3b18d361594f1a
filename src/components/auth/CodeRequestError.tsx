import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { Notice } from '@/components/common';
import { useRetryCountdown } from '@/hooks/app/useRetryCountdown';
import { formatCountdown } from '@/utils/timeFormat';

interface CodeRequestErrorProps {
  request: Pick<UseMutationResult, 'error' | 'submittedAt'>;
  onRetry: () => void;
}

/** Says why a login code was not sent. An invalid address is reported beside its field. */
export function CodeRequestError({ request, onRetry }: CodeRequestErrorProps) {
  const { t } = useTranslation();
  const waitSeconds = useRetryCountdown(request);

  if (waitSeconds > 0) {
    return (
      <Notice
        icon="time"
        message={t('auth.rateLimited', { countdown: formatCountdown(waitSeconds) })}
      />
    );
  }
  if (!request.error || hasErrorCode(request.error, 'rate_limited', 'invalid_field')) return null;
  return (
    <Notice
      color="negative"
      message={getErrorMessage(request.error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
