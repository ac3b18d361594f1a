"""Creates, deletes, likes and reports posts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.community.errors import (
    NotPostAuthorError,
    PostIdConflictError,
    PostNotFoundError,
    PredictionNotSettledError,
)
from pipkin.community.events import notify_author, publish_post
from pipkin.community.locks import lock_profiles
from pipkin.community.models import Like, Post, PostReport, ReportReason
from pipkin.community.post_queries import get_post
from pipkin.community.rules import POST_RATE_LIMIT
from pipkin.community.schemas import PostRequest, PostResponse
from pipkin.core.rate_limits import enforce_rate_limits
from pipkin.market.errors import PairNotFoundError
from pipkin.market.models import Pair
from pipkin.notifications.models import NotificationKind
from pipkin.trading.models import PredictionStatus
from pipkin.trading.service import get_prediction

ERASE_POSTS = update(Post).values(body=None, pair_code=None, prediction_id=None)


async def create_post(
    session: AsyncSession, *, user_id: UUID, draft: PostRequest, now: datetime
) -> PostResponse:
    """Store and publish `draft`. A repeated call returns the stored post and changes nothing."""
    parent = None
    if draft.parent_id is None:
        await lock_profiles(session, user_id=user_id)
    else:
        parent = await _lock_profiles_and_get_post(session, user_id, draft.parent_id)

    if stored_post := await session.get(Post, draft.id):
        if stored_post.user_id != user_id or stored_post.body not in (draft.body, None):
            raise PostIdConflictError
        return await get_post(session, viewer_id=user_id, post_id=draft.id)

    if parent is not None and parent.is_deleted:
        raise PostNotFoundError
    await _validate_attachments(session, user_id, draft)
    await enforce_rate_limits(session, key=f"post:{user_id}", limits=[POST_RATE_LIMIT], now=now)
    inserted_id = await session.scalar(
        insert(Post)
        .values(**draft.model_dump(), user_id=user_id, created_at=now)
        .on_conflict_do_nothing()
        .returning(Post.id)
    )
    if inserted_id is None:
        raise PostIdConflictError

    post = await get_post(session, viewer_id=user_id, post_id=draft.id)
    await publish_post(session, post=post)
    if parent is not None:
        await notify_author(
            session,
            post=parent,
            kind=NotificationKind.REPLY,
            subject_id=post.id,
            actor_id=user_id,
            now=now,
        )
    return post


async def delete_post(session: AsyncSession, *, user_id: UUID, post_id: UUID) -> None:
    await lock_profiles(session, user_id=user_id)
    post = await session.get(Post, post_id)
    if post is None:
        raise PostNotFoundError
    if post.user_id != user_id:
        raise NotPostAuthorError
    await session.execute(ERASE_POSTS.where(Post.id == post_id))


async def delete_posts_by_user(session: AsyncSession, *, user_id: UUID) -> None:
    """Delete every post of the user. The caller holds `lock_posts_affected_by_user`."""
    await session.execute(ERASE_POSTS.where(Post.user_id == user_id))


async def like_post(session: AsyncSession, *, user_id: UUID, post_id: UUID, now: datetime) -> None:
    post = await _lock_profiles_and_get_post(session, user_id, post_id)
    if post.is_deleted:
        raise PostNotFoundError
    if post.is_liked:
        return
    await session.execute(insert(Like).values(post_id=post_id, user_id=user_id, created_at=now))
    await notify_author(
        session,
        post=post,
        kind=NotificationKind.LIKE,
        subject_id=post_id,
        actor_id=user_id,
        now=now,
    )


async def unlike_post(session: AsyncSession, *, user_id: UUID, post_id: UUID) -> None:
    await lock_profiles(session, user_id=user_id)
    await session.execute(delete(Like).filter_by(post_id=post_id, user_id=user_id))


async def report_post(
    session: AsyncSession, *, user_id: UUID, post_id: UUID, reason: ReportReason, now: datetime
) -> None:
    """Store one report per user and post. An author cannot prevent it by blocking the user."""
    post = await _lock_profiles_and_get_post(session, user_id, post_id)
    await session.execute(
        insert(PostReport)
        .values(post_id=post.id, reporter_id=user_id, reason=reason, created_at=now)
        .on_conflict_do_nothing()
    )


async def _lock_profiles_and_get_post(
    session: AsyncSession, user_id: UUID, post_id: UUID
) -> PostResponse:
    """Lock the profiles of the user and of the post's author, then read the post."""
    author_id = await session.scalar(select(Post.user_id).where(Post.id == post_id))
    await lock_profiles(session, user_id=user_id, other_user_id=author_id)
    return await get_post(session, viewer_id=user_id, post_id=post_id)


async def _validate_attachments(session: AsyncSession, user_id: UUID, draft: PostRequest) -> None:
    # An inactive pair is a valid tag, because its predictions still settle and can be shared.
    if draft.pair_code is not None and await session.get(Pair, draft.pair_code) is None:
        raise PairNotFoundError(draft.pair_code)
    if draft.prediction_id is not None:
        prediction = await get_prediction(
            session, user_id=user_id, prediction_id=draft.prediction_id
        )
        if prediction.status is not PredictionStatus.SETTLED:
            raise PredictionNotSettledError
