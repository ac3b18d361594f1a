"""Margin, P/L and the times of a prediction, as pure functions."""

import math
from datetime import datetime, timedelta
from decimal import Decimal
from enum import StrEnum
from typing import Literal

from pipkin.core.clock import ceil_to_minute

LotCount = Literal[1, 2, 5, 10]

UNITS_PER_LOT = 10_000
LEVERAGE = 25
PREDICTION_DURATION = timedelta(minutes=60)
VOID_AFTER_OUTAGE = timedelta(hours=24)
BANKRUPTCY_THRESHOLD_JPY = 10_000
MIN_SENTIMENT_USER_COUNT = 5


class Direction(StrEnum):
    UP = "up"
    DOWN = "down"


def calculate_margin(*, lots: int, price: Decimal, jpy_conversion_rate: Decimal) -> int:
    """Return the margin in yen, rounded up."""
    return math.ceil(lots * UNITS_PER_LOT * price * jpy_conversion_rate / LEVERAGE)


def calculate_price_gain(
    *, direction: Direction, entry_price: Decimal, exit_price: Decimal
) -> Decimal:
    """Return how far the price moved in the predicted direction."""
    return exit_price - entry_price if direction is Direction.UP else entry_price - exit_price


def calculate_pips(*, price_gain: Decimal, pip_size: Decimal) -> Decimal:
    return (price_gain / pip_size).quantize(Decimal("0.1"))


def calculate_pnl(*, price_gain: Decimal, lots: int, jpy_conversion_rate: Decimal) -> int:
    """Return realized or unrealized P/L in yen, truncated toward zero."""
    return math.trunc(price_gain * lots * UNITS_PER_LOT * jpy_conversion_rate)


def get_settlement_time(entry_at: datetime) -> datetime:
    return ceil_to_minute(entry_at + PREDICTION_DURATION)


def is_due(entry_at: datetime, now: datetime) -> bool:
    return now >= entry_at + PREDICTION_DURATION
