"""Opens and closes predictions on a user's request."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.service import lock_profile, spend_stamina
from pipkin.market.service import get_active_pair, get_tradable_tick
from pipkin.trading.errors import (
    InsufficientMarginError,
    PairLockedError,
    PredictionIdConflictError,
    PredictionSettlingError,
)
from pipkin.trading.exits import PredictionExit, list_due_exits
from pipkin.trading.models import Prediction, PredictionStatus
from pipkin.trading.rules import calculate_margin, get_settlement_time, is_due
from pipkin.trading.schemas import OpenPredictionRequest
from pipkin.trading.service import get_balance, get_prediction
from pipkin.trading.settlement import settle_predictions


async def open_prediction(
    session: AsyncSession, *, user_id: UUID, order: OpenPredictionRequest, now: datetime
) -> Prediction:
    """Open a prediction, or return the one that the same `order` already opened."""
    profile = await lock_profile(session, user_id=user_id)
    existing_prediction = await session.get(Prediction, order.id)
    if existing_prediction is not None:
        if not _matches_order(existing_prediction, user_id=user_id, order=order):
            raise PredictionIdConflictError
        return existing_prediction

    pair = await get_active_pair(session, pair_code=order.pair_code)
    if profile.level < pair.unlock_level:
        raise PairLockedError(pair.code, pair.unlock_level)
    tick = await get_tradable_tick(
        session, pair_code=pair.code, expected_price=order.expected_price, now=now
    )
    spend_stamina(profile, now)
    margin_jpy = calculate_margin(
        lots=order.lots, price=tick.price, jpy_conversion_rate=tick.jpy_conversion_rate
    )
    balance = await get_balance(session, user_id=user_id)
    if margin_jpy > balance.available_cash_jpy:
        raise InsufficientMarginError(margin_jpy, balance.available_cash_jpy)

    prediction = await session.scalar(
        insert(Prediction)
        .values(
            id=order.id,
            user_id=user_id,
            pair_code=pair.code,
            direction=order.direction,
            lots=order.lots,
            entry_price=tick.price,
            entry_at=now,
            settles_at=get_settlement_time(now),
            margin_jpy=margin_jpy,
        )
        .on_conflict_do_nothing()
        .returning(Prediction)
    )
    if prediction is None:
        raise PredictionIdConflictError
    return prediction


def _matches_order(prediction: Prediction, *, user_id: UUID, order: OpenPredictionRequest) -> bool:
    # `expected_price` is not compared: a retry after a timeout may carry a newer tick's price.
    return (
        prediction.user_id == user_id
        and prediction.pair_code == order.pair_code
        and prediction.direction is order.direction
        and prediction.lots == order.lots
    )


async def close_prediction(
    session: AsyncSession,
    *,
    user_id: UUID,
    prediction_id: UUID,
    expected_price: Decimal,
    now: datetime,
) -> Prediction:
    """End the prediction now. One that is due or has ended gets its regular result."""
    await lock_profile(session, user_id=user_id)
    # The minute job may be late. Settling what is due first keeps the record in order.
    due_exits = await list_due_exits(session, now=now, user_id=user_id)
    await settle_predictions(session, exits=due_exits, now=now)

    prediction = await get_prediction(session, user_id=user_id, prediction_id=prediction_id)
    if prediction.status is not PredictionStatus.OPEN:
        return prediction
    if is_due(prediction.entry_at, now):
        raise PredictionSettlingError
    tick = await get_tradable_tick(
        session, pair_code=prediction.pair_code, expected_price=expected_price, now=now
    )
    early_exit = PredictionExit(
        prediction_id=prediction_id,
        user_id=user_id,
        at=now,
        price=tick.price,
        jpy_conversion_rate=tick.jpy_conversion_rate,
    )
    await settle_predictions(session, exits=[early_exit], now=now)
    return await get_prediction(session, user_id=user_id, prediction_id=prediction_id)
