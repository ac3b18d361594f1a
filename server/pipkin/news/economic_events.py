from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.core.clock import list_minutes
from pipkin.core.database import SessionFactory
from pipkin.core.language import Language
from pipkin.core.translations import select_translation
from pipkin.market.price_feed import EventMultipliers
from pipkin.news import rules
from pipkin.news.models import EconomicEvent
from pipkin.news.schemas import EconomicEventResponse
from pipkin.notifications.models import NotificationKind
from pipkin.notifications.service import NewNotification, send_notifications

NOTIFICATION_BATCH_SIZE = 1000
# Further events wait a minute, so that simultaneous releases cannot delay the next tick.
MAX_NOTIFIED_EVENTS_PER_RUN = 2


async def list_economic_events(
    session: AsyncSession, *, language: Language, now: datetime
) -> list[EconomicEventResponse]:
    result = await session.execute(
        select(
            EconomicEvent.id,
            EconomicEvent.at,
            EconomicEvent.country,
            select_translation(EconomicEvent, "name", language),
            EconomicEvent.importance,
            EconomicEvent.forecast,
            EconomicEvent.previous,
            EconomicEvent.actual,
        )
        .where(
            EconomicEvent.at >= now - rules.CALENDAR_LOOKBACK,
            EconomicEvent.at <= now + rules.CALENDAR_LOOKAHEAD,
        )
        .order_by(EconomicEvent.at, EconomicEvent.importance.desc(), EconomicEvent.id)
    )
    return [
        EconomicEventResponse(**row, currency=rules.CURRENCIES_BY_COUNTRY[row["country"]])
        for row in result.mappings()
    ]


async def get_event_multipliers_by_minute(
    session: AsyncSession, *, start: datetime, end: datetime
) -> dict[datetime, EventMultipliers]:
    """Return the multipliers of each whole minute from `start` to `end`, both inclusive."""
    rows = await session.execute(
        select(EconomicEvent.at, EconomicEvent.country, EconomicEvent.importance).where(
            EconomicEvent.at.between(start - rules.EVENT_EFFECT_DURATION, end)
        )
    )
    effects = [rules.EventEffect(*row) for row in rows]
    return {
        minute: rules.calculate_event_multipliers(effects, minute)
        for minute in list_minutes(start, end)
    }


async def send_event_notifications(session_factory: SessionFactory, *, now: datetime) -> None:
    """Notify users of each event of the highest importance that is about to start.

    Each batch commits separately. After a failure the next run repeats the event's batches, and
    `send_notifications` skips the users who already have the notification.
    """
    async with session_factory() as session:
        event_ids = list(
            await session.scalars(
                select(EconomicEvent.id)
                .where(
                    EconomicEvent.importance == rules.MAX_IMPORTANCE,
                    EconomicEvent.notified_at.is_(None),
                    EconomicEvent.at > now,
                    EconomicEvent.at <= now + rules.NOTIFICATION_LEAD_TIME,
                )
                .order_by(EconomicEvent.at)
                .limit(MAX_NOTIFIED_EVENTS_PER_RUN)
            )
        )
    for event_id in event_ids:
        await _notify_all_users(session_factory, event_id, now)
        async with session_factory.begin() as session:
            await session.execute(
                update(EconomicEvent).where(EconomicEvent.id == event_id).values(notified_at=now)
            )


async def _notify_all_users(session_factory: SessionFactory, event_id: UUID, now: datetime) -> None:
    last_user_id = UUID(int=0)
    while True:
        async with session_factory.begin() as session:
            user_ids = await _lock_next_user_ids(session, last_user_id)
            if not user_ids:
                return
            await send_notifications(
                session,
                kind=NotificationKind.IMPORTANT_EVENT,
                notifications=[NewNotification(user_id, event_id) for user_id in user_ids],
                now=now,
            )
        last_user_id = user_ids[-1]


async def _lock_next_user_ids(session: AsyncSession, last_user_id: UUID) -> Sequence[UUID]:
    user_ids = await session.scalars(
        select(Profile.id)
        .where(Profile.id > last_user_id)
        .order_by(Profile.id)
        .limit(NOTIFICATION_BATCH_SIZE)
        # FOR KEY SHARE delays only an account deletion, which would fail the batch's foreign key.
        .with_for_update(read=True, key_share=True)
    )
    return user_ids.all()
