"""The past ticks that demo predictions enter and exit on."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.core.bulk import build_bulk_insert
from pipkin.core.clock import list_minutes
from pipkin.market.models import PriceTick
from pipkin.market.price_feed import RandomWalkFeed
from pipkin.market.rules import Prices, get_jpy_conversion_rate
from pipkin.market.ticks import get_latest_prices

PriceHistory = Mapping[datetime, Prices]


async def fill_price_history(
    session: AsyncSession, *, start: datetime, end: datetime
) -> PriceHistory:
    """Store the missing ticks from `start` to `end`, and return every minute's prices."""
    history = await _read_price_history(session, start)
    feed = RandomWalkFeed("demo")
    prices = await get_latest_prices(session)
    rows = []
    # The walk runs backward, so that the history leads up to the ticks that are already stored.
    for minute in reversed(list_minutes(start, end)):
        if minute in history:
            prices = history[minute]
            continue
        prices = feed.get_prices(minute=minute, previous_prices=prices, event_multipliers={})
        history[minute] = prices
        rows += [
            {
                "pair_code": pair_code,
                "at": minute,
                "price": price,
                "jpy_conversion_rate": get_jpy_conversion_rate(pair_code, prices),
            }
            for pair_code, price in prices.items()
        ]
    if rows:
        await session.execute(build_bulk_insert(PriceTick, rows[::-1]))
    return history


async def _read_price_history(session: AsyncSession, start: datetime) -> dict[datetime, Prices]:
    ticks = await session.execute(
        select(PriceTick.at, PriceTick.pair_code, PriceTick.price).where(PriceTick.at >= start)
    )
    history: defaultdict[datetime, dict[str, Decimal]] = defaultdict(dict)
    for minute, pair_code, price in ticks:
        history[minute][pair_code] = price
    return dict(history)
