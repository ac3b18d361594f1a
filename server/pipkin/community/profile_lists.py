"""Lists of profiles: followers, followees, blocked users and search results."""

from uuid import UUID

from sqlalchemy import ColumnElement, Executable, select
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.accounts.rules import get_nickname_key
from pipkin.accounts.service import get_profile
from pipkin.community.models import Block, Follow
from pipkin.community.schemas import ProfileListItem
from pipkin.community.visibility import (
    VIEWER_ID,
    build_follow_condition,
    build_user_visibility_condition,
)
from pipkin.core.pagination import PAGE_QUERY_LIMIT, Page, build_page

IS_PROFILE_VISIBLE = build_user_visibility_condition(Profile.id)
PROFILE_PAGE_QUERY = select(
    Profile.id,
    Profile.nickname,
    Profile.level,
    build_follow_condition(follower_id=VIEWER_ID, followee_id=Profile.id).label("is_following"),
).limit(PAGE_QUERY_LIMIT)


async def list_followers(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID, cursor: int | None
) -> Page[ProfileListItem]:
    is_follower = (Follow.followee_id == user_id) & (Follow.follower_id == Profile.id)
    return await _list_follows(session, viewer_id, user_id, is_follower, cursor)


async def list_followees(
    session: AsyncSession, *, viewer_id: UUID, user_id: UUID, cursor: int | None
) -> Page[ProfileListItem]:
    is_followee = (Follow.follower_id == user_id) & (Follow.followee_id == Profile.id)
    return await _list_follows(session, viewer_id, user_id, is_followee, cursor)


async def list_blocked_profiles(
    session: AsyncSession, *, viewer_id: UUID, cursor: int | None
) -> Page[ProfileListItem]:
    is_blocked = (Block.blocker_id == viewer_id) & (Block.blocked_id == Profile.id)
    return await _read_page(session, viewer_id, _select_newest_first(Block, is_blocked, cursor))


async def search_profiles(
    session: AsyncSession, *, viewer_id: UUID, nickname_prefix: str, cursor: str | None
) -> Page[ProfileListItem]:
    key_prefix = get_nickname_key(" ".join(nickname_prefix.split()))
    if not key_prefix:
        return Page(items=[])
    query = (
        PROFILE_PAGE_QUERY.add_columns(Profile.nickname_key.label("sort_key"))
        .where(Profile.nickname_key.startswith(key_prefix, autoescape=True), IS_PROFILE_VISIBLE)
        .order_by(Profile.nickname_key)
    )
    if cursor is not None:
        query = query.where(Profile.nickname_key > cursor)
    return await _read_page(session, viewer_id, query)


async def _list_follows(
    session: AsyncSession,
    viewer_id: UUID,
    user_id: UUID,
    join_condition: ColumnElement[bool],
    cursor: int | None,
) -> Page[ProfileListItem]:
    await get_profile(session, user_id=user_id)
    condition = join_condition & IS_PROFILE_VISIBLE & build_user_visibility_condition(user_id)
    return await _read_page(session, viewer_id, _select_newest_first(Follow, condition, cursor))


def _select_newest_first(
    model: type[Follow | Block], join_condition: ColumnElement[bool], cursor: int | None
) -> Executable:
    query = (
        PROFILE_PAGE_QUERY.add_columns(model.sequence_number.label("sort_key"))
        .join_from(Profile, model, join_condition)
        .order_by(model.sequence_number.desc())
    )
    return query if cursor is None else query.where(model.sequence_number < cursor)


async def _read_page(
    session: AsyncSession, viewer_id: UUID, query: Executable
) -> Page[ProfileListItem]:
    result = await session.execute(query, {"viewer_id": viewer_id})
    return Page[ProfileListItem].model_validate(build_page(result.all(), lambda row: row.sort_key))
