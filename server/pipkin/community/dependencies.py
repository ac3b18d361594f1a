from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import bindparam, select

from pipkin.accounts.errors import ProfileNotFoundError
from pipkin.accounts.models import Profile
from pipkin.auth.dependencies import CurrentUserId
from pipkin.auth.models import User
from pipkin.community.visibility import VIEWER_ID, build_block_condition
from pipkin.core.dependencies import DatabaseSession

VISIBLE_PROFILE_QUERY = (
    select(Profile)
    .join(User)
    .where(
        Profile.id == bindparam("profile_id"),
        ~User.suspended,
        ~build_block_condition(blocker_id=Profile.id, blocked_id=VIEWER_ID),
    )
)


async def get_visible_profile(
    profile_id: UUID, viewer_id: CurrentUserId, session: DatabaseSession
) -> Profile:
    profile = await session.scalar(
        VISIBLE_PROFILE_QUERY, {"profile_id": profile_id, "viewer_id": viewer_id}
    )
    if profile is None:
        raise ProfileNotFoundError
    return profile


VisibleProfile = Annotated[Profile, Depends(get_visible_profile)]
"""The profile in the path, unless its user is suspended or blocks the viewer.

A profile that the viewer blocks stays visible, so that the viewer can unblock it.
"""
