"""What ending a prediction does to its user, as pure logic.

The fields of the dataclasses are named after the columns that they are read from and written to.
"""

from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from pipkin.accounts.rules import STARTING_CASH_JPY, is_goal_expired
from pipkin.progression.rules import add_xp, calculate_trade_xp
from pipkin.progression.titles import Metrics
from pipkin.trading.exits import PredictionExit
from pipkin.trading.models import PredictionStatus, TradeRecord
from pipkin.trading.rules import (
    Direction,
    calculate_pips,
    calculate_pnl,
    calculate_price_gain,
    is_due,
)


@dataclass(frozen=True)
class OpenPrediction:
    id: UUID
    pair_code: str
    direction: Direction
    lots: int
    entry_price: Decimal
    entry_at: datetime


@dataclass
class ProfileState:
    id: UUID
    cash_jpy: int = STARTING_CASH_JPY
    level: int = 1
    xp: int = 0
    goal_amount: int | None = None
    goal_date: date | None = None
    goal_reached_at: datetime | None = None


@dataclass
class RecordState:
    user_id: UUID
    entry_count: int = 0
    trade_count: int = 0
    win_count: int = 0
    loss_count: int = 0
    total_pnl_jpy: int = 0
    win_streak: int = 0
    best_win_streak: int = 0
    full_hour_count: int = 0
    pair_codes: list[str] = field(default_factory=list)
    total_pip_value_jpy: int = 0
    peak_cash_jpy: int = STARTING_CASH_JPY
    max_drawdown: float = 0


@dataclass
class Outcome:
    id: UUID
    status: PredictionStatus
    exit_at: datetime
    record_index: int
    cash_after_jpy: int
    exit_price: Decimal | None = None
    jpy_conversion_rate: Decimal | None = None
    pips: Decimal | None = None
    pnl_jpy: int | None = None
    closed_early: bool = False
    xp_gained: int | None = None
    level_before: int | None = None
    level_after: int | None = None
    xp_after: int | None = None
    title_codes: list[str] = field(default_factory=list)


def apply_exit(
    *,
    prediction: OpenPrediction,
    prediction_exit: PredictionExit,
    pip_size: Decimal,
    profile: ProfileState,
    record: RecordState,
) -> Outcome:
    """Update `profile` and `record` in place, and return the prediction's outcome."""
    record.entry_count += 1
    exit_price, rate = prediction_exit.price, prediction_exit.jpy_conversion_rate
    if exit_price is None or rate is None:
        return Outcome(
            id=prediction.id,
            status=PredictionStatus.VOID,
            exit_at=prediction_exit.at,
            record_index=record.entry_count,
            cash_after_jpy=profile.cash_jpy,
        )

    price_gain = calculate_price_gain(
        direction=prediction.direction, entry_price=prediction.entry_price, exit_price=exit_price
    )
    pnl_jpy = calculate_pnl(price_gain=price_gain, lots=prediction.lots, jpy_conversion_rate=rate)
    closed_early = not is_due(prediction.entry_at, prediction_exit.at)
    xp_gained = calculate_trade_xp(pnl_jpy)
    level_before = profile.level

    profile.cash_jpy += pnl_jpy
    profile.level, profile.xp = add_xp(level=profile.level, xp=profile.xp, gained_xp=xp_gained)
    _update_goal(profile, prediction_exit.at)
    _count_trade(record, prediction.pair_code, pnl_jpy=pnl_jpy, closed_early=closed_early)
    _update_drawdown(record, profile.cash_jpy)
    record.total_pip_value_jpy += calculate_pnl(
        price_gain=pip_size, lots=prediction.lots, jpy_conversion_rate=rate
    )
    return Outcome(
        id=prediction.id,
        status=PredictionStatus.SETTLED,
        exit_at=prediction_exit.at,
        record_index=record.entry_count,
        cash_after_jpy=profile.cash_jpy,
        exit_price=exit_price,
        jpy_conversion_rate=rate,
        pips=calculate_pips(price_gain=price_gain, pip_size=pip_size),
        pnl_jpy=pnl_jpy,
        closed_early=closed_early,
        xp_gained=xp_gained,
        level_before=level_before,
        level_after=profile.level,
        xp_after=profile.xp,
    )


def get_title_metrics(record: RecordState | TradeRecord, *, level: int) -> Metrics:
    return {
        "trade_count": record.trade_count,
        "win_count": record.win_count,
        "best_win_streak": record.best_win_streak,
        "full_hour_count": record.full_hour_count,
        "pair_count": len(record.pair_codes),
        "level": level,
    }


def _update_goal(profile: ProfileState, exit_at: datetime) -> None:
    if profile.goal_amount is None or profile.goal_date is None or profile.goal_reached_at:
        return
    if profile.cash_jpy >= profile.goal_amount and not is_goal_expired(profile.goal_date, exit_at):
        profile.goal_reached_at = exit_at


def _count_trade(record: RecordState, pair_code: str, *, pnl_jpy: int, closed_early: bool) -> None:
    record.trade_count += 1
    record.total_pnl_jpy += pnl_jpy
    if pnl_jpy > 0:
        record.win_count += 1
    elif pnl_jpy < 0:
        record.loss_count += 1
    record.win_streak = record.win_streak + 1 if pnl_jpy > 0 else 0
    record.best_win_streak = max(record.best_win_streak, record.win_streak)
    if not closed_early:
        record.full_hour_count += 1
    if pair_code not in record.pair_codes:
        record.pair_codes.append(pair_code)


def _update_drawdown(record: RecordState, cash_jpy: int) -> None:
    record.peak_cash_jpy = max(record.peak_cash_jpy, cash_jpy)
    record.max_drawdown = max(record.max_drawdown, 1 - cash_jpy / record.peak_cash_jpy)
