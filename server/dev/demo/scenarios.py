"""Chooses what each demo account trades, and when.

An account has at most one prediction in each time slot. Its predictions therefore never overlap,
and its stamina is full at every entry.
"""

from collections.abc import Sequence
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from dev.demo.simulation import Order, SimulatedAccount, SimulatedMarket
from pipkin.core.clock import get_jst_date, list_minutes
from pipkin.trading.outcomes import ProfileState, RecordState
from pipkin.trading.rules import PREDICTION_DURATION, Direction, get_settlement_time

DEMO_DURATION = timedelta(weeks=2)
SLOT_DURATION = timedelta(minutes=80)
MAX_ENTRY_DELAY = timedelta(minutes=18)

# 60 trades with 38 wins give 980 XP: level 4, with 380 of 400.
MID_LEVEL_WIN_COUNT = 38
MID_LEVEL_LOSS_COUNT = 22
FINAL_LOSS_PERIOD = timedelta(days=3)


def simulate_random_account(
    market: SimulatedMarket, user_id: UUID, now: datetime
) -> SimulatedAccount:
    random = Random(user_id.int)
    account = _create_account(market, user_id, now - DEMO_DURATION * random.triangular(0.1, 1, 1))
    trade_probability = random.betavariate(1, 2.5)
    win_probability = random.uniform(0.4, 0.62)
    early_close_probability = random.betavariate(1, 2)
    max_lots = random.choice((1, 2, 5, 5, 10, 10))
    max_pair_count = random.randint(1, 2 * len(market.pairs))
    if random.random() < 0.5:
        account.profile.goal_amount = random.choice((1_050_000, 1_100_000, 1_200_000, 1_500_000))
        account.profile.goal_date = get_jst_date(now) + timedelta(days=random.randint(-1, 60))

    def choose_order(entry_at: datetime, exit_at: datetime) -> Order:
        pair = random.choice(account.list_unlocked_pairs()[:max_pair_count])
        orders = account.list_affordable_orders([pair], entry_at, exit_at)
        orders = [order for order in orders if order.lots <= max_lots]
        return random.choices(orders, weights=[order.lots for order in orders])[0]

    for entry_at in _list_entry_times(account.created_at, now, random):
        if random.random() < trade_probability:
            exit_at = _choose_exit_time(entry_at, early_close_probability, random)
            is_win = random.random() < win_probability
            account.settle_order(choose_order(entry_at, exit_at), is_win=is_win)
    if random.random() < 0.6:
        entry_at = now - timedelta(minutes=random.uniform(1, 55))
        order = choose_order(entry_at, get_settlement_time(entry_at))
        account.open_prediction = account.build_prediction(order, random.choice(list(Direction)))
    return account


def simulate_mid_level_account(
    market: SimulatedMarket, user_id: UUID, now: datetime
) -> SimulatedAccount:
    """Return an account in profit, one win short of level 5, with a goal and an open prediction."""
    random = Random(user_id.int)
    account = _create_account(market, user_id, now - DEMO_DURATION)
    win_flags = [True] * MID_LEVEL_WIN_COUNT + [False] * MID_LEVEL_LOSS_COUNT
    random.shuffle(win_flags)
    *earlier_times, latest_time = _list_entry_times(account.created_at, now, random)
    entry_times = [*sorted(random.sample(earlier_times, len(win_flags) - 1)), latest_time]
    for entry_at, is_win in zip(entry_times, win_flags, strict=True):
        exit_at = _choose_exit_time(entry_at, early_close_probability=0.2, random=random)
        lots = random.choice((1, 2, 5, 5) if is_win else (1, 2))
        orders = account.list_affordable_orders(account.list_unlocked_pairs(), entry_at, exit_at)
        orders = [order for order in orders if order.lots == lots]
        nonzero_orders = [order for order in orders if market.calculate_up_pnl(order) != 0]
        account.settle_order(random.choice(nonzero_orders or orders), is_win=is_win)

    account.profile.goal_amount = round(account.record.peak_cash_jpy, -5) + 100_000
    account.profile.goal_date = get_jst_date(now) + timedelta(days=60)
    entry_at = now - timedelta(minutes=18)
    order = Order(market.pairs[0], lots=2, entry_at=entry_at, exit_at=get_settlement_time(entry_at))
    account.open_prediction = account.build_prediction(order, Direction.UP)
    return account


def simulate_bankrupt_account(
    market: SimulatedMarket, user_id: UUID, now: datetime
) -> SimulatedAccount:
    """Return an account that cannot afford one lot of any pair.

    Cash first falls to the margin of the cheapest lot. The largest recent loss on that lot then
    takes it far enough below the margin that later price moves do not make the lot affordable.
    """
    account = _create_account(market, user_id, now - DEMO_DURATION)
    final_order = _find_final_order(market, now)
    min_cash_jpy = market.calculate_margin(final_order)
    random = Random(user_id.int)
    for entry_at in _list_entry_times(account.created_at, final_order.entry_at, random):
        max_loss_jpy = account.profile.cash_jpy - min_cash_jpy
        pairs = account.list_unlocked_pairs()
        orders = [
            order
            for order in account.list_affordable_orders(
                pairs, entry_at, get_settlement_time(entry_at)
            )
            if 0 < abs(market.calculate_up_pnl(order)) <= max_loss_jpy
        ]
        if orders:
            account.settle_order(_find_largest_loss(market, orders), is_win=False)
    account.settle_order(final_order, is_win=False)
    return account


def _find_final_order(market: SimulatedMarket, now: datetime) -> Order:
    one_lot_orders = [Order(pair, lots=1, entry_at=now, exit_at=now) for pair in market.pairs]
    cheapest_pair = min(one_lot_orders, key=market.calculate_margin).pair
    recent_orders = [
        Order(cheapest_pair, lots=1, entry_at=minute, exit_at=get_settlement_time(minute))
        for minute in list_minutes(now - FINAL_LOSS_PERIOD, now - PREDICTION_DURATION)
    ]
    return _find_largest_loss(market, recent_orders)


def _find_largest_loss(market: SimulatedMarket, orders: Sequence[Order]) -> Order:
    return max(orders, key=lambda order: abs(market.calculate_up_pnl(order)))


def _create_account(
    market: SimulatedMarket, user_id: UUID, created_at: datetime
) -> SimulatedAccount:
    return SimulatedAccount(market, created_at, ProfileState(user_id), RecordState(user_id))


def _list_entry_times(start: datetime, end: datetime, random: Random) -> list[datetime]:
    """Return one time in each slot. The hour before `end` stays free for an open prediction."""
    slot_count = (end - PREDICTION_DURATION - start) // SLOT_DURATION
    return [
        start + index * SLOT_DURATION + random.random() * MAX_ENTRY_DELAY
        for index in range(slot_count)
    ]


def _choose_exit_time(
    entry_at: datetime, early_close_probability: float, random: Random
) -> datetime:
    if random.random() < early_close_probability:
        return entry_at + timedelta(minutes=random.uniform(5, 50))
    return get_settlement_time(entry_at)
