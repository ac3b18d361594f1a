"""Demo posts, replies, likes and follows, and the test login's inbox."""

import tomllib
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from pathlib import Path
from random import Random
from typing import Literal
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import Executable, null, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dev.demo.users import DemoUser
from pipkin.accounts.models import Profile
from pipkin.community.models import Follow, Like, Post
from pipkin.core.bulk import Rows, build_bulk_insert
from pipkin.core.language import Language
from pipkin.notifications.models import Notification, NotificationKind
from pipkin.trading.models import Prediction

CONVERSATIONS_PATH = Path(__file__).with_suffix(".toml")
RANDOM_SEED = 1
MAX_REPLY_INTERVAL = timedelta(minutes=12)
MAX_REPLY_LIKE_COUNT = 4
FOLLOWEE_COUNT = 12
MAX_FOLLOW_AGE = timedelta(weeks=2)
MAX_NOTIFICATION_AGE = timedelta(days=2)
UNREAD_NOTIFICATION_COUNT = 3


class Message(BaseModel):
    speaker: Literal["beginner", "expert", "test_login", "author"]
    """A user in the lower or upper half by level, the test login, or the thread's author."""
    body: str


class ResultFilter(BaseModel):
    is_win: bool
    closed_early: bool


class Conversation(Message):
    age_minutes: int
    language: Language
    pair_code: str | None = None
    result: ResultFilter | None = None
    """The kind of settled prediction that `body` describes."""
    like_count: int
    replies: list[Message] = []


@dataclass(frozen=True)
class DemoPost:
    user_id: UUID
    body: str
    created_at: datetime
    pair_code: str | None = None
    parent_id: UUID | None = None
    prediction_id: UUID | None = None
    id: UUID = field(default_factory=uuid4)


async def load_demo_conversations(
    session: AsyncSession, *, users: Sequence[DemoUser], now: datetime
) -> None:
    """Insert the community's data. `users[0]` is the test login, and predictions are loaded."""
    random = Random(RANDOM_SEED)
    user_ids = [user.id for user in users]
    speaker_ids = {
        language: await _group_speakers(session, users, language) for language in Language
    }
    like_counts: dict[DemoPost, int] = {}
    for conversation in _read_conversations():
        ids_by_speaker = speaker_ids[conversation.language]
        author_ids = ids_by_speaker[conversation.speaker]
        if post := await _build_post(session, conversation, author_ids, random, now):
            like_counts[post] = conversation.like_count
            for reply in _build_replies(post, conversation.replies, ids_by_speaker, random, now):
                like_counts[reply] = random.randint(0, MAX_REPLY_LIKE_COUNT)

    # Lists are ordered by identity columns, so rows are inserted oldest first.
    posts = sorted(like_counts, key=lambda post: post.created_at)
    await session.execute(build_bulk_insert(Post, [vars(post) for post in posts]))
    await session.execute(build_bulk_insert(Like, _build_likes(like_counts, user_ids, random, now)))
    await session.execute(build_bulk_insert(Follow, _build_follows(posts, user_ids, random, now)))
    await _insert_notifications(session, user_ids[0], since=now - MAX_NOTIFICATION_AGE)


def _read_conversations() -> list[Conversation]:
    document = tomllib.loads(CONVERSATIONS_PATH.read_text(encoding="utf-8"))
    return [Conversation.model_validate(entry) for entry in document["conversations"]]


async def _group_speakers(
    session: AsyncSession, users: Sequence[DemoUser], language: Language
) -> dict[str, Sequence[UUID]]:
    test_login, *other_users = users
    levels = dict((await session.execute(select(Profile.id, Profile.level))).all())
    user_ids = [user.id for user in other_users if user.language is language]
    user_ids.sort(key=lambda user_id: levels[user_id])
    median_index = len(user_ids) // 2
    return {
        "beginner": user_ids[:median_index],
        "expert": user_ids[median_index:],
        "test_login": [test_login.id],
    }


async def _build_post(
    session: AsyncSession,
    conversation: Conversation,
    author_ids: Sequence[UUID],
    random: Random,
    now: datetime,
) -> DemoPost | None:
    """Return None if the post needs a result that none of `author_ids` has."""
    created_at = now - timedelta(minutes=conversation.age_minutes)
    if conversation.result is None:
        author_id = random.choice(author_ids)
        return DemoPost(author_id, conversation.body, created_at, conversation.pair_code)
    prediction = await session.scalar(
        select(Prediction)
        .where(
            Prediction.user_id.in_(author_ids),
            Prediction.exit_at < created_at,
            Prediction.closed_early == conversation.result.closed_early,
            Prediction.pnl_jpy > 0 if conversation.result.is_win else Prediction.pnl_jpy < 0,
        )
        .order_by(Prediction.exit_at.desc())
        .limit(1)
    )
    if prediction is None:
        return None
    return DemoPost(prediction.user_id, conversation.body, created_at, prediction_id=prediction.id)


def _build_replies(
    post: DemoPost,
    messages: Sequence[Message],
    ids_by_speaker: dict[str, Sequence[UUID]],
    random: Random,
    now: datetime,
) -> list[DemoPost]:
    interval = min(MAX_REPLY_INTERVAL, (now - post.created_at) / (len(messages) + 1))
    replies = []
    for index, message in enumerate(messages, start=1):
        if message.speaker == "author":
            user_id = post.user_id
        else:
            [user_id] = _sample_other_ids(ids_by_speaker[message.speaker], post.user_id, 1, random)
        created_at = post.created_at + index * interval
        replies.append(DemoPost(user_id, message.body, created_at, parent_id=post.id))
    return replies


def _build_likes(
    like_counts: dict[DemoPost, int], user_ids: Sequence[UUID], random: Random, now: datetime
) -> Rows:
    return [
        {
            "post_id": post.id,
            "user_id": user_id,
            "created_at": post.created_at + random.random() * (now - post.created_at),
        }
        for post, like_count in like_counts.items()
        for user_id in _sample_other_ids(user_ids, post.user_id, like_count, random)
    ]


def _build_follows(
    posts: Sequence[DemoPost], user_ids: Sequence[UUID], random: Random, now: datetime
) -> Rows:
    """Make each user follow authors of top-level posts, so that no Following feed is empty."""
    author_ids = list(dict.fromkeys(post.user_id for post in posts if post.parent_id is None))
    follows = sorted(
        (now - random.random() * MAX_FOLLOW_AGE, follower_id, followee_id)
        for follower_id in user_ids
        for followee_id in _sample_other_ids(author_ids, follower_id, FOLLOWEE_COUNT, random)
    )
    return [
        {"follower_id": follower_id, "followee_id": followee_id, "created_at": created_at}
        for created_at, follower_id, followee_id in follows
    ]


def _sample_other_ids(
    user_ids: Sequence[UUID], excluded_id: UUID, max_count: int, random: Random
) -> list[UUID]:
    other_ids = [user_id for user_id in user_ids if user_id != excluded_id]
    return random.sample(other_ids, min(max_count, len(other_ids)))


async def _insert_notifications(session: AsyncSession, user_id: UUID, *, since: datetime) -> None:
    """Insert the notifications that the user's stored activity after `since` would have caused."""
    reply = aliased(Post)
    queries: dict[NotificationKind, Executable] = {
        NotificationKind.TRADE_SETTLED: select(Prediction.exit_at, Prediction.id, null()).where(
            Prediction.user_id == user_id, Prediction.exit_at.is_not(None), ~Prediction.closed_early
        ),
        NotificationKind.REPLY: select(reply.created_at, reply.id, reply.user_id).where(
            reply.parent_id == Post.id, Post.user_id == user_id, reply.user_id != user_id
        ),
        NotificationKind.LIKE: select(Like.created_at, Like.post_id, Like.user_id).where(
            Like.post_id == Post.id, Post.user_id == user_id
        ),
        NotificationKind.FOLLOW: select(
            Follow.created_at, Follow.follower_id, Follow.follower_id
        ).where(Follow.followee_id == user_id),
    }
    rows = [
        {
            "user_id": user_id,
            "kind": kind,
            "subject_id": subject_id,
            "actor_id": actor_id,
            "created_at": created_at,
            "is_read": True,
        }
        for kind, query in queries.items()
        for created_at, subject_id, actor_id in await session.execute(query)
        if created_at > since
    ]
    rows.sort(key=lambda row: row["created_at"])
    for row in rows[-UNREAD_NOTIFICATION_COUNT:]:
        row["is_read"] = False
    await session.execute(build_bulk_insert(Notification, rows).on_conflict_do_nothing())
