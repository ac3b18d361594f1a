import csv
from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from itertools import cycle
from pathlib import Path
from typing import Annotated

from pydantic import Field, TypeAdapter, ValidationError

from pipkin.market.price_feed import (
    INITIAL_JPY_PRICES,
    EventMultipliers,
    PriceFeed,
    add_cross_rates,
)
from pipkin.market.rules import Prices, round_price

Price = Annotated[Decimal, Field(ge=Decimal("0.001"), lt=1_000_000)]
PRICE_ADAPTER: TypeAdapter[Decimal] = TypeAdapter(Price)
INITIAL_PRICES = add_cross_rates(INITIAL_JPY_PRICES)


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
    """Replays a CSV file in a loop: one column per pair code and one row per minute.

    A pair that has no column keeps its price.
    """

    def __init__(self, fixture_path: Path) -> None:
        with fixture_path.open(encoding="utf-8-sig", newline="") as file:
            reader = csv.DictReader(file, restval="", skipinitialspace=True)
            rows = [_parse_row(row, line_number=reader.line_num) for row in reader]
        if not rows:
            raise ValueError("the file has no row of prices")
        self._rows = cycle(rows)

    def get_prices(
        self, *, minute: datetime, previous_prices: Prices, event_multipliers: EventMultipliers
    ) -> Prices:
        return {**INITIAL_PRICES, **previous_prices, **next(self._rows)}


def _parse_row(row: Mapping[str | None, str], *, line_number: int) -> Prices:
    prices = {}
    for pair_code, text in row.items():
        if pair_code is None:
            raise ValueError(f"line {line_number}: more values than columns")
        if pair_code not in INITIAL_PRICES:
            raise ValueError(f"column {pair_code!r} is not a pair code")
        try:
            prices[pair_code] = round_price(pair_code, PRICE_ADAPTER.validate_python(text))
        except ValidationError:
            message = f"line {line_number}: {text!r} is not a price of {pair_code}"
            raise ValueError(message) from None
    return prices
