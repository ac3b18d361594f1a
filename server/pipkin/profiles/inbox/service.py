"""Reads the inbox. Text is joined at read time, so the visibility of posts applies to it."""

from functools import cache
from uuid import UUID

from sqlalchemy import Executable, bindparam, case, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle

from pipkin.accounts.models import Profile
from pipkin.community.models import Post
from pipkin.community.visibility import (
    IS_POST_PUBLISHED,
    VIEWER_ID,
    build_user_visibility_condition,
)
from pipkin.core.language import Language
from pipkin.core.pagination import PAGE_QUERY_LIMIT, Page, build_page
from pipkin.core.translations import select_translation
from pipkin.news.models import EconomicEvent
from pipkin.notifications.models import Notification, NotificationKind
from pipkin.profiles.inbox.schemas import NotificationResponse, UnreadCountResponse
from pipkin.trading.models import Prediction

HAS_SUBJECT = case(
    (
        Notification.kind.in_([NotificationKind.REPLY, NotificationKind.LIKE]),
        exists()
        .where(Post.id == Notification.subject_id, IS_POST_PUBLISHED)
        .correlate(Notification),
    ),
    (
        Notification.kind == NotificationKind.IMPORTANT_EVENT,
        exists().where(EconomicEvent.id == Notification.subject_id).correlate(Notification),
    ),
    else_=true(),
)
IS_IN_INBOX = (
    (Notification.user_id == VIEWER_ID)
    & HAS_SUBJECT
    & build_user_visibility_condition(Notification.actor_id)
)
UNREAD_COUNT_QUERY = select(func.count()).where(IS_IN_INBOX, ~Notification.is_read)


async def list_notifications(
    session: AsyncSession, *, user_id: UUID, language: Language, cursor: int | None
) -> Page[NotificationResponse]:
    rows = await session.execute(
        _build_page_query(language, has_cursor=cursor is not None),
        {"viewer_id": user_id, "cursor": cursor},
    )
    notifications = [NotificationResponse.model_validate(row._asdict()) for row in rows]
    return build_page(notifications, lambda notification: notification.root.id)


async def get_unread_count(session: AsyncSession, *, user_id: UUID) -> UnreadCountResponse:
    result = await session.execute(UNREAD_COUNT_QUERY, {"viewer_id": user_id})
    return UnreadCountResponse(unread_count=result.scalar_one())


@cache
def _build_page_query(language: Language, *, has_cursor: bool) -> Executable:
    """Select the fields of every kind. Each kind's schema keeps only its own."""
    query = (
        select(
            *Notification.__table__.columns,
            Bundle("actor", Profile.id, Profile.nickname, Profile.level),
            Post.body,
            Post.parent_id,
            Prediction.pair_code,
            Prediction.direction,
            Prediction.pnl_jpy,
            select_translation(EconomicEvent, "name", language).label("event_name"),
            EconomicEvent.at.label("event_at"),
        )
        .outerjoin_from(Notification, Profile, Profile.id == Notification.actor_id)
        .outerjoin(Post, Post.id == Notification.subject_id)
        .outerjoin(Prediction, Prediction.id == Notification.subject_id)
        .outerjoin(EconomicEvent, EconomicEvent.id == Notification.subject_id)
        .where(IS_IN_INBOX)
        .order_by(Notification.id.desc())
        .limit(PAGE_QUERY_LIMIT)
    )
    return query.where(Notification.id < bindparam("cursor")) if has_cursor else query
