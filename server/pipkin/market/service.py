"""Reads pairs and their ticks."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy import Text, cast, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pipkin.market.errors import MarketClosedError, PairNotFoundError, PriceChangedError
from pipkin.market.models import Pair, PriceTick
from pipkin.market.rules import HISTORY_DURATION, is_price_stale
from pipkin.market.schemas import PairResponse, PricePoint

LatestTick = aliased(
    PriceTick,
    select(PriceTick)
    .where(PriceTick.pair_code == Pair.code)
    .order_by(PriceTick.at.desc())
    .limit(1)
    .correlate(Pair)
    .lateral("latest_tick"),
)
"""The newest tick of each `Pair` row that it is joined to."""

LATEST_TICKS_QUERY = select(Pair, LatestTick).join_from(Pair, LatestTick, true())
PRICE_POINT_JSON = func.json_build_object("price", cast(PriceTick.price, Text), "at", PriceTick.at)
ACTIVE_PAIRS_QUERY = (
    select(
        Pair.code,
        Pair.unlock_level,
        Pair.pip_size,
        LatestTick.price,
        LatestTick.at.label("price_updated_at"),
        LatestTick.jpy_conversion_rate,
        select(func.json_agg(aggregate_order_by(PRICE_POINT_JSON, PriceTick.at)))
        .where(PriceTick.pair_code == Pair.code, PriceTick.at >= LatestTick.at - HISTORY_DURATION)
        .label("history"),
    )
    .join_from(Pair, LatestTick, true())
    .where(Pair.active)
    .order_by(Pair.sort_order)
)


async def get_active_pair(session: AsyncSession, *, pair_code: str) -> Pair:
    pair = await session.get(Pair, pair_code)
    if pair is None or not pair.active:
        raise PairNotFoundError(pair_code)
    return pair


async def list_latest_ticks(session: AsyncSession) -> list[tuple[Pair, PriceTick]]:
    """Return every pair that has a tick, inactive ones included, with its newest tick."""
    rows = await session.execute(LATEST_TICKS_QUERY)
    return [(pair, tick) for pair, tick in rows]


async def list_active_pairs(session: AsyncSession) -> list[PairResponse]:
    rows = await session.execute(ACTIVE_PAIRS_QUERY)
    return [PairResponse.model_validate(row) for row in rows]


async def get_tradable_tick(
    session: AsyncSession, *, pair_code: str, expected_price: Decimal, now: datetime
) -> PriceTick:
    """Return the pair's newest tick, provided that it is fresh and has `expected_price`."""
    tick = await session.scalar(
        select(LatestTick).join_from(Pair, LatestTick, true()).where(Pair.code == pair_code)
    )
    if tick is None or is_price_stale(tick.at, now):
        raise MarketClosedError
    if tick.price != expected_price:
        raise PriceChangedError(tick.price)
    return tick


async def list_price_points(
    session: AsyncSession, *, pair_code: str, start: datetime, end: datetime
) -> list[PricePoint]:
    rows = await session.execute(
        select(PriceTick.price, PriceTick.at)
        .where(PriceTick.pair_code == pair_code, PriceTick.at.between(start, end))
        .order_by(PriceTick.at)
    )
    return [PricePoint(price=price, at=at) for price, at in rows]
