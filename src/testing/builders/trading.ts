import type { Account } from '@/api/account';
import type { Config } from '@/api/config';
import type { Pair } from '@/api/pairs';
import type { Prediction } from '@/api/predictions';

/** Tests run in JST, where this is 9:41:18. */
export const NOW = '2027-01-06T00:41:18Z';
export const USER_ID = '00000000-0000-4000-8000-000000000001';

export const CONFIG: Config = {
  rules: {
    starting_cash_jpy: 1_000_000,
    max_goal_jpy: 1_000_000_000,
    min_nickname_length: 2,
    max_nickname_length: 20,
    max_stamina: 10,
    stamina_interval_seconds: 900,
    max_price_age_seconds: 120,
    xp_per_trade: 10,
    xp_win_bonus: 10,
    xp_per_level: 100,
    lot_options: [1, 2, 5, 10],
    units_per_lot: 10_000,
    leverage: 25,
    prediction_duration_seconds: 3600,
    max_post_length: 280,
    event_effect_seconds: 900,
    event_notification_importance: 3,
    event_notification_lead_seconds: 900,
  },
  titles: [
    {
      code: 'first_trade',
      icon: 'rocket',
      metric: 'trade_count',
      target: 1,
      name: { en: 'First Trade', ja: 'はじめての取引' },
      rule: { en: 'Finish your first trade.', ja: 'はじめての取引を決済する' },
    },
  ],
  partner_broker_url: 'https://example.com/partner-broker',
  contact_email: 'support@example.com',
};

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: USER_ID,
    nickname: 'kumo',
    level: 1,
    xp: 0,
    stamina: 10,
    next_stamina_at: null,
    cash_jpy: 1_000_000,
    available_cash_jpy: 1_000_000,
    total_assets_jpy: 1_000_000,
    weekly_pnl_jpy: 0,
    goal: null,
    open_predictions: [],
    reset_status: 'not_needed',
    next_reset_at: null,
    server_time: NOW,
    ...overrides,
  };
}

export function buildPair(overrides: Partial<Pair> = {}): Pair {
  const { price = '150.000', price_updated_at = '2027-01-06T00:41:00Z' } = overrides;
  return {
    code: 'USD/JPY',
    unlock_level: 1,
    pip_size: '0.01',
    price,
    price_updated_at,
    jpy_conversion_rate: '1',
    history: [{ price, at: price_updated_at }],
    ...overrides,
  };
}

export function buildPrediction(overrides: Partial<Prediction> = {}): Prediction {
  return {
    type: 'prediction',
    id: 'prediction-1',
    user_id: USER_ID,
    pair_code: 'USD/JPY',
    direction: 'up',
    lots: 2,
    entry_price: '150.200',
    entry_at: '2027-01-06T00:17:30Z',
    settles_at: '2027-01-06T01:18:00Z',
    margin_jpy: 120_160,
    status: 'open',
    exit_at: null,
    record_index: null,
    result_seen: false,
    exit_price: null,
    jpy_conversion_rate: null,
    pips: null,
    pnl_jpy: null,
    closed_early: false,
    xp_gained: null,
    level_before: null,
    level_after: null,
    xp_after: null,
    title_codes: [],
    ...overrides,
  };
}

export function buildSettledPrediction(overrides: Partial<Prediction> = {}): Prediction {
  return buildPrediction({
    status: 'settled',
    entry_at: '2027-01-05T23:17:30Z',
    settles_at: '2027-01-06T00:18:00Z',
    exit_at: '2027-01-06T00:18:00Z',
    record_index: 1,
    exit_price: '150.386',
    jpy_conversion_rate: '1',
    pips: '18.6',
    pnl_jpy: 3720,
    xp_gained: 20,
    level_before: 1,
    level_after: 1,
    xp_after: 20,
    ...overrides,
  });
}
