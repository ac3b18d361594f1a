from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.service import lock_profile
from pipkin.core.bulk import build_bulk_insert, build_membership_condition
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
    user_ids = [notification.user_id for notification in notifications]
    opted_out_user_ids = set(
        await session.scalars(
            select(NotificationOptOut.user_id).where(
                NotificationOptOut.kind == kind,
                build_membership_condition(NotificationOptOut.user_id, user_ids),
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


async def mark_notifications_read(session: AsyncSession, *, user_id: UUID, up_to_id: int) -> None:
    unread_ids = _select_unlocked_ids(
        Notification.user_id == user_id, Notification.id <= up_to_id, ~Notification.is_read
    )
    await session.execute(
        update(Notification).where(Notification.id.in_(unread_ids)).values(is_read=True)
    )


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
    # Without the lock, a concurrent account deletion makes the insert violate its foreign key.
    await lock_profile(session, user_id=user_id)
    if enabled:
        await session.execute(delete(NotificationOptOut).filter_by(user_id=user_id, kind=kind))
    else:
        await session.execute(
            insert(NotificationOptOut).values(user_id=user_id, kind=kind).on_conflict_do_nothing()
        )


async def delete_expired_notifications(session: AsyncSession, *, now: datetime) -> None:
    expired_ids = _select_unlocked_ids(Notification.created_at < now - NOTIFICATION_RETENTION)
    await session.execute(delete(Notification).where(Notification.id.in_(expired_ids)))


def _select_unlocked_ids(*conditions: ColumnElement[bool]) -> Select[int]:
    """Skip rows that another transaction is deleting or marking read. Waiting can deadlock."""
    return select(Notification.id).where(*conditions).with_for_update(skip_locked=True)
