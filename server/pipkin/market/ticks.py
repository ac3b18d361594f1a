"""Writes ticks and publishes the newest."""

from collections.abc import Mapping, Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.core.bulk import Rows, build_bulk_insert
from pipkin.core.events import Envelope, publish_events
from pipkin.market.models import PriceTick
from pipkin.market.price_feed import EventMultipliers, PriceFeed
from pipkin.market.rules import Prices, get_jpy_conversion_rate
from pipkin.market.schemas import TickEvent
from pipkin.market.service import list_latest_ticks


async def get_latest_tick_time(session: AsyncSession) -> datetime | None:
    return max((tick.at for _, tick in await list_latest_ticks(session)), default=None)


async def get_latest_prices(session: AsyncSession) -> Prices:
    return {pair.code: tick.price for pair, tick in await list_latest_ticks(session)}


async def generate_ticks(
    session: AsyncSession,
    *,
    price_feed: PriceFeed,
    minutes: Sequence[datetime],
    event_multipliers_by_minute: Mapping[datetime, EventMultipliers],
) -> None:
    """Store the feed's prices for each of the ascending `minutes` after the newest stored tick."""
    latest_tick_time = await get_latest_tick_time(session)
    previous_prices = await get_latest_prices(session)
    prices_by_minute = {}
    for minute in minutes:
        if latest_tick_time is not None and minute <= latest_tick_time:
            continue
        prices = price_feed.get_prices(
            minute=minute,
            previous_prices=previous_prices,
            event_multipliers=event_multipliers_by_minute.get(minute, {}),
        )
        if prices is not None:
            prices_by_minute[minute] = previous_prices = prices
    if prices_by_minute:
        await store_ticks(session, prices_by_minute=prices_by_minute)


async def store_ticks(
    session: AsyncSession, *, prices_by_minute: Mapping[datetime, Prices]
) -> None:
    await session.execute(build_bulk_insert(PriceTick, build_tick_rows(prices_by_minute)))
    latest_minute = max(prices_by_minute)
    events = [
        TickEvent.model_validate({"pair": row["pair_code"], **row})
        for row in build_tick_rows({latest_minute: prices_by_minute[latest_minute]})
    ]
    await publish_events(
        session,
        (Envelope(event_json=event.model_dump_json(), pair_code=event.pair) for event in events),
    )


def build_tick_rows(prices_by_minute: Mapping[datetime, Prices]) -> Rows:
    return [
        {
            "pair_code": pair_code,
            "at": minute,
            "price": price,
            "jpy_conversion_rate": get_jpy_conversion_rate(pair_code, prices),
        }
        for minute, prices in prices_by_minute.items()
        for pair_code, price in prices.items()
    ]
