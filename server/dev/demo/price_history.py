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
from pipkin.market.rules import Prices
from pipkin.market.ticks import build_tick_rows, get_latest_prices

PriceHistory = Mapping[datetime, Prices]


async def fill_price_history(
    session: AsyncSession, *, start: datetime, end: datetime
) -> PriceHistory:
    """Store the missing ticks from `start` to `end`, and return every minute's prices."""
    history = await _read_price_history(session, start)
    feed = RandomWalkFeed("demo")
    prices = await get_latest_prices(session)
    missing_history = {}
    # The walk runs backward, so that the history leads up to the ticks that are already stored.
    for minute in reversed(list_minutes(start, end)):
        if minute in history:
            prices = history[minute]
            continue
        prices = feed.get_prices(minute=minute, previous_prices=prices, event_multipliers={})
        missing_history[minute] = prices
    if missing_history:
        await session.execute(build_bulk_insert(PriceTick, build_tick_rows(missing_history)[::-1]))
    return history | missing_history


async def _read_price_history(session: AsyncSession, start: datetime) -> dict[datetime, Prices]:
    ticks = await session.execute(
        select(PriceTick.at, PriceTick.pair_code, PriceTick.price).where(PriceTick.at >= start)
    )
    history: defaultdict[datetime, dict[str, Decimal]] = defaultdict(dict)
    for minute, pair_code, price in ticks:
        history[minute][pair_code] = price
    return dict(history)
