"""Follows and blocks."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.service import get_profile
from pipkin.community.errors import OwnProfileError, ProfileBlockedError
from pipkin.community.locks import lock_profiles
from pipkin.community.models import Block, Follow
from pipkin.community.visibility import build_block_condition, build_follow_condition
from pipkin.notifications.models import NotificationKind
from pipkin.notifications.service import NewNotification, send_notifications


@dataclass(frozen=True)
class Relationship:
    follower_count: int
    following_count: int
    is_following: bool
    """The viewer follows the user."""
    is_blocked: bool
    """The viewer blocks the user."""
    is_blocked_by: bool
    """The user blocks the viewer."""


async def get_relationship(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID
) -> Relationship:
    result = await session.execute(
        select(
            select(func.count()).where(Follow.followee_id == user_id).scalar_subquery(),
            select(func.count()).where(Follow.follower_id == user_id).scalar_subquery(),
            build_follow_condition(follower_id=viewer_id, followee_id=user_id),
            build_block_condition(blocker_id=viewer_id, blocked_id=user_id),
            build_block_condition(blocker_id=user_id, blocked_id=viewer_id),
        )
    )
    return Relationship(*result.one())


async def follow_user(
    session: AsyncSession, *, user_id: UUID, followee_id: UUID, now: datetime
) -> None:
    await _lock_relationship(session, user_id, followee_id)
    has_block = await session.scalar(
        select(
            build_block_condition(blocker_id=user_id, blocked_id=followee_id)
            | build_block_condition(blocker_id=followee_id, blocked_id=user_id)
        )
    )
    if has_block:
        raise ProfileBlockedError
    await session.execute(
        insert(Follow)
        .values(follower_id=user_id, followee_id=followee_id, created_at=now)
        .on_conflict_do_nothing()
    )
    notification = NewNotification(user_id=followee_id, subject_id=user_id, actor_id=user_id)
    await send_notifications(
        session, kind=NotificationKind.FOLLOW, notifications=[notification], now=now
    )


async def unfollow_user(session: AsyncSession, *, user_id: UUID, followee_id: UUID) -> None:
    await session.execute(delete(Follow).filter_by(follower_id=user_id, followee_id=followee_id))


async def block_user(
    session: AsyncSession, *, user_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    """Block `blocked_id`, and remove the follows in both directions."""
    await _lock_relationship(session, user_id, blocked_id)
    await session.execute(
        insert(Block)
        .values(blocker_id=user_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )
    follow_keys = [(user_id, blocked_id), (blocked_id, user_id)]
    await session.execute(
        delete(Follow).where(tuple_(Follow.follower_id, Follow.followee_id).in_(follow_keys))
    )


async def unblock_user(session: AsyncSession, *, user_id: UUID, blocked_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(blocker_id=user_id, blocked_id=blocked_id))


async def _lock_relationship(session: AsyncSession, user_id: UUID, other_user_id: UUID) -> None:
    """Lock both profiles, and raise unless `other_user_id` is another existing user."""
    if other_user_id == user_id:
        raise OwnProfileError
    await lock_profiles(session, user_id=user_id, other_user_id=other_user_id)
    await get_profile(session, user_id=other_user_id)
