from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from pipkin.community.schemas import ProfileSummary
from pipkin.core.schemas import Schema
from pipkin.notifications.models import NotificationKind
from pipkin.trading.rules import Direction


class NotificationBase(Schema):
    id: int
    subject_id: UUID
    is_read: bool
    created_at: datetime


class TradeSettledNotification(NotificationBase):
    """`subject_id` is the prediction."""

    kind: Literal[NotificationKind.TRADE_SETTLED]
    pair_code: str
    direction: Direction
    pnl_jpy: int | None
    """Null if the prediction is void."""


class ReplyNotification(NotificationBase):
    """`subject_id` is the reply, and `body` is its text."""

    kind: Literal[NotificationKind.REPLY]
    actor: ProfileSummary
    body: str
    parent_id: UUID


class LikeNotification(NotificationBase):
    """`subject_id` is the liked post, and `body` is its text."""

    kind: Literal[NotificationKind.LIKE]
    actor: ProfileSummary
    body: str


class FollowNotification(NotificationBase):
    """`subject_id` is the follower."""

    kind: Literal[NotificationKind.FOLLOW]
    actor: ProfileSummary


class ImportantEventNotification(NotificationBase):
    """`subject_id` is the economic event."""

    kind: Literal[NotificationKind.IMPORTANT_EVENT]
    event_name: str
    event_at: datetime


AnyNotification = Annotated[
    TradeSettledNotification
    | ReplyNotification
    | LikeNotification
    | FollowNotification
    | ImportantEventNotification,
    Field(discriminator="kind"),
]


class NotificationResponse(RootModel[AnyNotification]):
    pass


class MarkReadRequest(Schema):
    up_to_id: Annotated[int, Field(ge=0, le=2**53)]
    """The newest notification that the user has seen. Later ones stay unread."""


class UnreadCountResponse(Schema):
    unread_count: int
