"""Reads posts as a viewer sees them. Each statement is built once, because that is costly."""

from typing import Any
from uuid import UUID

from sqlalchemy import Result, Select, bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pipkin.accounts.models import Profile
from pipkin.community.errors import PostNotFoundError
from pipkin.community.models import Like, Post
from pipkin.community.schemas import PostResponse
from pipkin.community.visibility import IS_POST_VISIBLE, VIEWER_ID
from pipkin.core.pagination import PAGE_QUERY_LIMIT, Page, build_page
from pipkin.trading.models import Prediction

# A scalar subquery, because PostgreSQL may answer EXISTS by reading all of the viewer's likes.
IS_LIKED = (
    select(Like.post_id)
    .where(Like.post_id == Post.id, Like.user_id == VIEWER_ID)
    .scalar_subquery()
    .is_not(None)
)
METADATA_COLUMNS = (
    Post.id,
    Post.sequence_number,
    Post.parent_id,
    Post.like_count,
    Post.reply_count,
    Post.hidden,
    Post.created_at,
    IS_LIKED.label("is_liked"),
    (~IS_POST_VISIBLE).label("is_deleted"),
)
POST_QUERY: Select[*tuple[Any, ...]] = (
    select(
        *METADATA_COLUMNS,
        Post.user_id,
        Post.body,
        Post.pair_code,
        Profile.nickname,
        Profile.level,
        Prediction.pair_code.label("prediction_pair_code"),
        Prediction.direction,
        Prediction.lots,
        Prediction.pips,
        Prediction.pnl_jpy,
    )
    .outerjoin_from(Post, Profile, Profile.id == Post.user_id)
    .outerjoin(Prediction, Prediction.id == Post.prediction_id)
)
POST_BY_ID_QUERY = POST_QUERY.where(Post.id == bindparam("post_id"))

Reply = aliased(Post)
REPLIES_QUERY = (
    POST_QUERY.where(
        Post.parent_id == bindparam("post_id"),
        Post.sequence_number > bindparam("cursor"),
        IS_POST_VISIBLE | exists().where(Reply.parent_id == Post.id),
    )
    .order_by(Post.sequence_number)
    .limit(PAGE_QUERY_LIMIT)
)


async def get_post(session: AsyncSession, *, viewer_id: UUID, post_id: UUID) -> PostResponse:
    """Return the post, or its placeholder if the viewer may not see it."""
    result = await session.execute(POST_BY_ID_QUERY, {"viewer_id": viewer_id, "post_id": post_id})
    posts = read_posts(result)
    if not posts:
        raise PostNotFoundError
    return posts[0]


async def list_replies(
    session: AsyncSession, *, viewer_id: UUID, post_id: UUID, cursor: int | None
) -> Page[PostResponse]:
    if not await session.scalar(select(exists().where(Post.id == post_id))):
        raise PostNotFoundError
    result = await session.execute(
        REPLIES_QUERY, {"viewer_id": viewer_id, "post_id": post_id, "cursor": cursor or 0}
    )
    return build_page(read_posts(result), lambda post: post.sequence_number)


def read_posts(result: Result[*tuple[Any, ...]]) -> list[PostResponse]:
    """Convert the rows of `POST_QUERY`."""
    column_names = list(result.keys())
    return [_build_post(dict(zip(column_names, row, strict=True))) for row in result.all()]


def _build_post(values: dict[str, Any]) -> PostResponse:
    """A post that is not visible keeps only its metadata. Each schema ignores other columns."""
    if values["is_deleted"]:
        values = {column.name: values[column.name] for column in METADATA_COLUMNS}
    if values.get("user_id"):
        values["author"] = values | {"id": values["user_id"]}
    if values.get("prediction_pair_code"):
        values["verified_result"] = values | {"pair_code": values["prediction_pair_code"]}
    return PostResponse.model_validate(values)
