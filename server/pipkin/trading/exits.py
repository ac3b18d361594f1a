"""Finds the time and the price at which due predictions end."""

from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.market.models import PriceTick
from pipkin.trading.models import IS_OPEN, Prediction
from pipkin.trading.rules import VOID_AFTER_OUTAGE


class PredictionExit(NamedTuple):
    """A `price` and `jpy_conversion_rate` of None void the prediction."""

    prediction_id: UUID
    user_id: UUID
    at: datetime
    price: Decimal | None = None
    jpy_conversion_rate: Decimal | None = None


EXIT_TICK = (
    select(PriceTick.at, PriceTick.price, PriceTick.jpy_conversion_rate)
    .where(PriceTick.pair_code == Prediction.pair_code, PriceTick.at >= Prediction.settles_at)
    .order_by(PriceTick.at)
    .limit(1)
    .lateral("exit_tick")
)
# The prediction is void if it has no exit tick before this time.
VOID_AT = (
    select(func.max(PriceTick.at) + VOID_AFTER_OUTAGE)
    .where(PriceTick.pair_code == Prediction.pair_code, PriceTick.at < Prediction.settles_at)
    .scalar_subquery()
)


async def list_due_exits(
    session: AsyncSession, *, now: datetime, user_id: UUID | None = None, limit: int | None = None
) -> list[PredictionExit]:
    """Return, oldest first, the exits of open predictions that have an exit tick or are void."""
    query = (
        select(Prediction.id, Prediction.user_id, VOID_AT.label("void_at"), EXIT_TICK)
        .outerjoin_from(Prediction, EXIT_TICK, true())
        .where(IS_OPEN, Prediction.settles_at <= now)
        .where(func.least(EXIT_TICK.c.at, VOID_AT) <= now)
        .order_by(Prediction.settles_at, Prediction.entry_at)
        .limit(limit)
    )
    if user_id is not None:
        query = query.where(Prediction.user_id == user_id)

    exits = []
    for row in await session.execute(query):
        if row.at is None or row.at >= row.void_at:
            exits.append(PredictionExit(row.id, row.user_id, row.void_at))
        else:
            exits.append(
                PredictionExit(row.id, row.user_id, row.at, row.price, row.jpy_conversion_rate)
            )
    return exits
