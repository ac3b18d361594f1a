from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pipkin.auth.dependencies import CurrentUserId
from pipkin.community import feeds, post_queries, posts, profile_lists, relationships
from pipkin.community.schemas import Feed, PostRequest, PostResponse, ProfileListItem, ReportRequest
from pipkin.core.dependencies import DatabaseSession, RequestTime
from pipkin.core.pagination import IntegerCursor, Page
from pipkin.core.text import NormalizedText, StorableText
from pipkin.market.schemas import PairCode

router = APIRouter(tags=["community"])


@router.post("/posts")
async def create_post(
    body: PostRequest, user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> PostResponse:
    return await posts.create_post(session, user_id=user_id, draft=body, now=now)


@router.get("/posts")
async def list_posts(
    viewer_id: CurrentUserId,
    session: DatabaseSession,
    feed: Feed = Feed.ALL,
    pair_code: PairCode | None = None,
    user_id: UUID | None = None,
    cursor: IntegerCursor = None,
) -> Page[PostResponse]:
    """Top-level posts, newest first."""
    return await feeds.list_posts(
        session,
        viewer_id=viewer_id,
        feed=feed,
        pair_code=pair_code,
        author_id=user_id,
        cursor=cursor,
    )


@router.get("/posts/{post_id}")
async def get_post(post_id: UUID, user_id: CurrentUserId, session: DatabaseSession) -> PostResponse:
    return await post_queries.get_post(session, viewer_id=user_id, post_id=post_id)


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(post_id: UUID, user_id: CurrentUserId, session: DatabaseSession) -> None:
    await posts.delete_post(session, user_id=user_id, post_id=post_id)


@router.get("/posts/{post_id}/replies")
async def list_replies(
    post_id: UUID, user_id: CurrentUserId, session: DatabaseSession, cursor: IntegerCursor = None
) -> Page[PostResponse]:
    """Direct replies, oldest first. One with `is_deleted` is listed only if it has replies."""
    return await post_queries.list_replies(
        session, viewer_id=user_id, post_id=post_id, cursor=cursor
    )


@router.put("/posts/{post_id}/like")
async def like_post(
    post_id: UUID, user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> PostResponse:
    await posts.like_post(session, user_id=user_id, post_id=post_id, now=now)
    return await post_queries.get_post(session, viewer_id=user_id, post_id=post_id)


@router.delete("/posts/{post_id}/like")
async def unlike_post(
    post_id: UUID, user_id: CurrentUserId, session: DatabaseSession
) -> PostResponse:
    await posts.unlike_post(session, user_id=user_id, post_id=post_id)
    return await post_queries.get_post(session, viewer_id=user_id, post_id=post_id)


@router.post("/posts/{post_id}/report", status_code=204)
async def report_post(
    post_id: UUID,
    body: ReportRequest,
    user_id: CurrentUserId,
    session: DatabaseSession,
    now: RequestTime,
) -> None:
    await posts.report_post(session, user_id=user_id, post_id=post_id, reason=body.reason, now=now)


@router.get("/profiles")
async def search_profiles(
    nickname: Annotated[NormalizedText, Query(max_length=100)],
    user_id: CurrentUserId,
    session: DatabaseSession,
    cursor: StorableText | None = None,
) -> Page[ProfileListItem]:
    """The profiles whose nickname starts with `nickname`, ignoring case and character width."""
    return await profile_lists.search_profiles(
        session, viewer_id=user_id, nickname_prefix=nickname, cursor=cursor
    )


@router.get("/profiles/{profile_id}/followers")
async def list_followers(
    profile_id: UUID, user_id: CurrentUserId, session: DatabaseSession, cursor: IntegerCursor = None
) -> Page[ProfileListItem]:
    return await profile_lists.list_followers(
        session, viewer_id=user_id, user_id=profile_id, cursor=cursor
    )


@router.get("/profiles/{profile_id}/following")
async def list_followees(
    profile_id: UUID, user_id: CurrentUserId, session: DatabaseSession, cursor: IntegerCursor = None
) -> Page[ProfileListItem]:
    return await profile_lists.list_followees(
        session, viewer_id=user_id, user_id=profile_id, cursor=cursor
    )


@router.put("/profiles/{profile_id}/follow", status_code=204)
async def follow_user(
    profile_id: UUID, user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> None:
    await relationships.follow_user(session, user_id=user_id, followee_id=profile_id, now=now)


@router.delete("/profiles/{profile_id}/follow", status_code=204)
async def unfollow_user(profile_id: UUID, user_id: CurrentUserId, session: DatabaseSession) -> None:
    await relationships.unfollow_user(session, user_id=user_id, followee_id=profile_id)


@router.put("/profiles/{profile_id}/block", status_code=204)
async def block_user(
    profile_id: UUID, user_id: CurrentUserId, session: DatabaseSession, now: RequestTime
) -> None:
    await relationships.block_user(session, user_id=user_id, blocked_id=profile_id, now=now)


@router.delete("/profiles/{profile_id}/block", status_code=204)
async def unblock_user(profile_id: UUID, user_id: CurrentUserId, session: DatabaseSession) -> None:
    await relationships.unblock_user(session, user_id=user_id, blocked_id=profile_id)


@router.get("/blocks")
async def list_blocked_profiles(
    user_id: CurrentUserId, session: DatabaseSession, cursor: IntegerCursor = None
) -> Page[ProfileListItem]:
    return await profile_lists.list_blocked_profiles(session, viewer_id=user_id, cursor=cursor)
