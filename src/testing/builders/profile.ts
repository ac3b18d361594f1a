import type { Goal } from '@/api/goal';
import type { Analysis, Profile } from '@/api/profiles';

import { NOW, USER_ID } from './trading';
import { buildPage, mockApi } from '../mockApi';

export const ANALYSIS: Analysis = {
  required_trade_count: 10,
  remaining_trade_count: 0,
  style: 'patient_explorer',
  scores: {
    win_rate: 61,
    diversification: 100,
    competitive_strength: 38,
    discipline: 84,
    consistency: 98,
  },
  figures: {
    trade_count: 31,
    win_count: 19,
    used_pair_count: 4,
    unlocked_pair_count: 4,
    average_lots: 3.8,
    full_hour_count: 26,
    average_pnl_jpy: 3172,
    pnl_standard_deviation_jpy: 6400,
  },
};

function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: USER_ID,
    nickname: 'kumo',
    level: 1,
    xp: 0,
    total_assets_jpy: 1_000_000,
    goal: null,
    record: { trade_count: 0, win_count: 0, loss_count: 0, total_pnl_jpy: 0 },
    created_at: NOW,
    follower_count: 0,
    following_count: 0,
    is_following: false,
    is_blocked: false,
    ...overrides,
  };
}

export function buildGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    amount_jpy: 1_200_000,
    target_date: '2027-03-31',
    progress_percent: 0,
    status: 'active',
    reached_at: null,
    ...overrides,
  };
}

/** Registers the replies for a profile without trades, posts or titles. */
export function mockProfile(overrides: Partial<Profile> = {}): void {
  const profile = buildProfile(overrides);
  const url = `/profiles/${profile.id}`;
  mockApi.onGet(url).reply(200, profile);
  mockApi.onGet(`${url}/trades`).reply(200, buildPage([]));
  mockApi.onGet(`${url}/asset-history`).reply(200, buildPage([{ at: NOW, amount_jpy: 1_000_000 }]));
  mockApi
    .onGet(`${url}/titles`)
    .reply(200, buildPage([{ code: 'first_trade', value: 0, target: 1, earned_at: null }]));
  mockApi.onGet(`${url}/analysis`).reply(200, {
    required_trade_count: 10,
    remaining_trade_count: 10,
    scores: null,
    figures: null,
    style: null,
  });
  mockApi.onGet('/posts').reply(200, buildPage([]));
}
