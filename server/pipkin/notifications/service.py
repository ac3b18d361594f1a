from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.core.bulk import build_bulk_insert
from pipkin.core.events import Envelope, publish_events
from pipkin.notifications.models import Notification, NotificationKind, NotificationOptOut
from pipkin.notifications.schemas import NotificationSettingsResponse, NotifyEvent

NOTIFICATION_RETENTION = timedelta(days=30)


class NewNotification(NamedTuple):
    user_id: UUID
    subject_id: UUID
    actor_id: UUID | None = None


async def send_notifications(
    session: AsyncSession,
    *,
    kind: NotificationKind,
    notifications: Sequence[NewNotification],
    now: datetime,
) -> None:
    """Store and publish `notifications`, except repeats and those whose user opted out."""
    opted_out_user_ids = set(
        await session.scalars(
            select(NotificationOptOut.user_id).where(
                NotificationOptOut.kind == kind,
                NotificationOptOut.user_id.in_([entry.user_id for entry in notifications]),
            )
        )
    )
    rows = [
        {**notification._asdict(), "kind": kind, "created_at": now}
        for notification in notifications
        if notification.user_id not in opted_out_user_ids
    ]
    if not rows:
        return
    inserted_rows = await session.execute(
        build_bulk_insert(Notification, rows)
        .on_conflict_do_nothing()
        .returning(Notification.id, Notification.user_id, Notification.subject_id)
    )
    envelopes = []
    for notification_id, user_id, subject_id in inserted_rows:
        event = NotifyEvent(id=notification_id, kind=kind, subject_id=subject_id)
        envelopes.append(Envelope(event_json=event.model_dump_json(), user_id=user_id))
    await publish_events(session, envelopes)


async def get_settings(session: AsyncSession, *, user_id: UUID) -> NotificationSettingsResponse:
    disabled_kinds = set(
        await session.scalars(
            select(NotificationOptOut.kind).where(NotificationOptOut.user_id == user_id)
        )
    )
    return NotificationSettingsResponse.model_validate(
        {kind.value: kind not in disabled_kinds for kind in NotificationKind}
    )


async def update_setting(
    session: AsyncSession, *, user_id: UUID, kind: NotificationKind, enabled: bool
) -> None:
    if enabled:
        await session.execute(delete(NotificationOptOut).filter_by(user_id=user_id, kind=kind))
    else:
        await session.execute(
            insert(NotificationOptOut).values(user_id=user_id, kind=kind).on_conflict_do_nothing()
        )


async def delete_expired_notifications(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(
        delete(Notification).where(Notification.created_at < now - NOTIFICATION_RETENTION)
    )
