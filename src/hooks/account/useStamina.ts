import type { Account } from '@/api/account';
import { useConfig } from '@/hooks/app/useConfig';
import { useSecondsUntil, useServerTime } from '@/hooks/app/useServerTime';
import { calculateStamina, type Stamina } from '@/utils/progression';
import { formatCountdown } from '@/utils/timeFormat';

/** The account's current stamina. The component renders again when a point returns. */
export function useStamina(account: Account): Stamina {
  const { rules } = useConfig();
  return {
    points: useServerTime((now) => calculateStamina(account, rules, now).points),
    nextPointAt: useServerTime((now) => calculateStamina(account, rules, now).nextPointAt),
  };
}

/** Returns the time until the next point, such as "08:12". */
export function useStaminaCountdown(nextPointAt: number): string {
  // The app's clock can lag by a second, which would show more than the interval after a trade.
  const maxSeconds = useConfig().rules.stamina_interval_seconds - 1;
  return formatCountdown(Math.min(useSecondsUntil(nextPointAt), maxSeconds), 2);
}
