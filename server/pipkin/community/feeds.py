"""Lists top-level posts, newest first."""

from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Integer,
    Select,
    bindparam,
    literal_column,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.community.models import Follow, Post
from pipkin.community.post_queries import POST_QUERY, read_posts
from pipkin.community.schemas import Feed, PostResponse
from pipkin.community.visibility import (
    IS_POST_PUBLISHED,
    VIEWER_ID,
    build_user_visibility_condition,
)
from pipkin.core.database import execute_column_query
from pipkin.core.pagination import PAGE_QUERY_LIMIT, Page, build_page

MAX_SEQUENCE_NUMBER = 2**63 - 1
# Literal SQL: with a parameter as the limit, PostgreSQL plans the statement on every request.
PAGE_LIMIT = literal_column(str(PAGE_QUERY_LIMIT), Integer)
# Must imply `FEED_INDEX_PREDICATE`, or PostgreSQL cannot use the partial indexes.
IS_FEED_POST = Post.parent_id.is_(None) & IS_POST_PUBLISHED


async def list_posts(
    session: AsyncSession,
    *,
    viewer_id: UUID,
    feed: Feed,
    pair_code: str | None,
    author_id: UUID | None,
    cursor: int | None,
) -> Page[PostResponse]:
    result = await execute_column_query(
        session,
        build_feed_query(feed, by_pair=pair_code is not None, by_author=author_id is not None),
        {
            "viewer_id": viewer_id,
            "pair_code": pair_code,
            "author_id": author_id,
            "cursor": MAX_SEQUENCE_NUMBER if cursor is None else cursor,
        },
    )
    return build_page(read_posts(result), lambda post: post.sequence_number)


@cache
def build_feed_query(feed: Feed, *, by_pair: bool, by_author: bool) -> Executable:
    condition = IS_FEED_POST & (Post.sequence_number < bindparam("cursor"))
    if by_pair:
        condition &= Post.pair_code == bindparam("pair_code")
    if by_author:
        condition &= Post.user_id == bindparam("author_id")
    if feed is Feed.FOLLOWING:
        condition = IS_FEED_POST & Post.sequence_number.in_(_select_following_page(condition))
    else:
        condition &= build_user_visibility_condition(Post.user_id)
    return POST_QUERY.where(condition).order_by(Post.sequence_number.desc()).limit(PAGE_LIMIT)


def _select_following_page(condition: ColumnElement[bool]) -> Select[int]:
    """Select the sequence numbers of the newest posts by followees that meet `condition`.

    A page of N posts can only come from the N followees who posted last. Finding those takes one
    index lookup per followee, however many posts exist and however rarely the followees post.
    """
    newest_posts = (
        select(Post.sequence_number)
        .where(condition)
        .order_by(Post.sequence_number.desc())
        .correlate_except(Post)
    )
    last_post = newest_posts.where(Post.user_id == Follow.followee_id).limit(1).lateral()
    followees = (
        select(Follow.followee_id, last_post.c.sequence_number)
        .join_from(Follow, last_post, true())
        .where(Follow.follower_id == VIEWER_ID)
        .order_by(last_post.c.sequence_number.desc())
        .subquery()
    )
    # Filtering after the sort checks the visibility of only the first followees.
    authors = (
        select(followees.c.followee_id)
        .where(build_user_visibility_condition(followees.c.followee_id))
        .order_by(followees.c.sequence_number.desc())
        .limit(PAGE_LIMIT)
        .subquery()
    )
    posts = newest_posts.where(Post.user_id == authors.c.followee_id).limit(PAGE_LIMIT).lateral()
    return (
        select(posts.c.sequence_number)
        .join_from(authors, posts, true())
        .order_by(posts.c.sequence_number.desc())
        .limit(PAGE_LIMIT)
    )
