"""Reads predictions and balances."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.errors import ProfileNotFoundError
from pipkin.accounts.models import Profile
from pipkin.accounts.service import lock_profile
from pipkin.core.clock import get_week_start
from pipkin.market.models import Pair
from pipkin.market.schemas import PricePoint
from pipkin.market.service import LatestTick, list_price_points
from pipkin.trading.errors import PredictionNotFoundError
from pipkin.trading.models import IS_OPEN, IS_UNSEEN_RESULT, Prediction, PredictionStatus
from pipkin.trading.rules import calculate_pnl, calculate_price_gain

MAX_UNSEEN_RESULT_COUNT = 50


@dataclass(frozen=True)
class Balance:
    cash_jpy: int
    available_cash_jpy: int
    total_assets_jpy: int
    open_predictions: list[Prediction]


async def get_balance(session: AsyncSession, *, user_id: UUID) -> Balance:
    # One statement, so that a concurrent settlement cannot fall between cash and predictions.
    result = await session.execute(
        select(Profile.cash_jpy, Prediction, LatestTick)
        .outerjoin_from(Profile, Prediction, (Prediction.user_id == Profile.id) & IS_OPEN)
        .outerjoin(Pair, Pair.code == Prediction.pair_code)
        .outerjoin(LatestTick, true())
        .where(Profile.id == user_id)
        .order_by(Prediction.entry_at)
    )
    rows = result.all()
    if not rows:
        raise ProfileNotFoundError
    cash_jpy = rows[0].cash_jpy
    open_predictions = []
    unrealized_pnl_jpy = 0
    for _, prediction, tick in rows:
        if prediction is None:
            continue
        open_predictions.append(prediction)
        price_gain = calculate_price_gain(
            direction=prediction.direction,
            entry_price=prediction.entry_price,
            exit_price=tick.price,
        )
        unrealized_pnl_jpy += calculate_pnl(
            price_gain=price_gain,
            lots=prediction.lots,
            jpy_conversion_rate=tick.jpy_conversion_rate,
        )
    margin_jpy = sum(prediction.margin_jpy for prediction in open_predictions)
    return Balance(
        cash_jpy=cash_jpy,
        available_cash_jpy=cash_jpy - margin_jpy,
        total_assets_jpy=cash_jpy + unrealized_pnl_jpy,
        open_predictions=open_predictions,
    )


async def get_weekly_pnl(session: AsyncSession, *, user_id: UUID, now: datetime) -> int:
    weekly_pnl_jpy = await session.scalar(
        select(func.sum(Prediction.pnl_jpy)).where(
            Prediction.user_id == user_id, Prediction.exit_at >= get_week_start(now)
        )
    )
    return int(weekly_pnl_jpy or 0)


async def get_prediction(
    session: AsyncSession, *, user_id: UUID, prediction_id: UUID
) -> Prediction:
    prediction = await session.get(Prediction, prediction_id, populate_existing=True)
    if prediction is None or prediction.user_id != user_id:
        raise PredictionNotFoundError
    return prediction


async def get_price_path(
    session: AsyncSession, *, prediction: Prediction, now: datetime
) -> list[PricePoint]:
    """Return the entry, then each later tick up to the exit."""
    ticks = await list_price_points(
        session,
        pair_code=prediction.pair_code,
        start=prediction.entry_at,
        end=prediction.exit_at or now,
    )
    entry = PricePoint(price=prediction.entry_price, at=prediction.entry_at)
    path = [entry, *(tick for tick in ticks if tick.at > entry.at)]
    if prediction.status is PredictionStatus.VOID:
        return [point for point in path if point.at < prediction.settles_at]
    return path


async def list_unseen_results(session: AsyncSession, *, user_id: UUID) -> Sequence[Prediction]:
    predictions = await session.scalars(
        select(Prediction)
        .where(Prediction.user_id == user_id, IS_UNSEEN_RESULT)
        .order_by(Prediction.record_index)
        .limit(MAX_UNSEEN_RESULT_COUNT)
    )
    return predictions.all()


async def mark_result_seen(session: AsyncSession, *, user_id: UUID, prediction_id: UUID) -> None:
    # Without the lock, a concurrent account deletion removes the row between read and update.
    await lock_profile(session, user_id=user_id)
    prediction = await get_prediction(session, user_id=user_id, prediction_id=prediction_id)
    if prediction.status is not PredictionStatus.OPEN:
        prediction.result_seen = True
