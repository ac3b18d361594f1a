from datetime import datetime
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.errors import (
    NicknameTakenError,
    NoStaminaError,
    ProfileExistsError,
    ProfileNotFoundError,
)
from pipkin.accounts.models import Profile
from pipkin.accounts.rules import Stamina, get_nickname_key, regenerate_stamina
from pipkin.auth.errors import UnauthorizedError
from pipkin.auth.models import User


async def create_profile(
    session: AsyncSession, *, user_id: UUID, nickname: str, now: datetime
) -> None:
    """Create the user's profile. Repeating the call with the same `nickname` changes nothing."""
    # This update comes first, because its row lock excludes a concurrent account deletion.
    updated_user_id = await session.scalar(
        update(User).where(User.id == user_id).values(has_profile=True).returning(User.id)
    )
    if updated_user_id is None:
        raise UnauthorizedError
    await session.execute(
        insert(Profile)
        .values(
            id=user_id,
            nickname=nickname,
            nickname_key=get_nickname_key(nickname),
            stamina_updated_at=now,
            created_at=now,
        )
        .on_conflict_do_nothing()
    )
    profile = await session.get(Profile, user_id)
    if profile is None:
        raise NicknameTakenError
    if profile.nickname != nickname:
        raise ProfileExistsError


async def get_profile(session: AsyncSession, *, user_id: UUID) -> Profile:
    profile = await session.get(Profile, user_id)
    if profile is None:
        raise ProfileNotFoundError
    return profile


async def lock_profile(session: AsyncSession, *, user_id: UUID) -> Profile:
    """Return the profile, locked FOR NO KEY UPDATE until the transaction ends.

    Whatever changes cash, stamina or XP takes this lock first and reads predictions afterwards.
    """
    profile = await session.get(
        Profile, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if profile is None:
        raise ProfileNotFoundError
    return profile


def get_stamina(profile: Profile, now: datetime) -> Stamina:
    return regenerate_stamina(Stamina(profile.stamina, profile.stamina_updated_at), now)


def spend_stamina(profile: Profile, now: datetime) -> None:
    """Take one point from the locked `profile`."""
    stamina = get_stamina(profile, now)
    if stamina.points == 0:
        raise NoStaminaError
    profile.stamina = stamina.points - 1
    profile.stamina_updated_at = stamina.updated_at
