import dayjs from 'dayjs';

import type { Schemas } from '@/api/types';

import { normalizeTypedText } from './text';
import { DAY_MS, HOUR_MS } from './time';

type GameRules = Schemas['GameRules'];

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const JST_OFFSET_MS = 9 * HOUR_MS;
const PRESET_PERCENTS = [5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000];
const MAX_PRESET_COUNT = 4;

/** Returns the JST date of `time`, which is in epoch milliseconds, as YYYY-MM-DD. */
export function getJstDate(time: number): string {
  return new Date(time + JST_OFFSET_MS).toISOString().slice(0, ISO_DATE_FORMAT.length);
}

/** `date` and the result have the form YYYY-MM-DD. */
export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** Parses a typed amount such as `¥１，２００，０００`. Returns NaN unless it is whole yen. */
export function parseYen(text: string): number {
  const digits = normalizeTypedText(text).replace(/[¥円,\s]/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function isValidGoalAmount(amount: number, rules: GameRules): boolean {
  return amount > rules.starting_cash_jpy && amount <= rules.max_goal_jpy;
}

/** Returns the whole percentage of the way from the starting cash to `amount`, from 0 to 100. */
export function calculateGoalPercent(
  amount: number,
  totalAssets: number,
  { starting_cash_jpy: startingCash }: GameRules,
): number {
  const percent = Math.floor((100 * (totalAssets - startingCash)) / (amount - startingCash));
  return Math.min(100, Math.max(0, percent));
}

/** Returns the nearest round gains on the starting cash that `totalAssets` has not reached. */
export function listGoalPresets(
  totalAssets: number,
  rules: GameRules,
): { percent: number; amount: number }[] {
  return PRESET_PERCENTS.map((percent) => ({
    percent,
    amount: (rules.starting_cash_jpy * (100 + percent)) / 100,
  }))
    .filter(({ amount }) => amount > totalAssets)
    .slice(0, MAX_PRESET_COUNT);
}

/** Spreads `remainingAmount` over the days until `targetDate`. The last day counts as one. */
export function calculateDailyPace(
  remainingAmount: number,
  targetDate: string,
  today: string,
): { dayCount: number; dailyAmount: number } {
  const dayCount = Math.max(1, (Date.parse(targetDate) - Date.parse(today)) / DAY_MS);
  return { dayCount, dailyAmount: Math.ceil(remainingAmount / dayCount) };
}
