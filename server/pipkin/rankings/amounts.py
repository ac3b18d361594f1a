"""Queries for the `user_id` and `amount_jpy` by which each ranking sorts."""

from datetime import datetime

from sqlalchemy import BigInteger, Subquery, Text, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.core.clock import get_week_start
from pipkin.market.service import list_latest_ticks
from pipkin.trading.models import IS_OPEN, IS_SETTLED, Prediction
from pipkin.trading.rules import calculate_pnl, calculate_price_gain

# Open predictions that agree in these columns have the same unrealized P/L.
POSITION_COLUMNS = (
    Prediction.pair_code,
    Prediction.direction,
    Prediction.lots,
    Prediction.entry_price,
)
POSITION_KEY = func.concat_ws(" ", *POSITION_COLUMNS, type_=Text)


def select_weekly_pnl(now: datetime) -> Subquery:
    """Users with no settled prediction in the week of `now` have no row."""
    return _sum_by_user(
        select(Prediction.user_id, Prediction.pnl_jpy.label("amount_jpy"))
        .where(IS_SETTLED, Prediction.exit_at >= get_week_start(now))
        .subquery()
    )


async def select_total_assets(session: AsyncSession) -> Subquery:
    pnl_by_position = literal(await _calculate_pnl_by_position(session), JSONB)
    unrealized_pnl_jpy = pnl_by_position[POSITION_KEY].astext.cast(BigInteger)
    # A join would get a quadratic plan while the statistics say that no prediction is open.
    assets = union_all(
        select(Profile.id.label("user_id"), Profile.cash_jpy.label("amount_jpy")),
        select(Prediction.user_id, unrealized_pnl_jpy).where(IS_OPEN),
    ).subquery()
    return _sum_by_user(assets)


def _sum_by_user(amounts: Subquery) -> Subquery:
    total_jpy = func.sum(amounts.c.amount_jpy).cast(BigInteger).label("amount_jpy")
    return select(amounts.c.user_id, total_jpy).group_by(amounts.c.user_id).subquery()


async def _calculate_pnl_by_position(session: AsyncSession) -> dict[str, int]:
    """Return the unrealized P/L of each distinct open position, by `POSITION_KEY`.

    An hour of ticks allows about 3,000 positions, however many predictions are open, so the rule
    runs in Python and has no copy in SQL. A position opened after this query has no key and
    counts as 0, which is its P/L until the next tick.
    """
    ticks = {pair.code: tick for pair, tick in await list_latest_ticks(session)}
    positions = await session.execute(
        select(POSITION_KEY, *POSITION_COLUMNS).where(IS_OPEN).distinct()
    )
    pnl_by_position = {}
    for position_key, pair_code, direction, lots, entry_price in positions:
        tick = ticks[pair_code]
        price_gain = calculate_price_gain(
            direction=direction, entry_price=entry_price, exit_price=tick.price
        )
        pnl_by_position[position_key] = calculate_pnl(
            price_gain=price_gain, lots=lots, jpy_conversion_rate=tick.jpy_conversion_rate
        )
    return pnl_by_position
