import type { Account } from '@/api/account';
import { useConfig } from '@/hooks/app/useConfig';
import { useServerTime } from '@/hooks/app/useServerTime';
import { calculateStamina, type Stamina } from '@/utils/progression';

/** The account's current stamina. The component renders again when a point returns. */
export function useStamina(account: Account): Stamina {
  const { rules } = useConfig();
  return {
    points: useServerTime((now) => calculateStamina(account, rules, now).points),
    nextPointAt: useServerTime((now) => calculateStamina(account, rules, now).nextPointAt),
  };
}
