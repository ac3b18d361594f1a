"""The simulated market: a seeded random walk, calibrated as docs/game-rules.md describes."""

import hmac
import math
from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from statistics import NormalDist
from typing import Protocol

from pipkin.market.rules import Prices, round_price, split_pair_code

BASIS_POINT = 0.0001
STEP_DEVIATIONS_IN_BASIS_POINTS = {"JPY": 0.94, "USD": 0.76, "EUR": 0.56, "GBP": 0.75, "AUD": 1.00}
UTC_HOUR_MULTIPLIERS = (
    *(1.1, 1.0, 0.8, 0.7, 0.7, 0.8, 1.1, 1.2, 1.2, 1.0, 0.9, 1.0),
    *(1.3, 1.5, 1.5, 1.2, 0.9, 0.9, 0.8, 0.7, 0.7, 0.7, 0.6, 0.6),
)
INITIAL_JPY_PRICES = {
    "USD/JPY": Decimal("150.000"),
    "EUR/JPY": Decimal("163.000"),
    "GBP/JPY": Decimal("190.000"),
    "AUD/JPY": Decimal("98.500"),
}
DERIVED_PAIR_CODES = ("EUR/USD", "GBP/USD")

EventMultipliers = Mapping[str, int]
"""The factor by which calendar events scale one minute's step, by currency. The default is 1."""


def add_cross_rates(jpy_prices: Prices) -> Prices:
    prices = dict(jpy_prices)
    for pair_code in DERIVED_PAIR_CODES:
        base_currency, quote_currency = split_pair_code(pair_code)
        cross_rate = prices[f"{base_currency}/JPY"] / prices[f"{quote_currency}/JPY"]
        prices[pair_code] = round_price(pair_code, cross_rate)
    return prices


class PriceFeed(Protocol):
    def get_prices(
        self, *, minute: datetime, previous_prices: Prices, event_multipliers: EventMultipliers
    ) -> Prices | None:
        """Return the prices of `minute`, or None if the feed has none.

        `previous_prices` is empty before the first tick.
        """


class RandomWalkFeed:
    """Walks the JPY pairs and derives the others from them, so cross rates always agree."""

    def __init__(self, seed: str) -> None:
        self._seed = seed.encode()

    def get_prices(
        self, *, minute: datetime, previous_prices: Prices, event_multipliers: EventMultipliers
    ) -> Prices:
        steps = {
            currency: self._calculate_step(currency, minute) * event_multipliers.get(currency, 1)
            for currency in STEP_DEVIATIONS_IN_BASIS_POINTS
        }
        prices = {}
        for pair_code, initial_price in INITIAL_JPY_PRICES.items():
            base_currency, quote_currency = split_pair_code(pair_code)
            growth_factor = Decimal(math.exp(steps[base_currency] - steps[quote_currency]))
            previous_price = previous_prices.get(pair_code, initial_price)
            prices[pair_code] = round_price(pair_code, previous_price * growth_factor)
        return add_cross_rates(prices)

    def _calculate_step(self, currency: str, minute: datetime) -> float:
        """Return a log return that depends only on the seed, `currency` and `minute`."""
        digest = hmac.digest(self._seed, f"{currency}:{minute.timestamp():.0f}".encode(), "sha256")
        uniform_sample = (int.from_bytes(digest[:6]) + 0.5) / 2**48
        deviation = STEP_DEVIATIONS_IN_BASIS_POINTS[currency] * UTC_HOUR_MULTIPLIERS[minute.hour]
        return NormalDist(sigma=deviation * BASIS_POINT).inv_cdf(uniform_sample)
