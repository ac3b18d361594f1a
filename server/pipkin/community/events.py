"""The socket events and notifications that posts cause."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.community.models import Post
from pipkin.community.schemas import PostNewEvent, PostReplyEvent, PostResponse
from pipkin.core.events import Envelope, publish_events
from pipkin.notifications.models import NotificationKind
from pipkin.notifications.service import NewNotification, send_notifications


async def publish_post(session: AsyncSession, *, post: PostResponse) -> None:
    if post.parent_id is None:
        envelope = Envelope(
            event_json=PostNewEvent(post=post, is_following_author=False).model_dump_json(),
            follower_event_json=PostNewEvent(post=post, is_following_author=True).model_dump_json(),
            author_id=post.user_id,
        )
    else:
        result = await session.execute(select(Post.reply_count).where(Post.id == post.parent_id))
        event = PostReplyEvent(post=post, parent_reply_count=result.scalar_one())
        envelope = Envelope(event_json=event.model_dump_json(), author_id=post.user_id)
    await publish_events(session, [envelope])


async def notify_author(
    session: AsyncSession,
    *,
    post: PostResponse,
    kind: NotificationKind,
    subject_id: UUID,
    actor_id: UUID,
    now: datetime,
) -> None:
    """Notify the author of `post`, unless it is anonymized or `actor_id` wrote it."""
    if post.user_id is not None and post.user_id != actor_id:
        notification = NewNotification(post.user_id, subject_id, actor_id)
        await send_notifications(session, kind=kind, notifications=[notification], now=now)
