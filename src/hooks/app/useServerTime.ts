import { useClockStore } from '@/stores/clock';
import { getSecondsUntil, MINUTE_MS } from '@/utils/time';

/** Derives a value from server time. The component renders only when that value changes. */
export function useServerTime<Value extends string | number | boolean | null>(
  deriveValue: (now: number) => Value,
): Value {
  return useClockStore((state) => deriveValue(state.now));
}

/** Returns server time in epoch milliseconds, rounded down to the minute. */
export function useCurrentMinute(): number {
  return useServerTime((now) => now - (now % MINUTE_MS));
}

/** Returns the seconds left until `deadline`, which is server time in epoch milliseconds. */
export function useSecondsUntil(deadline: number): number {
  return useServerTime((now) => getSecondsUntil(deadline, now));
}
