import { useServerTime } from '@/hooks/app/useServerTime';
import { MINUTE_MS } from '@/utils/time';

/** Returns server time in epoch milliseconds, rounded down to the minute. */
export function useCurrentMinute(): number {
  return useServerTime((now) => now - (now % MINUTE_MS));
}
