"""Ends predictions in batches. The minute job and an early close both come here."""

import asyncio
import math
from collections.abc import Sequence
from dataclasses import fields
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.core.bulk import build_membership_condition, update_rows
from pipkin.core.database import Base, SessionFactory
from pipkin.core.events import Envelope, publish_events
from pipkin.market.models import Pair
from pipkin.notifications.models import NotificationKind
from pipkin.notifications.service import NewNotification, send_notifications
from pipkin.progression.service import grant_titles
from pipkin.trading.exits import PredictionExit, list_due_exits
from pipkin.trading.models import IS_OPEN, Prediction, TradeRecord
from pipkin.trading.outcomes import (
    OpenPrediction,
    Outcome,
    ProfileState,
    RecordState,
    apply_exit,
    get_title_metrics,
)
from pipkin.trading.schemas import PredictionSettledEvent

BATCH_SIZE = 1_000
# PostgreSQL does most of a batch's work, and uses one core for each transaction.
CONCURRENT_BATCH_COUNT = 3


async def settle_due_predictions(
    session_factory: SessionFactory, *, now: datetime, batch_size: int = BATCH_SIZE
) -> None:
    """End every prediction that can end by `now`, with one transaction per batch."""

    async def settle_batch(batch: Sequence[PredictionExit]) -> None:
        async with session_factory.begin() as session:
            await settle_predictions(session, exits=batch, now=now)

    limit = batch_size * CONCURRENT_BATCH_COUNT
    while True:
        async with session_factory.begin() as session:
            exits = await list_due_exits(session, now=now, limit=limit)
        await asyncio.gather(*map(settle_batch, _partition_by_user(exits, batch_size)))
        if len(exits) < limit:
            return


def _partition_by_user(
    exits: Sequence[PredictionExit], batch_size: int
) -> list[list[PredictionExit]]:
    """Return batches of about `batch_size`. A user's exits stay in one batch, in order."""
    batches: list[list[PredictionExit]] = [[] for _ in range(math.ceil(len(exits) / batch_size))]
    for prediction_exit in exits:
        batches[prediction_exit.user_id.int % len(batches)].append(prediction_exit)
    return batches


async def settle_predictions(
    session: AsyncSession, *, exits: Sequence[PredictionExit], now: datetime
) -> None:
    """Apply `exits` in order. An exit whose prediction has already ended is skipped."""
    if not exits:
        return
    user_ids = {prediction_exit.user_id for prediction_exit in exits}
    profiles = await _lock_profiles(session, user_ids)
    predictions = await _read_open_predictions(session, exits)
    if not predictions:
        return
    records = await _read_records(session, user_ids)
    pip_sizes = dict((await session.execute(select(Pair.code, Pair.pip_size))).all())

    user_outcomes = []
    user_metrics = []
    for prediction_exit in exits:
        prediction = predictions.get(prediction_exit.prediction_id)
        if prediction is None:
            continue
        user_id = prediction_exit.user_id
        profile, record = profiles[user_id], records[user_id]
        outcome = apply_exit(
            prediction=prediction,
            prediction_exit=prediction_exit,
            pip_size=pip_sizes[prediction.pair_code],
            profile=profile,
            record=record,
        )
        user_outcomes.append((profile, outcome))
        user_metrics.append((user_id, get_title_metrics(record, level=profile.level)))

    granted_title_codes = await grant_titles(session, user_metrics=user_metrics, now=now)
    for (_, outcome), title_codes in zip(user_outcomes, granted_title_codes, strict=True):
        outcome.title_codes = title_codes

    await update_rows(session, Prediction, [vars(outcome) for _, outcome in user_outcomes])
    await update_rows(session, Profile, [vars(profile) for profile in profiles.values()])
    await update_rows(session, TradeRecord, [vars(record) for record in records.values()])
    await _publish_outcomes(session, user_outcomes, now)


async def _lock_profiles(session: AsyncSession, user_ids: set[UUID]) -> dict[UUID, ProfileState]:
    """Take the lock of `lock_profile` on each profile, in id order to prevent deadlocks."""
    rows = await session.execute(
        select(*_get_columns(Profile, ProfileState))
        .where(build_membership_condition(Profile.id, user_ids))
        .order_by(Profile.id)
        .with_for_update(key_share=True)
    )
    return {row.id: ProfileState(*row) for row in rows}


async def _read_records(session: AsyncSession, user_ids: set[UUID]) -> dict[UUID, RecordState]:
    rows = await session.execute(
        select(*_get_columns(TradeRecord, RecordState)).where(
            build_membership_condition(TradeRecord.user_id, user_ids)
        )
    )
    return {row.user_id: RecordState(*row) for row in rows}


async def _read_open_predictions(
    session: AsyncSession, exits: Sequence[PredictionExit]
) -> dict[UUID, OpenPrediction]:
    prediction_ids = [prediction_exit.prediction_id for prediction_exit in exits]
    rows = await session.execute(
        select(*_get_columns(Prediction, OpenPrediction)).where(
            build_membership_condition(Prediction.id, prediction_ids), IS_OPEN
        )
    )
    return {row.id: OpenPrediction(*row) for row in rows}


def _get_columns(model: type[Base], dataclass_type: type) -> list[ColumnElement[Any]]:
    return [model.__table__.columns[field.name] for field in fields(dataclass_type)]


async def _publish_outcomes(
    session: AsyncSession, user_outcomes: Sequence[tuple[ProfileState, Outcome]], now: datetime
) -> None:
    envelopes = []
    notifications = []
    for profile, outcome in user_outcomes:
        event = PredictionSettledEvent(
            id=outcome.id,
            exit_price=outcome.exit_price,
            pnl=outcome.pnl_jpy,
            xp=outcome.xp_gained or 0,
            level=outcome.level_after or profile.level,
            titles=outcome.title_codes,
        )
        envelopes.append(Envelope(event_json=event.model_dump_json(), user_id=profile.id))
        if not outcome.closed_early:
            notifications.append(NewNotification(user_id=profile.id, subject_id=outcome.id))
    await publish_events(session, envelopes)
    await send_notifications(
        session, kind=NotificationKind.TRADE_SETTLED, notifications=notifications, now=now
    )
