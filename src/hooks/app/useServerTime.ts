import { useClockStore } from '@/stores/clock';
import { getSecondsUntil } from '@/utils/time';

/** Derives a value from server time. The component renders only when that value changes. */
export function useServerTime<Value extends string | number | boolean | null>(
  deriveValue: (now: number) => Value,
): Value {
  return useClockStore((state) => deriveValue(state.now));
}

/** Returns the seconds left until `deadline`, which is server time in epoch milliseconds. */
export function useSecondsUntil(deadline: number): number {
  return useServerTime((now) => getSecondsUntil(deadline, now));
}
