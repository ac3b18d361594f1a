"""Publishes WebSocket events to every server process.

Events travel by PostgreSQL's NOTIFY, so they are delivered only if the transaction commits.
"""

from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

EVENT_CHANNEL = "pipkin_events"


class Envelope(BaseModel):
    """An event and its audience. With no audience field set, every socket receives it.

    NOTIFY limits the serialized envelope to 7,999 bytes.
    """

    event_json: str | None
    """The message to send. None closes the sockets, because their session has ended."""
    user_id: UUID | None = None
    """Limits the audience to this user's sockets."""
    session_id: UUID | None = None
    """Limits the audience to this session's sockets."""
    pair_code: str | None = None
    """Limits the audience to the sockets that subscribe to this pair."""
    author_id: UUID | None = None
    """Excludes the users who are on either side of a block with this user."""
    follower_event_json: str | None = None
    """Replaces `event_json` for the followers of `author_id`."""


async def publish_events(session: AsyncSession, envelopes: Iterable[Envelope]) -> None:
    payloads = [envelope.model_dump_json(exclude_defaults=True) for envelope in envelopes]
    if payloads:
        await session.execute(
            text("SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[])))"),
            {"channel": EVENT_CHANNEL, "payloads": payloads},
        )
