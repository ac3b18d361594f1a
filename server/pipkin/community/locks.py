"""The lock order that keeps community writes, settlement and account deletion from deadlocking.

A transaction locks profiles first, in id order. It then locks posts from newest to oldest, which
is the order in which the trigger on a reply reaches its parent.
"""

from uuid import UUID

from sqlalchemy import CompoundSelect, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.auth.errors import UnauthorizedError
from pipkin.community.models import Like, Post


async def lock_profiles(
    session: AsyncSession, *, user_id: UUID, other_user_id: UUID | None = None
) -> None:
    """Lock the profiles, so that no block or account deletion commits during the transaction."""
    locked_ids = await session.scalars(
        select(Profile.id)
        .where(Profile.id.in_([user_id, other_user_id]))
        .order_by(Profile.id)
        .with_for_update(key_share=True)
    )
    if user_id not in locked_ids.all():
        raise UnauthorizedError


async def lock_posts_affected_by_user(session: AsyncSession, *, user_id: UUID) -> None:
    """Lock the posts that the user wrote, replied to or liked."""
    post_ids: CompoundSelect[UUID | None] = union(
        select(Post.id).where(Post.user_id == user_id),
        select(Post.parent_id).where(Post.user_id == user_id),
        select(Like.post_id).where(Like.user_id == user_id),
    )
    await session.execute(
        select(Post.id)
        .where(Post.id.in_(post_ids))
        .order_by(Post.sequence_number.desc())
        .with_for_update(key_share=True)
    )
