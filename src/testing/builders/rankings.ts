import type { Ranking, RankingEntry } from '@/api/rankings';

/** Builds the entry of the user with the nickname `user<userNumber>`. */
export function buildRankingEntry(
  userNumber: number,
  overrides: Partial<RankingEntry> = {},
): RankingEntry {
  return {
    rank: userNumber,
    user_id: `user-${userNumber}`,
    nickname: `user${userNumber}`,
    level: 3,
    amount_jpy: 500,
    ...overrides,
  };
}

export function buildRanking(items: RankingEntry[], overrides: Partial<Ranking> = {}): Ranking {
  return {
    items,
    current_user_entry: null,
    ranked_user_count: items.length,
    refreshed_at: '2027-01-06T00:41:00Z',
    week_ends_at: '2027-01-10T15:00:00Z',
    ...overrides,
  };
}
