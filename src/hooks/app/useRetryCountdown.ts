import type { UseMutationResult } from '@tanstack/react-query';

import { ApiError } from '@/api/ApiError';
import { useClockOffsetStore } from '@/stores/clock';
import { SECOND_MS } from '@/utils/time';

import { useSecondsUntil } from './useServerTime';

/** Returns the seconds until a rate-limited `mutation` may be sent again, or 0. */
export function useRetryCountdown({
  error,
  submittedAt,
}: Pick<UseMutationResult, 'error' | 'submittedAt'>): number {
  const offsetMs = useClockOffsetStore((state) => state.offsetMs);
  const waitSeconds = (error instanceof ApiError && error.details.retry_after_seconds) || 0;
  const secondsLeft = useSecondsUntil(submittedAt + offsetMs + waitSeconds * SECOND_MS);
  return Math.min(waitSeconds, secondsLeft);
}
