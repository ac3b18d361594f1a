import type { Schemas } from '@/api/types';

import { SECOND_MS } from './time';

type Account = Schemas['AccountResponse'];
type GameRules = Schemas['GameRules'];

export interface Stamina {
  points: number;
  /** Server time in epoch milliseconds. Null while stamina is full. */
  nextPointAt: number | null;
}

/** Adds the points that have returned since the server reported `account`. */
export function calculateStamina(
  account: Pick<Account, 'stamina' | 'next_stamina_at'>,
  rules: GameRules,
  now: number,
): Stamina {
  if (account.next_stamina_at === null) return { points: account.stamina, nextPointAt: null };
  const intervalMs = rules.stamina_interval_seconds * SECOND_MS;
  const firstPointAt = Date.parse(account.next_stamina_at);
  const gainedPoints = Math.max(0, Math.floor((now - firstPointAt) / intervalMs) + 1);
  const points = account.stamina + gainedPoints;
  if (points >= rules.max_stamina) return { points: rules.max_stamina, nextPointAt: null };
  return { points, nextPointAt: firstPointAt + gainedPoints * intervalMs };
}

/** Returns the XP that it costs to go from `level` to the next. */
export function getNextLevelXp(level: number, rules: GameRules): number {
  return level * rules.xp_per_level;
}

/** Returns the XP that it costs to reach `level` from level 1. */
export function getCumulativeXp(level: number, rules: GameRules): number {
  return (getNextLevelXp(level - 1, rules) * level) / 2;
}
