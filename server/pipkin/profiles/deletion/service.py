from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.auth.models import LoginCode, User, UserSession
from pipkin.auth.service import delete_user
from pipkin.community.locks import lock_posts_affected_by_user
from pipkin.community.posts import delete_posts_by_user

# Key 1 belongs to the minute job.
ADVISORY_LOCK_KEY = 2


async def delete_account(session: AsyncSession, *, user_id: UUID, delete_posts: bool) -> None:
    """Delete the user and everything that they own.

    Foreign keys anonymize the posts and remove their verified results. Triggers correct the counts.
    """
    await _lock_account(session, user_id)
    if delete_posts:
        await delete_posts_by_user(session, user_id=user_id)
    await delete_user(session, user_id=user_id)


async def _lock_account(session: AsyncSession, user_id: UUID) -> None:
    """Lock rows in the order in which other requests do. The cascade's own order can deadlock."""
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    await session.execute(select(LoginCode.email).filter_by(email=email).with_for_update())
    await session.execute(select(UserSession.id).filter_by(user_id=user_id).with_for_update())
    # Deletions run one at a time, because two users can share follows, blocks and notifications.
    await session.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_KEY)))
    await session.execute(select(Profile.id).filter_by(id=user_id).with_for_update())
    await lock_posts_affected_by_user(session, user_id=user_id)
