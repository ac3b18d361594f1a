import csv
from datetime import datetime
from decimal import Decimal
from itertools import cycle
from pathlib import Path

from pipkin.market.price_feed import EventMultipliers, PriceFeed
from pipkin.market.rules import Prices, round_price


class PausableFeed:
    def __init__(self, source_feed: PriceFeed) -> None:
        self._source_feed = source_feed
        self.paused = False

    def get_prices(
        self, *, minute: datetime, previous_prices: Prices, event_multipliers: EventMultipliers
    ) -> Prices | None:
        if self.paused:
            return None
        return self._source_feed.get_prices(
            minute=minute, previous_prices=previous_prices, event_multipliers=event_multipliers
        )


class FixtureFeed:
    """Replays a CSV file in a loop: one column per pair code and one row per minute."""

    def __init__(self, fixture_path: Path) -> None:
        with fixture_path.open(encoding="utf-8-sig", newline="") as file:
            rows = [
                {code: round_price(code, Decimal(price)) for code, price in row.items()}
                for row in csv.DictReader(file, skipinitialspace=True)
            ]
        if not rows or "USD/JPY" not in rows[0]:
            raise ValueError(f"{fixture_path} needs a USD/JPY column and at least one row.")
        self._rows = cycle(rows)

    def get_prices(
        self, *, minute: datetime, previous_prices: Prices, event_multipliers: EventMultipliers
    ) -> Prices:
        return {**previous_prices, **next(self._rows)}
