"""One demo account in memory, changed only through the real trading rules."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from typing import get_args
from uuid import UUID, uuid4

from dev.demo.price_history import PriceHistory
from pipkin.core.clock import floor_to_minute
from pipkin.market.models import Pair
from pipkin.market.rules import get_jpy_conversion_rate
from pipkin.progression.titles import Metrics
from pipkin.trading.exits import PredictionExit
from pipkin.trading.outcomes import (
    OpenPrediction,
    Outcome,
    ProfileState,
    RecordState,
    apply_exit,
    get_title_metrics,
)
from pipkin.trading.rules import Direction, LotCount, calculate_margin, calculate_pnl


@dataclass(frozen=True)
class Order:
    """A trade with no direction yet."""

    pair: Pair
    lots: int
    entry_at: datetime
    exit_at: datetime


@dataclass(frozen=True)
class SimulatedMarket:
    pairs: Sequence[Pair]
    history: PriceHistory

    def get_price(self, pair: Pair, at: datetime) -> Decimal:
        return self.history[floor_to_minute(at)][pair.code]

    def get_conversion_rate(self, pair: Pair, at: datetime) -> Decimal:
        return get_jpy_conversion_rate(pair.code, self.history[floor_to_minute(at)])

    def calculate_margin(self, order: Order) -> int:
        return calculate_margin(
            lots=order.lots,
            price=self.get_price(order.pair, order.entry_at),
            jpy_conversion_rate=self.get_conversion_rate(order.pair, order.entry_at),
        )

    def calculate_up_pnl(self, order: Order) -> int:
        """Return the P/L of `order` in the Up direction. Down has the opposite sign."""
        entry_price = self.get_price(order.pair, order.entry_at)
        return calculate_pnl(
            price_gain=self.get_price(order.pair, order.exit_at) - entry_price,
            lots=order.lots,
            jpy_conversion_rate=self.get_conversion_rate(order.pair, order.exit_at),
        )


@dataclass(frozen=True)
class SimulatedPrediction(OpenPrediction):
    user_id: UUID
    margin_jpy: int


@dataclass(frozen=True)
class SimulatedResult:
    prediction: SimulatedPrediction
    outcome: Outcome
    title_metrics: Metrics


@dataclass
class SimulatedAccount:
    market: SimulatedMarket
    created_at: datetime
    profile: ProfileState
    record: RecordState
    results: list[SimulatedResult] = field(default_factory=list)
    open_prediction: SimulatedPrediction | None = None

    def list_unlocked_pairs(self) -> list[Pair]:
        return [pair for pair in self.market.pairs if pair.unlock_level <= self.profile.level]

    def list_affordable_orders(
        self, pairs: Sequence[Pair], entry_at: datetime, exit_at: datetime
    ) -> list[Order]:
        """Return the orders on `pairs` that cash allows while no prediction is open."""
        orders = [
            Order(pair, lots, entry_at, exit_at) for pair in pairs for lots in get_args(LotCount)
        ]
        cash_jpy = self.profile.cash_jpy
        return [order for order in orders if self.market.calculate_margin(order) <= cash_jpy]

    def build_prediction(self, order: Order, direction: Direction) -> SimulatedPrediction:
        return SimulatedPrediction(
            id=uuid4(),
            user_id=self.profile.id,
            pair_code=order.pair.code,
            direction=direction,
            lots=order.lots,
            entry_price=self.market.get_price(order.pair, order.entry_at),
            entry_at=order.entry_at,
            margin_jpy=self.market.calculate_margin(order),
        )

    def settle_order(self, order: Order, *, is_win: bool) -> None:
        """Settle `order` in the direction that, given the exit price, agrees with `is_win`."""
        price_rose = self.market.calculate_up_pnl(order) > 0
        direction = Direction.UP if price_rose == is_win else Direction.DOWN
        prediction = self.build_prediction(order, direction)
        outcome = apply_exit(
            prediction=prediction,
            prediction_exit=PredictionExit(
                prediction_id=prediction.id,
                user_id=self.profile.id,
                at=order.exit_at,
                price=self.market.get_price(order.pair, order.exit_at),
                jpy_conversion_rate=self.market.get_conversion_rate(order.pair, order.exit_at),
            ),
            pip_size=order.pair.pip_size,
            profile=self.profile,
            record=self.record,
        )
        title_metrics = get_title_metrics(self.record, level=self.profile.level)
        self.results.append(SimulatedResult(prediction, outcome, title_metrics))
